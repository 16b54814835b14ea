import {at} from '../../support/chicago';
import {homeGame, hostedGame, playThrough} from '../../support/scenes';
import type {Town} from '../../support/Town';

const influenceOf = async host => (await host.call('getMe')).influencePoints;

export function points(town: Town) {
  test.each([
    ['17:45:00', 60],
    ['18:10:00', 50],
    ['18:10:20', 49],
    ['18:59:30', 0],
  ])('in at %s for 18:00–19:00 → %i', async (time, minutes) => {
    const ana = await town.signUp('Ana');
    const {event} = await hostedGame(town, {}, [ana]);
    await town.moveTo(at(time));
    await ana.checkIn(event);

    await town.moveTo(at('19:00'));

    const {myRegistration} = await ana.on(event, 'getEvent');
    expect(myRegistration).toMatchObject({state: 'completed', minutes});
    expect((await ana.call('getMe')).playPoints).toBe(minutes);
  });

  test.each([
    ['play', 'play'],
    ['training', 'play'],
    ['home_game', 'support'],
    ['volunteer', 'support'],
  ])('%s earns %s points', async (category, kind) => {
    const ana = await town.signUp('Ana');
    const {event} = await homeGame(town, {category}, [ana]);

    await playThrough(town, event, [ana]);

    expect(await ana.list('listPointEntries')).toMatchObject([
      {kind, amount: 60, event: {id: event.id}},
    ]);
    expect((await ana.call('getProgress'))[`${kind}Points`]).toBe(60);
  });

  test('server down across the end → paid once on return', async () => {
    const {host, event} = await hostedGame(town, {start: at('12:00')});
    await host.checkIn(event);

    await town.moveTo(at('09:00', '2027-03-03'));
    await town.backend.runDueWork();

    expect(await host.on(event, 'checkOut')).toMatchObject({
      status: 'finished',
      myRegistration: {checkOutAt: at('13:00'), minutes: 60},
    });
    expect((await host.call('getMe')).playPoints).toBe(60);
  });

  test('acceptance check 5: 90 minutes with 3 other completed participants → 90 Influence points, exactly once', async () => {
    const players = await town.crowd(3);
    const {host, event} = await hostedGame(town, {durationMin: 90}, players);

    await playThrough(town, event, players);
    await town.moveTo(at('20:00'));

    expect(await influenceOf(host)).toBe(90);
    expect(await host.list('listPointEntries')).toMatchObject([
      {kind: 'influence', amount: 90},
    ]);
  });

  test('Influence is paid when the second other person completes', async () => {
    const players = await town.crowd(3);
    const {host, event} = await hostedGame(town, {start: at('12:00')}, players);
    const everyone = [host, ...players];
    await Promise.all(everyone.map(person => person.checkIn(event)));
    await town.moveTo(at('12:30'));

    const afterEach = [];
    for (const person of everyone) {
      await person.on(event, 'checkOut');
      afterEach.push(await influenceOf(host));
    }

    expect(afterEach).toEqual([0, 0, 60, 60]);
    expect((await host.on(event, 'getEvent')).myPoints).toEqual([
      {kind: 'play', amount: 30},
      {kind: 'influence', amount: 60},
    ]);
  });

  test('someone who never checks in is a no-show, and counts for nothing', async () => {
    const [ana, ben] = await town.signUpAll('Ana', 'Ben');
    const {host, event} = await hostedGame(town, {}, [ana, ben]);

    await playThrough(town, event, [host, ana]);

    expect(await ben.on(event, 'getEvent')).toMatchObject({
      myRegistration: {state: 'no_show'},
      myPoints: [],
      registeredCount: 2,
    });
    expect(await influenceOf(host)).toBe(0);
  });

  test('a club event pays no Influence', async () => {
    const fans = await town.crowd(2);
    const {manager, event} = await homeGame(town, {}, fans);

    await playThrough(town, event, fans);

    expect(await influenceOf(manager)).toBe(0);
  });

  test('active minutes are summed by week', async () => {
    const {host, event} = await hostedGame(town);
    await town.givePoints(host, 'support', 100);
    await playThrough(town, event, [host]);

    const query = {timeZone: 'America/Chicago'};
    const weeks = await host.list('listActiveWeeks', {query});

    expect(weeks.map(week => week.minutes)).toEqual([
      0, 0, 0, 0, 0, 0, 100, 60,
    ]);
    expect(weeks.at(-1).monday).toBe('2027-03-01');
  });
}
