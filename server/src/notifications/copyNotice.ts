import {sql} from 'kysely';
import {accountDeletionLock} from '../accounts/deleteAccount';
import {inTransaction, type Context} from '../context';
import type {Jobs} from '../work/JobQueue';
import {storeBatch} from './notify';

/**
 * Gives the rest of a crowd the notification that the first few already have.
 * Safe to run twice, and late: a copy takes the original's place in the list.
 */
export function copyNotice(
  outer: Context,
  {batchId, userIds}: Jobs['crowdNews'],
): Promise<void> {
  return inTransaction(outer, async context => {
    // Or an author's words could be copied just as their deletion erases them.
    await sql`select pg_advisory_xact_lock_shared(${accountDeletionLock})`.execute(
      context.db,
    );
    await storeBatch(
      context,
      batchId,
      sql`
        insert into notifications (user_id, seq, batch_id, target_id, actor_id, notice, created_at)
        select users.id, seq, batch_id, target_id, actor_id, notice, original.created_at
        from users, (select * from notifications where batch_id = ${batchId} limit 1) original
        where users.id = any(${userIds})`,
    );
  });
}
