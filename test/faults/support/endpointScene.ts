import {at} from '../../support/chicago';

/** What belongs to the host's circle, and no stranger may read. */
export const secretTitle = 'Secret kickabout';

/**
 * An invite-only event that starts in ten minutes, with a `host`, a registered
 * `guest` and a pending `invitee`; a club; and the host's level-up.
 */
export async function setScene(town) {
  const {insert, clock} = town.backend;
  const [venue, club, [host, guest, invitee, stranger]] = await Promise.all([
    town.addVenue(),
    town.addClub(),
    town.signUpAll('Hana', 'Gus', 'Ines', 'Stan'),
  ]);
  const event = await host.host(venue, {
    title: secretTitle,
    start: at('12:10'),
    capacity: 3,
    inviteOnly: true,
  });
  await host.invite(event, [guest, invitee]);
  const [invitation, link, notification] = await Promise.all([
    invitee.invitationTo(event),
    host.on(event, 'createLink'),
    insert('notifications', {
      userId: host.id,
      batchId: host.id,
      targetId: '2',
      notice: {type: 'level_up', level: 2},
      createdAt: clock.now(),
    }),
    insert('earnedRewards', {userId: host.id, level: 2}),
    guest.on(event, 'register'),
  ]);

  const people = {host, guest, invitee, stranger, visitor: town.caller()};
  return {...people, venue, club, event, invitation, link, notification};
}
