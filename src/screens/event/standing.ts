import {
  activeMinutes,
  endOf,
  isBarred,
  isCheckInOpen,
  overProblem,
  phaseOf,
  type Activity,
  type Earning,
  type EventDetail,
  type RegistrationState,
  type Slot,
  type Standing,
  type TimedEvent,
} from '@turnout/contract';

export function standingIn(event: EventDetail): Standing {
  return {
    registration: event.myRegistration?.state ?? null,
    invitation: event.myInvitation?.state ?? null,
  };
}

/** An event, with the part that the reader has in it. */
export type Involvement = Pick<Activity, 'event' | 'registration' | 'hosting'>;

export function involvementIn(event: EventDetail): Involvement {
  return {
    event,
    registration: event.myRegistration,
    hosting: event.organizer !== null,
  };
}

export type Step =
  'answer' | 'register' | 'wait' | 'attend' | 'checkIn' | 'checkOut';

/** What someone does next at an event, or null when nothing is left to do. */
export function nextStep(
  event: TimedEvent,
  standing: Standing,
  now: Date,
): Step | null {
  const {registration, invitation} = standing;
  if (
    overProblem(event, now) ||
    isBarred(standing) ||
    registration === 'completed'
  ) {
    return null;
  }
  if (registration === 'checked_in') {
    return 'checkOut';
  }
  if (registration === 'registered') {
    return isCheckInOpen(event, now) ? 'checkIn' : 'attend';
  }
  // The queue stops moving at the start.
  if (registration === 'waiting' && phaseOf(event, now) === 'upcoming') {
    return 'wait';
  }
  return invitation === 'pending' ? 'answer' : 'register';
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

/** What checking in at that time and staying to the end earns. */
export function pointsOnOffer(event: Slot, checkInAt: Date | string): number {
  return activeMinutes(event, checkInAt, endOf(event));
}

export function sumOf(earnings: Earning[]): number {
  return earnings.reduce((sum, {amount}) => sum + amount, 0);
}
