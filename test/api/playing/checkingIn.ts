import {outcome} from '../../support/Caller';
import {at, fixNear} from '../../support/chicago';
import {hostedGame} from '../../support/scenes';
import type {Town} from '../../support/Town';

export function checkingIn(town: Town) {
  /** Ana is registered for 18:00–19:00, and the clock shows `time`. */
  async function registeredAt(time) {
    const ana = await town.signUp('Ana');
    const game = await hostedGame(town, {title: 'Futsal'}, [ana]);
    await town.moveTo(at(time));
    return {ana, ...game};
  }

  test.each([
    ['17:44:59', '409 check_in_not_open'],
    ['17:45:00', 'ok'],
    ['18:59:59', 'ok'],
    ['19:00:00', '409 event_ended'],
  ])('at %s for 18:00–19:00 → %s', async (time, ending) => {
    const {ana, event} = await registeredAt(time);
    expect(await outcome(ana.checkIn(event))).toBe(ending);
  });

  test('189 m → accepted; 211 m → "You need to be at the venue"', async () => {
    const {ana, event} = await registeredAt('17:55');

    await expect(ana.checkIn(event, 211)).rejects.toMatchObject({
      status: 422,
      message: 'You need to be at the venue',
    });
    expect(await ana.stateAt(event)).toBe('registered');
    await ana.checkIn(event, 189);
    expect(await ana.stateAt(event)).toBe('checked_in');
  });

  test.each([
    [{accuracy: 200}, 'ok'],
    [{accuracy: 201}, '422 position_vague'],
    [{ageMs: 121_000}, '422 position_stale'],
    [{mocked: true}, '422 position_mocked'],
  ])('a fix with %j → %s', async (quality, ending) => {
    const {ana, venue, event} = await registeredAt('17:55');
    const fix = {...fixNear(venue), ...quality};

    expect(await outcome(ana.on(event, 'checkIn', fix))).toBe(ending);
  });

  test('checking in needs a seat, and checking out a check-in', async () => {
    const {ana, event} = await registeredAt('18:10');
    const ben = await town.signUp('Ben');

    expect(await outcome(ben.checkIn(event))).toBe('409 not_registered');
    expect(await outcome(ana.on(event, 'checkOut'))).toBe('409 not_checked_in');
  });

  test('checking in again keeps the first time', async () => {
    const {ana, event} = await registeredAt('18:05');
    await ana.checkIn(event);
    await town.moveTo(at('18:30'));

    expect((await ana.checkIn(event)).myRegistration.checkInAt).toBe(
      at('18:05'),
    );
  });

  test('in at 17:46 and out at 17:50 for an 18:00 start → registered, no points', async () => {
    const {ana, event} = await registeredAt('17:46');
    await ana.checkIn(event);
    await town.moveTo(at('17:50'));

    expect(await ana.on(event, 'checkOut')).toMatchObject({
      myRegistration: {state: 'registered', checkInAt: null, minutes: null},
      myPoints: [],
    });
    expect(await outcome(ana.checkIn(event))).toBe('ok');
  });

  test('a later check-out pays at once and is final', async () => {
    const {ana, event} = await registeredAt('17:50');
    await ana.checkIn(event);
    await town.moveTo(at('18:25'));

    expect(await ana.on(event, 'checkOut')).toMatchObject({
      myRegistration: {
        state: 'completed',
        checkOutAt: at('18:25'),
        minutes: 25,
      },
      myPoints: [{kind: 'play', amount: 25}],
    });

    await town.moveTo(at('18:40'));
    expect(await outcome(ana.checkIn(event))).toBe('409 already_checked_out');
    await ana.on(event, 'register');
    await ana.on(event, 'checkOut');
    await town.moveTo(at('19:00'));
    expect((await ana.call('getMe')).playPoints).toBe(25);
  });

  test('no minute pays twice at events that overlap', async () => {
    const {ana, event} = await registeredAt('18:00');
    const {event: other} = await hostedGame(town, {start: at('18:30')}, [ana]);
    await ana.checkIn(event);
    await town.moveTo(at('18:40'));

    await expect(ana.checkIn(other)).rejects.toMatchObject({
      status: 409,
      message: 'Check out of Futsal first.',
    });

    await ana.on(event, 'checkOut');
    await ana.checkIn(other);
    await town.moveTo(at('19:30'));
    expect((await ana.call('getMe')).playPoints).toBe(90);
  });

  test('back-to-back events are fine', async () => {
    const {ana, event} = await registeredAt('18:00');
    const {event: next} = await hostedGame(town, {start: at('19:00')}, [ana]);
    await ana.checkIn(event);
    await town.moveTo(at('18:50'));

    await ana.checkIn(next);

    await town.moveTo(at('20:00'));
    expect((await ana.call('getMe')).playPoints).toBe(120);
  });

  test('only the host sees who is on site', async () => {
    const {ana, host, event} = await registeredAt('17:50');

    expect(await ana.checkIn(event)).toMatchObject({
      attendees: [{state: null}, {state: null}],
      organizer: null,
    });
    expect(await host.on(event, 'getEvent')).toMatchObject({
      attendees: [{state: 'registered'}, {state: 'checked_in'}],
      organizer: {checkedInCount: 1, othersCompleted: 0},
    });
  });
}
