import {password} from '../../support/Backend';
import {outcome} from '../../support/Caller';
import {at} from '../../support/chicago';
import {hostedGame, names, openLink, playThrough} from '../../support/scenes';
import type {Town} from '../../support/Town';

const leave = (person, given = password) =>
  person.call('deleteMe', {body: {password: given}});

export function deletion(town: Town) {
  test('it asks for the password, and frees the address', async () => {
    const ana = await town.signUp('Ana');
    const enter = endpoint =>
      town.caller().call(endpoint, {body: {email: ana.email, password}});

    expect(await outcome(leave(ana, 'not it'))).toBe('401 wrong_password');
    await leave(ana);

    expect(await outcome(ana.call('getMe'))).toBe('401 signed_out');
    expect(await outcome(enter('signIn'))).toBe('401 wrong_credentials');
    expect(await outcome(enter('signUp'))).toBe('ok');
  });

  test('hosted future events are cancelled, with a notice that names nobody', async () => {
    const [ana, ben] = await town.signUpAll('Ana', 'Ben');
    const {host, event} = await hostedGame(town, {}, [ana]);
    await host.invite(event, [ben]);

    await leave(host);

    const cancelled = {type: 'event_changed', change: 'cancelled', actor: null};
    expect((await ana.on(event, 'getEvent')).status).toBe('cancelled');
    expect(await ana.notifications()).toMatchObject([cancelled]);
    expect(await ben.notifications()).toMatchObject([
      cancelled,
      {type: 'invite', actor: null},
    ]);
  });

  test('a hosted series is cancelled with one notice a person', async () => {
    const ana = await town.signUp('Ana');
    const {host, event} = await hostedGame(town, {repeatWeeks: 4});
    await host.invite(event, [ana], 'following');

    await leave(host);

    expect(await ana.notifications('event_changed')).toMatchObject([
      {dates: 4},
    ]);
  });

  test('a freed seat goes to the waiting list', async () => {
    const [ana, ben] = await town.signUpAll('Ana', 'Ben');
    const {event} = await hostedGame(town, {capacity: 2}, [ana]);
    await ben.on(event, 'joinWaitingList');

    await leave(ana);

    const {attendees, registeredCount} = await ben.on(event, 'getEvent');
    expect([names(attendees), registeredCount]).toEqual([['Hana', 'Ben'], 2]);
    expect(await ben.notifications()).toMatchObject([{type: 'seat_given'}]);
  });

  test('a past event stays with no host, and other people keep their points', async () => {
    const ana = await town.signUp('Ana');
    const {host, event} = await hostedGame(town, {}, [ana]);
    await playThrough(town, event, [host, ana]);

    await leave(host);

    expect(await ana.on(event, 'getEvent')).toMatchObject({
      status: 'finished',
      hostUser: null,
      registeredCount: 1,
      attendees: [{id: ana.id}],
      myPoints: [{kind: 'play', amount: 60}],
    });
    expect((await ana.call('getMe')).playPoints).toBe(60);
  });

  test('an event under way runs on and pays its players', async () => {
    const ana = await town.signUp('Ana');
    const {host, event} = await hostedGame(town, {start: at('12:00')}, [ana]);
    await host.checkIn(event);

    await leave(host);
    await playThrough(town, event, [ana]);

    expect((await ana.call('getMe')).playPoints).toBe(60);
  });

  test('follows, invitations, links and the person’s card go', async () => {
    const [ana, ben] = await town.signUpAll('Ana', 'Ben');
    const club = await town.addClub();
    const {host, event} = await hostedGame(town);
    await ana.on(club, 'followClub');
    await host.invite(event, [ana]);
    await ana.invite(event, [ben]);
    const link = await ana.on(event, 'createLink');

    await leave(ana);

    expect((await ben.on(club, 'getClub')).followerCount).toBe(0);
    expect((await host.on(event, 'listAnswers')).items).toEqual([]);
    expect(await outcome(openLink(ben, link))).toBe('404 link_unknown');
    expect(await outcome(ben.on(ana, 'getPerson'))).toBe('404 not_found');
  });

  test('titles that name the host are replaced, earlier ones in notices too', async () => {
    const ana = await town.signUp('Ana');
    const {host, venue, event} = await hostedGame(town, {title: 'HÁNA’s game'});
    const renamed = await host.host(venue, {
      title: 'Hanas futsal',
      start: at('20:00'),
    });
    await host.invite(event, [ana]);
    await host.invite(renamed, [ana]);
    await host.on(renamed, 'editEvent', {title: 'Ghana futsal'});

    await leave(host);

    const notices = await ana.notifications();
    expect(new Set(notices.map(notice => notice.event.title))).toEqual(
      new Set(['Former member’s event', 'Ghana futsal']),
    );
    expect((await ana.on(event, 'getEvent')).title).toBe(
      'Former member’s event',
    );
    expect((await ana.on(renamed, 'getEvent')).title).toBe('Ghana futsal');
  });

  test('what the host wrote to people goes too', async () => {
    const ana = await town.signUp('Ana');
    const {host, event} = await hostedGame(
      town,
      {description: 'Ask for Hana'},
      [ana],
    );
    await host.on(event, 'announce', {text: 'Hana here, call 555-0100'});
    await host.on(event, 'cancelEvent', {reason: 'Hana has the flu'});

    await leave(host);

    const seen = [await ana.on(event, 'getEvent'), await ana.notifications()];
    expect(JSON.stringify(seen)).not.toContain('Hana');
    expect(await ana.notifications()).toMatchObject([{change: 'cancelled'}]);
  });
}
