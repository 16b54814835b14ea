import type {ListedEvent} from '@turnout/contract';
import type {ReactElement} from 'react';
import {Pending, type PendingProps} from '../shared/Pending';
import {EventFacts} from './parts/EventFacts';
import {EventHeading} from './parts/EventHeading';

interface EventPreviewProps extends Pick<PendingProps, 'read'> {
  event: ListedEvent;
}

/** What a list knew of the event, shown until the rest has loaded. */
export function EventPreview({event, read}: EventPreviewProps): ReactElement {
  return (
    <>
      <EventHeading event={event} registration={null} hosting={false} />
      <EventFacts event={event} />
      <Pending compact read={read} />
    </>
  );
}
