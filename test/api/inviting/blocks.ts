import {outcome} from '../../support/Caller';
import {at} from '../../support/chicago';
import {
  calendar,
  hostedGame,
  names,
  openLink,
  pinOf,
  playThrough,
  search,
} from '../../support/scenes';
import type {Town} from '../../support/Town';

export function blocks(town: Town) {
  test('a block hides two people from each other’s search, invitations and hosted events', async () => {
    const [ulla, viggo, friend] = await town.signUpAll(
      'Ulla',
      'Viggo',
      'Friend',
    );
    const {event: neutral} = await hostedGame(town);

    await ulla.on(viggo, 'block');

    for (const [one, other] of [
      [ulla, viggo],
      [viggo, ulla],
    ]) {
      const venue = await town.addVenue();
      const event = await one.host(venue);
      expect(await search(other, one.displayName)).toEqual([]);
      expect(await one.invite(neutral, [other])).toEqual(['unavailable']);
      expect(await friend.invite(event, [other])).toEqual(['unavailable']);
      expect(await outcome(other.on(event, 'register'))).toBe('404 not_found');
      expect((await pinOf(other, venue)).events).toEqual([]);
      expect(await calendar(other, venue)).toMatchObject([{title: 'Booked'}]);
    }
  });

  test('no link admits someone blocked by its sender or by the host', async () => {
    const [ana, ben, sender] = await town.crowd(3);
    const {host, event} = await hostedGame(town);
    const link = await sender.on(event, 'createLink');

    await sender.on(ana, 'block');
    await host.on(ben, 'block');

    expect(await outcome(openLink(ana, link))).toBe('404 link_turned_off');
    expect(await outcome(openLink(ben, link))).toBe('404 link_turned_off');
  });

  test('it ends their pending invitations and seats at what the other will host', async () => {
    const [ana, ben] = await town.signUpAll('Ana', 'Ben');
    const {host, event} = await hostedGame(town, {capacity: 2}, [ana]);
    await ben.on(event, 'joinWaitingList');
    await ana.invite((await hostedGame(town)).event, [host]);

    await host.on(ana, 'block');

    expect(names((await host.on(event, 'getEvent')).attendees)).toEqual([
      'Hana',
      'Ben',
    ]);
    expect(await ana.list('listActivities')).toEqual([]);
    expect(await host.list('listMyInvitations')).toEqual([]);
  });

  test('activities hold nothing that a block keeps one from opening', async () => {
    const [ana, ben] = await town.signUpAll('Ana', 'Ben');
    const {host, event} = await hostedGame(town, {capacity: 2}, [ben]);
    await ana.on(event, 'joinWaitingList');
    await town.moveTo(at('18:05'));

    await host.on(ana, 'block');

    expect(await ana.list('listActivities')).toEqual([]);
  });

  test('a game played together stays on one’s record, without offering the other again', async () => {
    const ana = await town.signUp('Ana');
    const {host, event} = await hostedGame(town, {}, [ana]);
    await playThrough(town, event, [host, ana]);

    await ana.on(host, 'block');

    expect(await ana.stateAt(event)).toBe('completed');
    expect(await host.list('listTeammates')).toEqual([]);
    expect(await host.list('listPastGames')).toEqual([]);
  });

  test('only the blocker knows of a block, and only they can lift it', async () => {
    const ana = await town.signUp('Ana');
    const {host, event} = await hostedGame(town);
    await host.on(ana, 'block');
    await host.on(ana, 'block');

    await ana.on(host, 'unblock');

    expect(names(await host.list('listBlocked'))).toEqual(['Ana']);
    expect(await ana.list('listBlocked')).toEqual([]);
    expect((await host.on(ana, 'getPerson')).blocked).toBe(true);
    expect((await ana.on(host, 'getPerson')).blocked).toBe(false);
    await host.on(ana, 'unblock');
    expect(await outcome(ana.on(event, 'register'))).toBe('ok');
  });

  test('a report on a person or an event reaches the operator', async () => {
    const ana = await town.signUp('Ana');
    const {host, event} = await hostedGame(town);

    await ana.on(host, 'reportPerson', {reason: 'abuse', note: 'Rude'});
    await ana.on(event, 'reportEvent', {reason: 'spam'});

    const filed = where =>
      town.backend.select('reports', {reporterId: ana.id, ...where});
    expect(await filed({userId: host.id})).toMatchObject([
      {reason: 'abuse', note: 'Rude'},
    ]);
    expect(await filed({eventId: event.id})).toMatchObject([
      {reason: 'spam', handled: false},
    ]);
  });

  test('one cannot block or report oneself', async () => {
    const ana = await town.signUp('Ana');

    expect(await outcome(ana.on(ana, 'block'))).toBe('422 not_yourself');
    expect(await outcome(ana.on(ana, 'reportPerson', {reason: 'other'}))).toBe(
      '422 not_yourself',
    );
  });
}
