import {
  answerOf,
  declineProblem,
  nudgeProblem,
  overProblem,
  refuse,
  refuseIf,
  takeBackProblem,
  type Standing,
} from '@turnout/contract';
import type {Handlers, UserContext} from '../context';
import {
  isOrganizer,
  placed,
  standingAt,
  visibleEvent,
  type EventRow,
} from '../eventRows';
import {markInvitationRead, notifyOfEvent} from '../notify';
import {inserted, paginate, starting} from '../ordering';
import {ownRegistration} from '../readEvent';
import {stopWaiting, takeSeat} from '../seats';
import type {Row} from '../store';

interface Found {
  invitation: Row<'invitations'>;
  event: EventRow;
  invitee: Standing;
}

function findInvitation(
  context: UserContext,
  where: {id: string; toUserId?: string},
): Found {
  const invitation = context.db.invitations.get(where);
  const event = visibleEvent(context, invitation.eventId);
  return {
    invitation,
    event,
    invitee: standingAt(context, event.id, invitation.toUserId),
  };
}

function oversees(
  context: UserContext,
  event: EventRow,
  {fromUserId}: Row<'invitations'>,
): boolean {
  return fromUserId === context.userId || isOrganizer(context, event);
}

function findSent(context: UserContext, id: string): Found {
  const found = findInvitation(context, {id});
  return oversees(context, found.event, found.invitation)
    ? found
    : refuse('not_found');
}

function findIncoming(context: UserContext, id: string): Found {
  return findInvitation(context, {id, toUserId: context.userId});
}

export const invitationHandlers = {
  listAnswers(context, {params, query}) {
    const {db} = context;
    const event = visibleEvent(context, params.id);
    const answers = db.invitations
      .all({eventId: event.id})
      .filter(invitation => oversees(context, event, invitation))
      .map(invitation => ({
        ...invitation,
        from: db.users.get({id: invitation.fromUserId}),
        to: db.users.get({id: invitation.toUserId}),
        answer: answerOf(standingAt(context, event.id, invitation.toUserId)),
      }));
    return paginate(answers, inserted, 'asc', query);
  },

  listMyInvitations(context, {query}) {
    const {db, userId, now} = context;
    const invitations = db.invitations
      .all({toUserId: userId, state: query.state})
      .map(invitation => ({
        ...invitation,
        from: db.users.get({id: invitation.fromUserId}),
        event: placed(context, db.events.get({id: invitation.eventId})),
        waitingPlace:
          ownRegistration(context, invitation.eventId)?.waitingPlace ?? null,
      }))
      .filter(({event}) => !overProblem(event, now));
    return paginate(invitations, starting, 'asc', query);
  },

  acceptInvitation(context, {params}) {
    const {invitation, event} = findIncoming(context, params.id);
    takeSeat(context, event);
    return invitation;
  },

  declineInvitation(context, {params}) {
    const {invitation, event, invitee} = findIncoming(context, params.id);
    refuseIf(declineProblem(event, invitee, context.now));
    stopWaiting(context, event);
    invitation.state = 'declined';
    markInvitationRead(context, event.id, context.userId);
    return invitation;
  },

  nudgeInvitation(context, {params}) {
    const {invitation, event, invitee} = findSent(context, params.id);
    refuseIf(nudgeProblem(event, invitee, invitation.nudged, context.now));
    invitation.nudged = true;
    const {toUserId, fromUserId} = invitation;
    notifyOfEvent(context, 'invite_nudge', event, toUserId, fromUserId);
  },

  takeBackInvitation(context, {params: {id}}) {
    const {db} = context;
    const {invitation, invitee} = findSent(context, id);
    refuseIf(takeBackProblem(invitee));
    const {eventId, toUserId: userId} = invitation;
    db.invitations.remove({id});
    db.registrations.remove({eventId, userId, state: 'withdrawn'});
  },
} satisfies Partial<Handlers>;
