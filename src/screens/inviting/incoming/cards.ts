import type {IncomingInvitation} from '@turnout/contract';

/** The pending dates of one invitation, soonest first. */
export type InvitedDates = [IncomingInvitation, ...IncomingInvitation[]];

/** The dates of a series invitation make one card. */
export function intoCards(invitations: IncomingInvitation[]): InvitedDates[] {
  const cards = new Map<string, InvitedDates>();
  for (const invitation of invitations) {
    const earlier = cards.get(invitation.batchId);
    cards.set(
      invitation.batchId,
      earlier ? [...earlier, invitation] : [invitation],
    );
  }
  return [...cards.values()];
}
