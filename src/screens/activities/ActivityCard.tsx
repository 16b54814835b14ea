import type {ListedEvent} from '@turnout/contract';
import type {PropsWithChildren, ReactElement} from 'react';
import {Card} from '../../components/content/Card';
import {useNow} from '../../hooks/useNow';
import {joinFacts} from '../../utils/format';
import {formatStart} from '../../utils/formatTime';
import {useOpenEvent} from '../event/useOpenEvent';
import {EventRow} from '../shared/EventRow';

/** A row that opens the event, above whatever the list adds. */
export function ActivityCard({
  event,
  children,
}: PropsWithChildren<{event: ListedEvent}>): ReactElement {
  const openEvent = useOpenEvent();
  const {start, venue} = event;

  return (
    <Card padding="rows">
      <EventRow
        event={event}
        muted={event.status === 'cancelled'}
        subtitle={joinFacts(
          formatStart(start, venue.timeZone, useNow()),
          venue.name,
        )}
        onPress={() => openEvent(event)}
      />
      {children}
    </Card>
  );
}
