import {outcome} from '../../support/Caller';
import {at} from '../../support/chicago';
import {hostedGame} from '../../support/scenes';
import type {Town} from '../../support/Town';

export function editing(town: Town) {
  test('an edit changes only the fields sent, and tells nobody if the time stays', async () => {
    const ana = await town.signUp('Ana');
    const {host, event} = await hostedGame(
      town,
      {capacity: 8, description: 'Bring a stick'},
      [ana],
    );
    const before = await host.on(event, 'getEvent');

    const after = await host.on(event, 'editEvent', {title: 'Futsal'});

    expect(after).toEqual({...before, title: 'Futsal'});
    expect(await ana.notifications()).toEqual([]);
  });

  test('a change of time tells registrants, invitees and those waiting once each, with old and new', async () => {
    const [going, invited, waiting, both, left] = await town.crowd(5);
    const {host, event} = await hostedGame(town, {capacity: 2}, [left]);
    await left.on(event, 'unregister');
    await going.on(event, 'register');
    await host.invite(event, [invited, both]);
    await waiting.on(event, 'joinWaitingList');
    await both.on(event, 'joinWaitingList');

    await host.on(event, 'editEvent', {start: at('18:30'), durationMin: 90});

    for (const person of [going, invited, waiting, both]) {
      expect(await person.notifications('event_changed')).toMatchObject([
        {
          change: 'time',
          previous: {start: at('18:00'), durationMin: 60},
          event: {start: at('18:30'), durationMin: 90},
        },
      ]);
    }
    expect(await left.notifications()).toEqual([]);
    expect(await host.notifications()).toEqual([]);
  });

  test.each([
    ['the first check-in', '17:50', true],
    ['the start', '18:00', false],
  ])('time, duration and category freeze at %s', async (_, time, checksIn) => {
    const {host, event} = await hostedGame(town);
    const edit = changes => outcome(host.on(event, 'editEvent', changes));
    await town.moveTo(at(time));
    if (checksIn) {
      await host.checkIn(event);
    }

    expect(await edit({start: at('20:00')})).toBe('409 schedule_frozen');
    expect(await edit({durationMin: 240})).toBe('409 schedule_frozen');
    expect(await edit({category: 'training'})).toBe('409 schedule_frozen');
    expect(await edit({title: 'Futsal', capacity: 9, start: event.start})).toBe(
      'ok',
    );
  });

  test('a move is held to the calendar and the clock, and an ended event cannot change', async () => {
    const {host, venue, event} = await hostedGame(town);
    const edit = changes => outcome(host.on(event, 'editEvent', changes));
    await host.host(venue, {start: at('19:00')});

    expect(await edit({durationMin: 61})).toBe('409 overlap');
    expect(await edit({start: at('11:00')})).toBe('422 start_in_past');
    await town.moveTo(at('19:00'));
    expect(await edit({title: 'Futsal'})).toBe('409 event_ended');
  });

  test('the venue never changes', async () => {
    const {host, venue, event} = await hostedGame(town);
    const other = await town.addVenue();

    expect(
      (await host.on(event, 'editEvent', {venueId: other.id})).venueId,
    ).toBe(venue.id);
  });

  test('six registered, capacity set to 4 → refused, naming six', async () => {
    const {host, event} = await hostedGame(town, {}, await town.crowd(5));

    await expect(
      host.on(event, 'editEvent', {capacity: 4}),
    ).rejects.toMatchObject({
      status: 409,
      fields: {capacity: '6 people are already registered.'},
    });
    expect(await outcome(host.on(event, 'editEvent', {capacity: 6}))).toBe(
      'ok',
    );
  });
}
