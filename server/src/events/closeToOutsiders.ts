import type {UserContext} from '../context';

/**
 * For a locked event that its host has just made invite-only. Those who are
 * going, waiting or invited by the host stay; every other way in is shut.
 */
export async function closeToOutsiders(
  {db, userId}: UserContext,
  eventId: string,
): Promise<void> {
  await db
    .updateTable('inviteLinks')
    .set({turnedOff: true})
    .where('eventId', '=', eventId)
    .where('senderId', '<>', userId)
    .execute();
  await db
    .deleteFrom('invitations')
    .where('eventId', '=', eventId)
    .where('fromUserId', '<>', userId)
    .execute();
  await db
    .deleteFrom('registrations')
    .where(eb => eb.and({eventId, state: 'withdrawn'}))
    .execute();
}
