import {randomUUID} from 'node:crypto';
import {endpointNames, endpoints} from '@turnout/contract';
import {password} from '../../support/Backend';
import {outcome} from '../../support/Caller';
import {at} from '../../support/chicago';
import {calendar, hostedGame} from '../../support/scenes';
import type {Town} from '../../support/Town';

const retry = {requestId: 'request-1'};

export function requests(town: Town) {
  test('every endpoint that is not public needs a session', async () => {
    for (const name of endpointNames.filter(each => !endpoints[each].public)) {
      const params = {
        id: randomUUID(),
        userId: randomUUID(),
        code: 'A',
        level: 2,
      };
      const ending = await outcome(town.caller('made-up').call(name, {params}));
      expect([name, ending]).toEqual([name, '401 signed_out']);
    }
  });

  test.each([
    'getEvent',
    'register',
    'getVenue',
    'getVenueCalendar',
    'getClub',
    'followClub',
    'getPerson',
    'block',
    'acceptInvitation',
    'markRead',
  ])('%s of an unknown or malformed id → 404', async name => {
    const ana = await town.signUp('Ana');

    expect(await outcome(ana.on({id: randomUUID()}, name))).toBe(
      '404 not_found',
    );
    expect(await outcome(ana.on({id: 'nonsense'}, name))).toBe('404 not_found');
  });

  test('create times out but succeeded, and is retried → the same event, not an overlap with itself', async () => {
    const [host, ana] = await town.signUpAll('Hana', 'Ana');
    const venue = await town.addVenue();
    const event = await host.host(venue, {}, retry);
    await ana.on(event, 'register');

    expect(await host.host(venue, {}, retry)).toMatchObject({
      id: event.id,
      registeredCount: 2,
    });
    expect(await calendar(host, venue)).toHaveLength(1);
  });

  test('a retry that overtakes its original acts once', async () => {
    const ana = await town.signUp('Ana');
    const {host, event} = await hostedGame(town, {}, [ana]);
    const announce = () =>
      host.on(event, 'announce', {text: 'Bring water'}, retry);

    await Promise.all([announce(), announce(), announce()]);

    expect(await ana.notifications('announcement')).toHaveLength(1);
  });

  test('a retried invitation gives its first results', async () => {
    const ana = await town.signUp('Ana');
    const {host, event} = await hostedGame(town);
    const invite = () => host.on(event, 'invite', {userIds: [ana.id]}, retry);
    await invite();

    expect((await invite()).items).toEqual([
      {userId: ana.id, result: 'invited'},
    ]);
  });

  test('a late retry does not undo what came after it', async () => {
    const ana = await town.signUp('Ana');
    const {event} = await hostedGame(town);
    await ana.on(event, 'register', undefined, retry);
    await ana.on(event, 'unregister');

    await ana.on(event, 'register', undefined, retry);

    expect(await ana.stateAt(event)).toBe('withdrawn');
  });

  test('a refusal is not kept, so its retry can succeed', async () => {
    const [ana, ben] = await town.signUpAll('Ana', 'Ben');
    const {event} = await hostedGame(town, {capacity: 2}, [ana]);
    const register = () => outcome(ben.on(event, 'register', undefined, retry));

    expect(await register()).toBe('409 event_full');
    await ana.on(event, 'unregister');
    expect(await register()).toBe('ok');
  });

  test('a request id belongs to one request of one user, for 24 hours', async () => {
    const [ana, ben] = await town.signUpAll('Ana', 'Ben');
    const pick = (person, avatarId) =>
      outcome(person.call('updateMe', {body: {avatarId}}, retry));
    await pick(ana, 1);

    expect(await pick(ana, 2)).toBe('422 request_id_reused');
    expect(await pick(ben, 2)).toBe('ok');
    await town.moveTo(at('12:00', '2027-03-02'));
    expect(await pick(ana, 2)).toBe('ok');
  });

  test('nothing under /auth is replayed', async () => {
    const ana = await town.signUp('Ana');
    const body = {password, newPassword: 'battery staple'};
    await ana.call('changePassword', {body}, retry);

    expect(await outcome(ana.call('changePassword', {body}, retry))).toBe(
      '401 wrong_password',
    );
  });
}
