import {randomUUID} from 'node:crypto';
import {ApiError, endpointNames, endpoints} from '@turnout/contract';
import {password} from '../support/Backend';
import {at, fixNear} from '../support/chicago';
import {openPostgresBackend} from '../support/postgresBackend';
import {around} from '../support/scenes';
import {townOn} from '../support/Town';

const town = townOn(openPostgresBackend);

/** An invite-only series whose every text holds the word "Secret". */
async function secretGame() {
  const [host, guest, invitee] = await town.signUpAll(
    'Secret host',
    'Secret guest',
    'Secret invitee',
  );
  const club = await town.addClub();
  const venue = await town.addVenue({clubId: club.id});
  const event = await host.host(venue, {
    title: 'Secret title',
    description: 'Secret description',
    inviteOnly: true,
    repeatWeeks: 2,
  });
  await host.invite(event, [guest, invitee]);
  await guest.on(event, 'register');
  await host.on(event, 'announce', {text: 'Secret announcement'});
  const link = await host.on(event, 'createLink');
  await host.on(event, 'turnOffLink');
  const invitation = await invitee.invitationTo(event);
  const [notification] = await invitee.notifications();
  return {host, guest, club, venue, event, link, invitation, notification};
}

/** The input that brings an endpoint closest to the game, field by field. */
function probeFor({path}, game, outsider) {
  const {host, guest, club, venue, event, link, invitation, notification} =
    game;
  const targets = {
    events: event,
    venues: venue,
    clubs: club,
    users: host,
    invitations: invitation,
    me: notification,
  };
  const id = targets[path.split('/')[1]]?.id;
  return {
    params: {id, userId: guest.id, code: link.code, level: 2},
    query: {
      ...around(venue),
      ...fixNear(venue),
      eventId: event.id,
      q: 'secret',
      code: '60622',
    },
    body: {
      ...fixNear(venue),
      email: outsider.email,
      password,
      newPassword: password,
      code: '123456',
      venueId: venue.id,
      title: 'My game',
      category: 'play',
      start: event.start,
      durationMin: 30,
      text: 'Hello',
      reason: 'other',
      userIds: [guest.id],
    },
  };
}

function tryAs(outsider, name, game) {
  return outsider
    .call(name, probeFor(endpoints[name], game, outsider))
    .catch(error => {
      expect(error).toBeInstanceOf(ApiError);
      return error.toJSON();
    });
}

describe('an outsider gets nothing of an invite-only event but its time', () => {
  let game;
  beforeAll(async () => {
    game = await secretGame();
  });
  // Check-in is open, so no refusal comes from the clock.
  beforeEach(() => town.backend.clock.set(at('17:50'), true));

  test.each(endpointNames)('from %s', async name => {
    const {event, invitation} = game;
    const reply = await tryAs(await town.signUp('Olli'), name, game);

    // A probe that is turned away for its form would prove nothing.
    expect(reply?.code).not.toBe('invalid_input');
    // A person's own card is public; it must not tie them to the event.
    const rest = name === 'getPerson' ? {...reply, displayName: ''} : reply;
    expect(JSON.stringify(rest ?? null)).not.toMatch(
      new RegExp(`Secret|${event.id}|${invitation.id}`),
    );
  });

  test.each(
    endpointNames.filter(name =>
      /^\/(events|invitations)\/:id/.test(endpoints[name].path),
    ),
  )('%s answers as if there were no such event', async name => {
    const outsider = await town.signUp('Olli');
    const nothing = {...game.event, id: randomUUID()};

    const reply = await tryAs(outsider, name, game);

    expect(reply.code).toBe('not_found');
    expect(reply).toEqual(
      await tryAs(outsider, name, {
        ...game,
        event: nothing,
        invitation: nothing,
      }),
    );
  });
});
