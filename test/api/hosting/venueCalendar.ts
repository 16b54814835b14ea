import {outcome} from '../../support/Caller';
import {at} from '../../support/chicago';
import {calendar, hostedGame, titles} from '../../support/scenes';
import type {Town} from '../../support/Town';

const lateSunday = at('23:00', '2027-03-07');
const monday = {from: at('00:00', '2027-03-08'), to: at('00:00', '2027-03-09')};

export function venueCalendar(town: Town) {
  test('an overlap is named, with the next free time, and nothing is saved', async () => {
    const ana = await town.signUp('Ana');
    const {host, venue} = await hostedGame(town, {title: 'Futsal'});
    await host.host(venue, {title: 'Drills', start: at('19:30')});

    await expect(ana.host(venue, {start: at('18:30')})).rejects.toMatchObject({
      status: 409,
      fields: {start: expect.stringContaining('Overlaps Futsal, 18:00–19:00.')},
      details: {nextFreeStart: at('20:30')},
    });
    expect(titles(await calendar(ana, venue))).toEqual(['Futsal', 'Drills']);
  });

  test.each([
    ['19–20 after 18–19 → saved', '19:00', 60, 'ok'],
    ['17–18 before 18–19 → saved', '17:00', 60, 'ok'],
    ['17–20 around 18–19 → refused', '17:00', 180, '409 overlap'],
    ['18:15–18:30 within 18–19 → refused', '18:15', 15, '409 overlap'],
    ['one minute into 18–19 → refused', '17:01', 60, '409 overlap'],
  ])('%s', async (_, time, durationMin, ending) => {
    const {host, venue} = await hostedGame(town);
    expect(
      await outcome(host.host(venue, {start: at(time), durationMin})),
    ).toBe(ending);
  });

  test('Sunday 23:00 for 120 minutes → drawn on Monday too, and blocks Monday 00:30', async () => {
    const {host, venue, event} = await hostedGame(town, {
      start: lateSunday,
      durationMin: 120,
    });

    expect(await calendar(host, venue, monday)).toMatchObject([{id: event.id}]);
    const start = at('00:30', '2027-03-08');
    expect(await outcome(host.host(venue, {start}))).toBe('409 overlap');
  });

  test('23:00 for 60 → nothing on the next day', async () => {
    const {host, venue} = await hostedGame(town, {start: lateSunday});
    expect(await calendar(host, venue, monday)).toEqual([]);
  });

  test('an entry shows the avatars of the first three going', async () => {
    const guests = await Promise.all(
      [7, 8, 9].map(avatarId => town.signUp('Guest', {avatarId})),
    );
    const {host, venue} = await hostedGame(town, {}, guests);

    expect(await calendar(host, venue)).toMatchObject([
      {registeredCount: 4, avatarIds: [0, 7, 8]},
    ]);
  });

  test('anyone who can see an event gets its .ics file, where text stays text', async () => {
    const ana = await town.signUp('Ana');
    const {host, event} = await hostedGame(town, {
      title: 'Run; jump, rest',
      description: 'One\nEND:VEVENT',
    });
    const lines = async () =>
      (await ana.on(event, 'getCalendarFile')).split('\r\n');

    expect(await lines()).toEqual(
      expect.arrayContaining([
        `UID:${event.id}`,
        'DTSTART:20270302T000000Z',
        'DTEND:20270302T010000Z',
        'SUMMARY:Run\\; jump\\, rest',
        'DESCRIPTION:One\\nEND:VEVENT',
      ]),
    );
    await host.on(event, 'cancelEvent');
    expect(await lines()).toContain('STATUS:CANCELLED');
  });
}
