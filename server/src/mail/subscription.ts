import {idSchema} from '@turnout/contract';
import type {Db} from '../db/connection';

interface Subscriber {
  id: string;
  eventMail: boolean;
}

export async function findSubscriber(
  db: Db,
  token: string,
): Promise<Subscriber | undefined> {
  if (!idSchema.safeParse(token).success) {
    return undefined;
  }
  return db
    .selectFrom('users')
    .select(['id', 'eventMail'])
    .where('unsubscribeToken', '=', token)
    .executeTakeFirst();
}

export async function unsubscribe(db: Db, {id}: Subscriber): Promise<void> {
  await db
    .updateTable('users')
    .set({eventMail: false})
    .where('id', '=', id)
    .execute();
}
