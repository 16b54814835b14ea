import {
  removeProblem,
  type Attendee,
  type EventDetail,
} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useMe} from '../../hooks/useMe';
import {useNow} from '../../hooks/useNow';
import {PersonSheet} from '../people/PersonSheet';
import {RemoveAttendee} from './tools/RemoveAttendee';

interface AttendeeSheetProps {
  event: EventDetail;
  /** Null while closed. */
  person: Attendee | null;
  onClose(): void;
}

/** A person's card, from which the organizer can also remove them. */
export function AttendeeSheet({
  event,
  person,
  onClose,
}: AttendeeSheetProps): ReactElement {
  const me = useMe();
  const now = useNow();
  const canRemove =
    person !== null &&
    person.id !== me.id &&
    event.organizer !== null &&
    !removeProblem(event, person.state, now);

  return (
    <PersonSheet person={person} onClose={onClose}>
      {canRemove && (
        <RemoveAttendee
          eventId={event.id}
          person={person}
          onRemoved={onClose}
        />
      )}
    </PersonSheet>
  );
}
