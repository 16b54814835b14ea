import {holdsSeat, refuse, type ParsedInput} from '@turnout/contract';
import {countAttempt} from '../attempts';
import type {Handlers, UserContext} from '../context';
import {standingAt, visibleEvent} from '../eventRows';
import {inserted, paginate} from '../ordering';
import {leaveEvent} from '../seats';

function someoneElse({db, userId}: UserContext, id: string): string {
  return id === userId ? refuse('not_yourself') : db.users.get({id}).id;
}

/** The guest keeps no invitation from the host, nor a seat at what is to come. */
function shutOut(
  context: UserContext,
  hostUserId: string,
  guestId: string,
): void {
  const {db, now} = context;
  const unanswered = {toUserId: guestId, state: 'pending' as const};
  db.invitations.remove({...unanswered, fromUserId: hostUserId});
  for (const event of db.events.all({hostUserId, status: 'scheduled'})) {
    db.invitations.remove({...unanswered, eventId: event.id});
    const {registration} = standingAt(context, event.id, guestId);
    if (
      event.start > now &&
      (holdsSeat(registration) || registration === 'waiting')
    ) {
      leaveEvent(context, event, guestId);
    }
  }
}

function report(
  context: UserContext,
  body: ParsedInput<'reportPerson'>['body'],
  target: {userId: string} | {eventId: string},
): void {
  const {db, userId, now} = context;
  countAttempt(context, 'report', userId);
  db.reports.insert({...body, ...target, reporterId: userId, createdAt: now});
}

export const blockHandlers = {
  block(context, {params}) {
    const {db, userId} = context;
    const blockedUserId = someoneElse(context, params.id);
    shutOut(context, userId, blockedUserId);
    shutOut(context, blockedUserId, userId);
    if (!db.blocks.has({userId, blockedUserId})) {
      db.blocks.insert({userId, blockedUserId});
    }
  },

  unblock: ({db, userId}, {params}) =>
    db.blocks.remove({userId, blockedUserId: params.id}),

  listBlocked({db, userId}, {query}) {
    const blocked = db.blocks
      .all({userId})
      .map(({blockedUserId: id, seq}) => ({...db.users.get({id}), seq}));
    return paginate(blocked, inserted, 'desc', query);
  },

  reportPerson: (context, {params, body}) =>
    report(context, body, {userId: someoneElse(context, params.id)}),

  reportEvent: (context, {params, body}) =>
    report(context, body, {eventId: visibleEvent(context, params.id).id}),
} satisfies Partial<Handlers>;
