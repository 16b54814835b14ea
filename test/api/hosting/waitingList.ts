import {outcome} from '../../support/Caller';
import {at} from '../../support/chicago';
import {hostedGame, inTurn, remove} from '../../support/scenes';
import type {Town} from '../../support/Town';

export function waitingList(town: Town) {
  /** The host and a guest fill it; Ana and then Ben wait. */
  async function fullGame() {
    const [guest, ana, ben] = await town.signUpAll('Guest', 'Ana', 'Ben');
    const {host, event} = await hostedGame(town, {capacity: 2}, [guest]);
    await inTurn([ana, ben], event, 'joinWaitingList');
    const placeOf = async person =>
      (await person.on(event, 'getEvent')).myRegistration.waitingPlace;
    return {host, event, guest, ana, ben, placeOf};
  }

  test('it shows one’s place, which joining twice keeps and leaving gives up', async () => {
    const {event, ana, ben, placeOf} = await fullGame();

    await ana.on(event, 'joinWaitingList');
    expect([await placeOf(ana), await placeOf(ben)]).toEqual([1, 2]);

    await ana.on(event, 'leaveWaitingList');
    await ana.on(event, 'joinWaitingList');
    expect([await placeOf(ana), await placeOf(ben)]).toEqual([2, 1]);
  });

  test('it is for people with no seat, at a full event that has not started', async () => {
    const {event, guest} = await fullGame();
    const {host: latecomer, event: roomy} = await hostedGame(town);
    const join = (person, game) => outcome(person.on(game, 'joinWaitingList'));

    expect(await join(guest, roomy)).toBe('409 event_not_full');
    expect(await join(guest, event)).toBe('409 already_registered');
    await town.moveTo(at('18:00'));
    expect(await join(latecomer, event)).toBe('409 event_started');
  });

  test('a freed seat goes to the first in line, with a notice', async () => {
    const {event, guest, ana, ben, placeOf} = await fullGame();

    await guest.on(event, 'unregister');

    expect(await ana.stateAt(event)).toBe('registered');
    expect(await ana.notifications()).toMatchObject([
      {type: 'seat_given', targetId: event.id},
    ]);
    expect(await placeOf(ben)).toBe(1);
    expect(await outcome(guest.on(event, 'register'))).toBe('409 event_full');
  });

  test('full at 4, one waiting, raised to 8 → five registered, one notice', async () => {
    const [waiting, ...guests] = await town.crowd(4);
    const {host, event} = await hostedGame(town, {capacity: 4}, guests);
    await waiting.on(event, 'joinWaitingList');

    const raised = await host.on(event, 'editEvent', {capacity: 8});

    expect(raised).toMatchObject({registeredCount: 5, waitingCount: 0});
    expect(
      await town.backend.select('notifications', {targetId: event.id}),
    ).toMatchObject([{userId: waiting.id, notice: {type: 'seat_given'}}]);
  });

  test('lifting the limit seats everyone', async () => {
    const {host, event} = await fullGame();
    expect(
      (await host.on(event, 'editEvent', {capacity: null})).registeredCount,
    ).toBe(4);
  });

  test('after the start a freed seat is handed to nobody, and anyone may take it', async () => {
    const {host, event, guest, ana, ben} = await fullGame();
    await town.moveTo(at('18:00'));

    await remove(host, event, guest);

    expect(await ana.stateAt(event)).toBe('waiting');
    expect(await outcome(ben.on(event, 'register'))).toBe('ok');
    await town.moveTo(at('19:00'));
    expect(await ana.stateAt(event)).toBe('withdrawn');
  });

  test('only the host sees who is waiting', async () => {
    const {host, event, ana, ben} = await fullGame();
    const input = {params: {id: event.id}, query: {list: 'waiting'}};

    expect(await host.list('listAttendees', input)).toMatchObject([
      {id: ana.id},
      {id: ben.id},
    ]);
    expect(await outcome(ana.list('listAttendees', input))).toBe(
      '403 not_organizer',
    );
  });
}
