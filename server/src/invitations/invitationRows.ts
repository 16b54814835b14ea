import {refuse, type Invitation} from '@turnout/contract';
import type {UserContext} from '../context';
import {lockEvent, type ViewedEvent} from '../events/eventRows';

export const invitationColumns = [
  'invitations.id',
  'invitations.eventId',
  'invitations.fromUserId',
  'invitations.toUserId',
  'invitations.state',
] as const;

export interface LockedInvitation {
  invitation: Invitation;
  nudged: boolean;
  event: ViewedEvent;
}

/** An event's lock guards its invitations, so the row is read again under it. */
export async function lockInvitation(
  context: UserContext,
  id: string,
): Promise<LockedInvitation> {
  const query = context.db
    .selectFrom('invitations')
    .select([...invitationColumns, 'nudged'])
    .where('id', '=', id);
  const {eventId} = (await query.executeTakeFirst()) ?? refuse('not_found');
  const event = await lockEvent(context, eventId);
  const {nudged, ...invitation} =
    (await query.executeTakeFirst()) ?? refuse('not_found');
  return {invitation, nudged, event};
}
