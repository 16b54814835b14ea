import {
  isBarred,
  isCheckInOpen,
  overProblem,
  phaseOf,
  type EventDetail,
  type Standing,
  type TimedEvent,
} from '@turnout/contract';

export function standingIn(event: EventDetail): Standing {
  return {
    registration: event.myRegistration?.state ?? null,
    invitation: event.myInvitation?.state ?? null,
  };
}

type Step = 'answer' | 'register' | 'wait' | 'attend' | 'checkIn' | 'checkOut';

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
