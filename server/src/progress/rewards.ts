import {
  claimableReward,
  type ParsedInput,
  type Reward,
} from '@turnout/contract';
import type {Context, UserContext} from '../context';
import type {Reply} from '../http/Route';
import {randomCode} from '../secrets';

export function readCatalog({db}: Context): Promise<Reward[]> {
  return db.selectFrom('rewards').selectAll().execute();
}

export async function claimReward(
  context: UserContext,
  {params: {level}}: ParsedInput<'claimReward'>,
): Promise<Reply<'claimReward'>> {
  const {db, userId, now} = context;
  const earned = await db
    .selectFrom('earnedRewards')
    .select(['level', 'claimedAt'])
    .where(eb => eb.and({userId, level}))
    .executeTakeFirst();
  const claim = {
    ...claimableReward(earned, await readCatalog(context)),
    claimedAt: now,
    reference: randomCode(),
  };
  await db
    .updateTable('earnedRewards')
    .set(claim)
    .where(eb => eb.and({userId, level}))
    .execute();
  return claim;
}
