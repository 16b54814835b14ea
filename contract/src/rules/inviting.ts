import type {Problem} from '../errors/problems';
import {limits} from '../limits';
import type {RegistrationState} from '../schemas/attendance';
import type {EventSummary} from '../schemas/events';
import type {
  Answer,
  InvitationState,
  InviteOutcome,
  InviteResult,
} from '../schemas/invitations';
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

function outcomeFor(standing: Standing, byOrganizer: boolean): InviteOutcome {
  if (holdsSeat(standing.registration)) {
    return 'already_registered';
  }
  if (standing.invitation) {
    return standing.invitation === 'declined' ? 'declined' : 'already_invited';
  }
  return isBarred(standing) && !byOrganizer ? 'unavailable' : 'invited';
}

interface StateRow<State> {
  eventId: string;
  userId: string;
  state: State;
}

export interface InviteFacts<Event> {
  senderId: string;
  byOrganizer: boolean;
  dates: Event[];
  /** Accounts in good standing with no block towards the sender or the host. */
  reachableIds: string[];
  registrations: StateRow<RegistrationState>[];
  invitations: StateRow<InvitationState>[];
}

export interface InvitationPlan<Event> extends InviteResult {
  /** The dates that this person is to be invited to. */
  dates: Event[];
}

type Invitable = Pick<EventSummary, 'id' | 'inviteOnly'>;

function planFor<Event extends Invitable>(
  userId: string,
  facts: InviteFacts<Event>,
): InvitationPlan<Event> {
  if (userId === facts.senderId) {
    return {userId, result: 'self', dates: []};
  }
  const stateIn = <State>(rows: StateRow<State>[], {id}: Event): State | null =>
    rows.find(row => row.userId === userId && row.eventId === id)?.state ??
    null;
  const outcomeOn = (date: Event): InviteOutcome =>
    outcomeFor(
      {
        registration: stateIn(facts.registrations, date),
        invitation: stateIn(facts.invitations, date),
      },
      facts.byOrganizer,
    );

  const offered = facts.reachableIds.includes(userId)
    ? facts.dates.filter(date => facts.byOrganizer || !date.inviteOnly)
    : [];
  const dates = offered.filter(date => outcomeOn(date) === 'invited');
  const telling = dates[0] ?? offered[0];
  return {userId, result: telling ? outcomeOn(telling) : 'unavailable', dates};
}

/** Someone is invited if any date takes them; else the first date says why not. */
export function planInvitations<Event extends Invitable>(
  userIds: string[],
  facts: InviteFacts<Event>,
): InvitationPlan<Event>[] {
  return [...new Set(userIds)].map(userId => planFor(userId, facts));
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

interface LinkOpener extends Standing {
  /** Whether there is a block between them and the sender or the host. */
  isBlocked: boolean;
}

export function openLinkProblem(
  event: TimedEvent,
  opener: LinkOpener,
  now: Date,
): Problem | null {
  if (opener.isBlocked) {
    // They learn no more than that the link does not work.
    return {code: 'link_turned_off'};
  }
  return (
    overProblem(event, now) ??
    (isBarred(opener) ? {code: 'removed_from_event'} : null)
  );
}
