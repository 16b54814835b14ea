import {
  startedProblem,
  type Attendee,
  type EventDetail,
} from '@turnout/contract';
import {useState, type ReactElement} from 'react';
import {Text} from '../../components/Text';
import {useNow} from '../../hooks/useNow';
import {AttendeeSheet} from '../hosting/AttendeeSheet';
import {HostTools} from '../hosting/HostTools';
import {UnregisterButton} from './actions/leaveButtons';
import {SeriesRow} from './parts/SeriesRow';
import {involvementIn} from './marks';
import {Announcements} from './parts/Announcements';
import {EarnedPoints} from './parts/EarnedPoints';
import {EventFacts} from './parts/EventFacts';
import {EventHeading} from './parts/EventHeading';
import {EventNotices} from './parts/EventNotices';
import {GoingCard} from './parts/GoingCard';
import {HostRow} from './parts/HostRow';
import {LiveCard} from './parts/LiveCard';
import {nextStep, standingIn} from './standing';

export function EventBody({event}: {event: EventDetail}): ReactElement {
  const now = useNow();
  const [person, setPerson] = useState<Attendee | null>(null);
  const {myRegistration} = event;
  // Check in takes over the footer before it is too late to unregister.
  const canStillLeave =
    nextStep(event, standingIn(event), now) === 'checkIn' &&
    !startedProblem(event, now);

  return (
    <>
      <EventHeading {...involvementIn(event)} />
      <EventNotices event={event} />
      {myRegistration?.state === 'checked_in' && (
        <LiveCard event={event} registration={myRegistration} />
      )}
      <EarnedPoints event={event} />
      <EventFacts event={event}>
        {event.laterDates > 0 && <SeriesRow event={event} />}
        <HostRow event={event} onOpenPerson={setPerson} />
      </EventFacts>
      {event.description ? (
        <Text selectable tone="quiet">
          {event.description}
        </Text>
      ) : null}
      <Announcements event={event} />
      <GoingCard event={event} onOpenPerson={setPerson} />
      <HostTools event={event} />
      {canStillLeave && <UnregisterButton eventId={event.id} variant="card" />}
      <AttendeeSheet
        event={event}
        person={person}
        onClose={() => setPerson(null)}
      />
    </>
  );
}
