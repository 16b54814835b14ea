import {
  holdsSeat,
  nextInLine,
  refuseIf,
  registerProblem,
  type RegistrationState,
} from '@turnout/contract';
import type {Context, UserContext} from './context';
import {guestsOf, standingAt, type EventRow} from './eventRows';
import {markInvitationRead, notifyOfEvent} from './notify';

export function recount(context: Context, event: EventRow): void {
  event.registeredCount = guestsOf(context, event.id, 'going').length;
}

/** Gives someone a state afresh, at the back of its list. */
export function setState(
  context: Context,
  event: EventRow,
  userId: string,
  state: RegistrationState,
): void {
  const key = {eventId: event.id, userId};
  context.db.registrations.remove(key);
  context.db.registrations.insert({...key, state});
  recount(context, event);
}

function acceptInvitationOf(
  context: Context,
  event: EventRow,
  userId: string,
): void {
  const invitation = context.db.invitations.find({
    eventId: event.id,
    toUserId: userId,
  });
  if (invitation && invitation.state !== 'accepted') {
    invitation.state = 'accepted';
    markInvitationRead(context, event.id, userId);
    const {fromUserId} = invitation;
    notifyOfEvent(context, 'invite_accepted', event, fromUserId, userId);
  }
}

export function takeSeat(context: UserContext, event: EventRow): void {
  const {userId, now} = context;
  const standing = standingAt(context, event.id, userId);
  refuseIf(registerProblem(event, standing, now));
  if (!holdsSeat(standing.registration)) {
    setState(context, event, userId, 'registered');
  }
  acceptInvitationOf(context, event, userId);
}

export function fillSeats(context: Context, event: EventRow): void {
  const queue = guestsOf(context, event.id, 'waiting');
  for (const {id} of nextInLine(event, queue, context.now)) {
    setState(context, event, id, 'registered');
    acceptInvitationOf(context, event, id);
    notifyOfEvent(context, 'seat_given', event, id);
  }
}

export function leaveEvent(
  context: Context,
  event: EventRow,
  userId: string,
  state: 'withdrawn' | 'removed' = 'withdrawn',
): void {
  setState(context, event, userId, state);
  fillSeats(context, event);
}

export function stopWaiting({db, userId}: UserContext, event: EventRow): void {
  db.registrations.update(
    {eventId: event.id, userId, state: 'waiting'},
    {state: 'withdrawn'},
  );
}
