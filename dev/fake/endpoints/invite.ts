import {
  dailyLimitProblem,
  inviteNotice,
  inviteProblem,
  planInvitations,
  refuseIf,
  wholeList,
  type InvitationPlan,
} from '@turnout/contract';
import {addHours} from 'date-fns/addHours';
import {v4 as uuid} from 'uuid';
import type {Handlers, UserContext} from '../context';
import {
  areBlocked,
  followingDates,
  isOrganizer,
  placed,
  visibleEvent,
  type EventRow,
} from '../eventRows';
import {notify} from '../notify';

function send(context: UserContext, plans: InvitationPlan<EventRow>[]): void {
  const {db, userId: fromUserId, now} = context;
  const people = plans.filter(({result}) => result === 'invited').length;
  const sent = db.invitationSends
    .all({userId: fromUserId})
    .reduce((sum, row) => sum + row.people, 0);
  refuseIf(dailyLimitProblem(sent, people));
  db.invitationSends.insert({
    userId: fromUserId,
    people,
    expiresAt: addHours(now, 24),
  });

  const batchId = uuid();
  for (const {userId, dates} of plans) {
    for (const {id: eventId} of dates) {
      db.invitations.insert({eventId, fromUserId, toUserId: userId, batchId});
    }
    if (dates[0]) {
      const notice = inviteNotice(placed(context, dates[0]), dates.length);
      notify(context, {
        userId,
        actorId: fromUserId,
        targetId: dates[0].id,
        notice,
      });
    }
  }
}

export const invite: Handlers['invite'] = (context, {params, body}) => {
  const {db, userId, now} = context;
  const event = visibleEvent(context, params.id);
  const byOrganizer = isOrganizer(context, event);
  refuseIf(inviteProblem(event, byOrganizer, now));

  const plans = planInvitations(body.userIds, {
    senderId: userId,
    byOrganizer,
    dates: [event, ...followingDates(context, event, body.scope)],
    reachableIds: body.userIds.filter(
      id =>
        db.users.has({id, suspended: false}) &&
        !areBlocked(context, id, userId) &&
        !areBlocked(context, id, event.hostUserId),
    ),
    registrations: db.registrations.all(),
    invitations: db.invitations
      .all()
      .map(row => ({...row, userId: row.toUserId})),
  });
  send(context, plans);
  return wholeList(plans);
};
