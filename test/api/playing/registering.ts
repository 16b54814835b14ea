import {outcome} from '../../support/Caller';
import {at} from '../../support/chicago';
import {hostedGame, names, playThrough} from '../../support/scenes';
import type {Town} from '../../support/Town';

export function registering(town: Town) {
  test('register twice → one seat', async () => {
    const ana = await town.signUp('Ana');
    const {event} = await hostedGame(town, {capacity: 2}, [ana]);

    const {registeredCount, attendees} = await ana.on(event, 'register');

    expect([registeredCount, names(attendees)]).toEqual([2, ['Hana', 'Ana']]);
  });

  test('a full event says "Event full" and adds nobody', async () => {
    const [ana, ben] = await town.signUpAll('Ana', 'Ben');
    const {event} = await hostedGame(town, {capacity: 2}, [ana]);

    await expect(ben.on(event, 'register')).rejects.toMatchObject({
      status: 409,
      message: 'Event full',
    });
    expect(await ben.on(event, 'getEvent')).toMatchObject({
      registeredCount: 2,
      myRegistration: null,
    });
  });

  test('checked-in and completed people hold their seats', async () => {
    const [ana, ben] = await town.signUpAll('Ana', 'Ben');
    const {host, event} = await hostedGame(town, {capacity: 2}, [ana]);
    await town.moveTo(at('18:10'));
    await host.checkIn(event);
    await ana.checkIn(event);
    await ana.on(event, 'checkOut');

    expect(await outcome(ben.on(event, 'register'))).toBe('409 event_full');
  });

  test.each([
    ['18:59:59', 'ok'],
    ['19:00:00', '409 event_ended'],
  ])(
    'by the clock, whatever the stored status: registering at %s for 18:00–19:00 → %s',
    async (time, ending) => {
      const ana = await town.signUp('Ana');
      const {event} = await hostedGame(town);
      town.backend.clock.set(at(time), true);

      expect(await outcome(ana.on(event, 'register'))).toBe(ending);
    },
  );

  test.each([
    ['17:59:59', 'ok', 'withdrawn'],
    ['18:00:00', '409 event_started', 'registered'],
  ])(
    'unregistering at %s for an 18:00 start → %s',
    async (time, ending, state) => {
      const ana = await town.signUp('Ana');
      const {event} = await hostedGame(town, {}, [ana]);
      await town.moveTo(at(time));

      expect(await outcome(ana.on(event, 'unregister'))).toBe(ending);
      expect(await ana.stateAt(event)).toBe(state);
    },
  );

  test('one can register again after withdrawing', async () => {
    const [ana, ben] = await town.signUpAll('Ana', 'Ben');
    const {event} = await hostedGame(town, {}, [ana, ben]);
    await ana.on(event, 'unregister');
    expect((await ana.on(event, 'unregister')).registeredCount).toBe(2);

    const {attendees} = await ana.on(event, 'register');

    expect(names(attendees)).toEqual(['Hana', 'Ben', 'Ana']);
  });

  test('a clash with one’s other events warns and does not block', async () => {
    const ana = await town.signUp('Ana');
    const {event: own} = await hostedGame(town, {title: 'Futsal'}, [ana]);
    const {event: clashing} = await hostedGame(town, {start: at('18:30')});
    const {event: next} = await hostedGame(town, {start: at('19:00')});

    expect((await ana.on(next, 'getEvent')).myClash).toBeNull();
    expect(await ana.on(clashing, 'register')).toMatchObject({
      myClash: {id: own.id, title: 'Futsal'},
      myRegistration: {state: 'registered'},
    });
  });

  test('attendees come page by page, in order of joining', async () => {
    const {host, event} = await hostedGame(town, {}, await town.crowd(2));
    const page = cursor =>
      host.call('listAttendees', {
        params: {id: event.id},
        query: {limit: 2, cursor},
      });

    const first = await page(undefined);
    const second = await page(first.nextCursor);

    expect(names(first.items)).toEqual(['Hana', 'Player 1']);
    expect([names(second.items), second.nextCursor]).toEqual([
      ['Player 2'],
      null,
    ]);
    expect(await outcome(page('nonsense'))).toBe('422 cursor_invalid');
  });

  test('activities list what is to come, what one hosts, and the past with its points', async () => {
    const ana = await town.signUp('Ana');
    const join = async (title, time) =>
      (await hostedGame(town, {title, start: at(time)}, [ana])).event;
    await join('Missed', '13:00');
    const played = await join('Played', '14:00');
    await join('Joined', '20:00');
    await ana.on(await join('Left', '21:00'), 'unregister');
    await ana.host(await town.addVenue(), {title: 'Hosted', hostPlays: false});
    await playThrough(town, played, [ana]);

    expect(await ana.list('listActivities')).toMatchObject([
      {event: {title: 'Hosted'}, hosting: true, registration: null},
      {event: {title: 'Joined'}, hosting: false},
    ]);
    expect(
      await ana.list('listActivities', {query: {when: 'past'}}),
    ).toMatchObject([
      {event: {title: 'Played'}, points: [{kind: 'play', amount: 60}]},
      {event: {title: 'Missed'}, points: [], registration: {state: 'no_show'}},
    ]);
  });
}
