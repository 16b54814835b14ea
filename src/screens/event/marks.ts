import {
  phaseOf,
  type Activity,
  type EventDetail,
  type RegistrationState,
} from '@turnout/contract';

/** An event, with the part that the reader has in it. */
export type Involvement = Pick<Activity, 'event' | 'registration' | 'hosting'>;

export function involvementIn(event: EventDetail): Involvement {
  return {
    event,
    registration: event.myRegistration,
    hosting: event.organizer !== null,
  };
}

export type Mark =
  | 'cancelled'
  | 'hosting'
  | 'hosted'
  | 'going'
  | 'checkedIn'
  | 'completed'
  | 'waiting'
  | 'missed'
  | 'ended';

type MarksByState = Partial<Record<RegistrationState, Mark>>;

const marksUntilEnd: MarksByState = {
  registered: 'going',
  checked_in: 'checkedIn',
  completed: 'completed',
  waiting: 'waiting',
};

// The first two hold for the moments until the server has closed the event.
const marksAfterEnd: MarksByState = {
  registered: 'missed',
  checked_in: 'completed',
  completed: 'completed',
  no_show: 'missed',
};

/** The one word that best says what an event is to someone. */
export function markOf(
  {event, registration, hosting}: Involvement,
  now: Date,
): Mark | null {
  const phase = phaseOf(event, now);
  if (phase === 'cancelled') {
    return 'cancelled';
  }
  if (hosting) {
    return phase === 'ended' ? 'hosted' : 'hosting';
  }
  return phase === 'ended'
    ? ((registration && marksAfterEnd[registration.state]) ?? 'ended')
    : ((registration && marksUntilEnd[registration.state]) ?? null);
}
