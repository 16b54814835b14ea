import type {Problem} from '../errors/problems';
import {limits} from '../limits';
import type {Answer, InviteOutcome} from '../schemas/invitations';
import {holdsSeat, isBarred, type Standing} from './seats';
import {overProblem, type TimedEvent} from './time';

/** Governs both inviting by name and making a link. */
export function inviteProblem(
  event: TimedEvent & {inviteOnly: boolean},
  isOrganizer: boolean,
  now: Date,
): Problem | null {
  return event.inviteOnly && !isOrganizer
    ? {code: 'not_organizer'}
    : overProblem(event, now);
}

export interface Invitee {
  isSender: boolean;
  /** False for an unknown account, or a block with the sender or the host. */
  reachable: boolean;
  standing: Standing;
}

export function inviteOutcome(
  {isSender, reachable, standing}: Invitee,
  byOrganizer: boolean,
): InviteOutcome {
  if (isSender) {
    return 'self';
  }
  if (!reachable) {
    return 'unavailable';
  }
  if (holdsSeat(standing.registration)) {
    return 'already_registered';
  }
  if (standing.invitation) {
    return standing.invitation === 'declined' ? 'declined' : 'already_invited';
  }
  return isBarred(standing) && !byOrganizer ? 'unavailable' : 'invited';
}

/** A series invitation counts once; taking one back refunds nothing. */
export function dailyLimitProblem(
  sentInLastDay: number,
  sending: number,
): Problem | null {
  return sentInLastDay + sending > limits.invitationsPerDay
    ? {code: 'too_many_invitations'}
    : null;
}

export function answerOf({registration, invitation}: Standing): Answer {
  if (holdsSeat(registration) || registration === 'no_show') {
    return 'going';
  }
  if (registration === 'waiting') {
    return 'waiting';
  }
  if (invitation === 'accepted') {
    return 'left';
  }
  return invitation === 'declined' ? 'declined' : 'no_answer';
}

export function takeBackProblem(standing: Standing): Problem | null {
  return answerOf(standing) === 'no_answer'
    ? null
    : {code: 'invitation_answered'};
}

export function nudgeProblem(
  event: TimedEvent,
  standing: Standing,
  nudged: boolean,
  now: Date,
): Problem | null {
  return (
    overProblem(event, now) ??
    takeBackProblem(standing) ??
    (nudged ? {code: 'already_nudged'} : null)
  );
}

export function declineProblem(
  event: TimedEvent,
  standing: Standing,
  now: Date,
): Problem | null {
  return holdsSeat(standing.registration)
    ? {code: 'already_registered'}
    : overProblem(event, now);
}
