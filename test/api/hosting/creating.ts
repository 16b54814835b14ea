import {outcome} from '../../support/Caller';
import {at} from '../../support/chicago';
import {calendar, hostedGame, playThrough} from '../../support/scenes';
import type {Town} from '../../support/Town';

export function creating(town: Town) {
  test('the host takes a seat by default, and may give it up', async () => {
    const {host, event} = await hostedGame(town);

    expect(event).toMatchObject({
      hostUser: {displayName: 'Hana'},
      capacity: null,
      registeredCount: 1,
      myRegistration: {state: 'registered'},
    });
    expect(await host.on(event, 'unregister')).toMatchObject({
      registeredCount: 0,
      hostUserId: host.id,
    });
    expect(
      (await hostedGame(town, {hostPlays: false})).event.attendees,
    ).toEqual([]);
  });

  test('"Start now" and playing alone are allowed', async () => {
    const {host, event} = await hostedGame(town, {start: at('12:00')});

    await playThrough(town, event, [host]);

    expect((await host.call('getMe')).playPoints).toBe(60);
  });

  test('input is tidied, and a start is a whole minute', async () => {
    const {event} = await hostedGame(town, {
      title: '  Sa\u0308bä   🏑 ',
      description: ' Bring a stick\r\nand water ',
      start: '2027-03-01T18:00:45.500-06:00',
    });

    expect(event).toMatchObject({
      title: 'Säbä 🏑',
      description: 'Bring a stick\nand water',
      start: at('18:00'),
    });
  });

  test.each([
    ['title', ['abc', '🏑'.repeat(60)], [' ab ', '🏑'.repeat(61)]],
    ['description', ['🏑'.repeat(500)], ['a'.repeat(501)]],
    ['durationMin', [15, 240], [14, 241, 30.5]],
    ['capacity', [2, 50, null], [1, 51]],
    ['repeatWeeks', [2, 12], [1, 13]],
    ['start', [], ['tomorrow', '2027-03-01T18:00']],
  ])('%s is held to its limits', async (field, allowed, refused) => {
    for (const value of allowed) {
      expect(await outcome(hostedGame(town, {[field]: value}))).toBe('ok');
    }
    for (const value of refused) {
      await expect(hostedGame(town, {[field]: value})).rejects.toMatchObject({
        status: 422,
        fields: {[field]: expect.any(String)},
      });
    }
  });

  test.each([
    ['training', 'ok'],
    ['home_game', '422 category_for_clubs'],
    ['volunteer', '422 category_for_clubs'],
  ])('a user’s event of the category %s → %s', async (category, ending) => {
    const {host, event} = await hostedGame(town);

    expect(await outcome(hostedGame(town, {category}))).toBe(ending);
    expect(await outcome(host.on(event, 'editEvent', {category}))).toBe(ending);
  });

  test('a restricted venue takes no user event, not even its manager’s', async () => {
    const club = await town.addClub();
    const manager = await town.addManager(club);

    expect(await outcome(manager.host(club.ground))).toBe(
      '403 venue_restricted',
    );
  });

  test.each([
    ['11:54', '2027-03-01', '422 start_in_past'],
    ['11:55', '2027-03-01', 'ok'],
    ['12:00', '2027-08-30', 'ok'],
    ['12:00', '2027-08-31', '422 start_too_far'],
  ])(
    'at 12:00:40 on 2027-03-01, a start at %s on %s → %s',
    async (time, day, ending) => {
      await town.moveTo(at('12:00:40'));
      expect(await outcome(hostedGame(town, {start: at(time, day)}))).toBe(
        ending,
      );
    },
  );

  test('a host has at most 50 upcoming events', async () => {
    const {host, venue, event} = await hostedGame(town);
    const create = (time, repeatWeeks?) =>
      outcome(host.host(venue, {start: at(time), repeatWeeks}));
    for (const time of ['13:00', '14:00', '15:00', '16:00']) {
      await create(time, 12);
    }

    expect(await create('20:00', 2)).toBe('409 too_many_events');
    expect(await create('20:00')).toBe('ok');
    expect(await create('21:00')).toBe('409 too_many_events');
    expect(await calendar(host, venue)).toHaveLength(50);
    await host.on(event, 'cancelEvent');
    expect(await create('21:00')).toBe('ok');
  });
}
