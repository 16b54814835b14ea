import type {ParsedInput} from '@turnout/contract';
import type {UserContext} from '../context';

/** An unknown club fails its foreign key, which is answered as not found. */
export async function followClub(
  {db, userId, now}: UserContext,
  {params}: ParsedInput<'followClub'>,
): Promise<void> {
  await db
    .insertInto('follows')
    .values({clubId: params.id, userId, createdAt: now})
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function unfollowClub(
  {db, userId}: UserContext,
  {params}: ParsedInput<'unfollowClub'>,
): Promise<void> {
  await db
    .deleteFrom('follows')
    .where(eb => eb.and({clubId: params.id, userId}))
    .execute();
}
