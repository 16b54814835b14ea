import {
  advance,
  afterCheckOut,
  awardsFor,
  milestoneNotices,
  type Award,
} from '@turnout/contract';
import type {Context} from './context';
import {othersCompleted, type EventRow} from './eventRows';
import {notify} from './notify';
import type {Row} from './store';

function pay(
  context: Context,
  eventId: string,
  userId: string,
  awards: Award[],
): void {
  const {db, now} = context;
  const user = db.users.get({id: userId});
  const entries = awards
    .filter(award => award.userId === userId)
    .filter(({kind}) => !db.pointEntries.has({eventId, userId, kind}))
    .map(award => db.pointEntries.insert({...award, eventId, createdAt: now}));

  const gains = advance(user, entries);
  Object.assign(user, gains.score);
  gains.newLevels.forEach(level => db.earnedRewards.insert({userId, level}));
  gains.newTrophies.forEach(trophy =>
    db.trophies.insert({...trophy, userId, earnedAt: now}),
  );
  milestoneNotices(gains).forEach(milestone =>
    notify(context, {...milestone, userId, actorId: null}),
  );
}

/** Ends the check-ins among these registrations, and pays what they earned. */
export function settleCheckIns(
  context: Context,
  event: EventRow,
  registrations: Row<'registrations'>[],
): void {
  for (const row of registrations) {
    if (row.state === 'checked_in' && row.checkInAt) {
      Object.assign(row, afterCheckOut(event, row.checkInAt, context.now));
    }
  }
  const awards = awardsFor(
    event,
    registrations,
    othersCompleted(context, event),
  );
  for (const userId of new Set(awards.map(award => award.userId))) {
    pay(context, event.id, userId, awards);
  }
}
