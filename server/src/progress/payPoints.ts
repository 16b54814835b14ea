import {
  advance,
  awardsFor,
  milestoneNotices,
  type Award,
  type Completion,
  type PointTotals,
} from '@turnout/contract';
import type {Context} from '../context';
import {anyOf, rowCount} from '../db/expressions';
import type {EventRow} from '../events/eventRows';
import {notify} from '../notifications/notify';

type Earner = PointTotals & {id: string};

/** Entries are the truth: only those that are new change anything else. */
async function payOne(
  context: Context,
  eventId: string,
  user: Earner,
  awards: Award[],
): Promise<void> {
  const {db, now} = context;
  const userId = user.id;
  const entries = await db
    .insertInto('pointEntries')
    .values(awards.map(award => ({...award, eventId, createdAt: now})))
    .onConflict(conflict => conflict.doNothing())
    .returning(['kind', 'amount'])
    .execute();

  const gains = advance(user, entries);
  await db
    .updateTable('users')
    .set(gains.score)
    .where('id', '=', userId)
    .execute();
  for (const level of gains.newLevels) {
    await db.insertInto('earnedRewards').values({userId, level}).execute();
  }
  for (const trophy of gains.newTrophies) {
    await db
      .insertInto('trophies')
      .values({...trophy, userId, earnedAt: now})
      .execute();
  }
  for (const milestone of milestoneNotices(gains)) {
    await notify(context, [userId], {...milestone, actorId: null});
  }
}

/** Pays for completions at a locked event, and the host once enough have. */
export async function payPoints(
  context: Context,
  event: EventRow,
  completions: Completion[],
): Promise<void> {
  const {othersCompleted} = await context.db
    .selectFrom('registrations')
    .select(rowCount.as('othersCompleted'))
    .where('eventId', '=', event.id)
    .where('state', '=', 'completed')
    .where('userId', 'is distinct from', event.hostUserId)
    .executeTakeFirstOrThrow();
  const awards = awardsFor(event, completions, othersCompleted);

  const earners = await context.db
    .selectFrom('users')
    .select(['id', 'playPoints', 'influencePoints', 'supportPoints'])
    .where('id', '=', anyOf(awards.map(award => award.userId)))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  for (const user of earners) {
    const own = awards.filter(award => award.userId === user.id);
    await payOne(context, event.id, user, own);
  }
}
