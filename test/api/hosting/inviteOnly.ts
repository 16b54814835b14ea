import {outcome} from '../../support/Caller';
import {at} from '../../support/chicago';
import {
  answer,
  calendar,
  hostedGame,
  openLink,
  pinOf,
} from '../../support/scenes';
import type {Town} from '../../support/Town';

const sees = async (person, event) =>
  (await outcome(person.on(event, 'getEvent'))) === 'ok';

export function inviteOnly(town: Town) {
  test('an outsider gets "Booked" on the calendar and in a clash, and no pin', async () => {
    const ana = await town.signUp('Ana');
    const {venue, event} = await hostedGame(town, {inviteOnly: true});

    expect(await calendar(ana, venue)).toEqual([
      {booked: true, title: 'Booked', start: at('18:00'), durationMin: 60},
    ]);
    await expect(ana.host(venue)).rejects.toMatchObject({
      details: {title: 'Booked'},
    });
    expect((await pinOf(ana, venue)).events).toEqual([]);
    expect(await outcome(ana.on(event, 'register'))).toBe('404 not_found');
  });

  test('an invitee sees it and can join, but only the host invites', async () => {
    const [ana, ben] = await town.signUpAll('Ana', 'Ben');
    const {host, venue, event} = await hostedGame(town, {inviteOnly: true});
    await host.invite(event, [ana]);

    expect((await pinOf(ana, venue)).events).toMatchObject([{id: event.id}]);
    await answer(ana, event, 'accept');

    expect(await ana.stateAt(event)).toBe('registered');
    expect(await outcome(ana.invite(event, [ben]))).toBe('403 not_organizer');
    expect(await outcome(ana.on(event, 'createLink'))).toBe(
      '403 not_organizer',
    );
  });

  test('an invitation taken back shuts out even someone who once queued', async () => {
    const [ana, ben] = await town.signUpAll('Ana', 'Ben');
    const {host, event} = await hostedGame(town, {
      inviteOnly: true,
      capacity: 2,
    });
    await host.invite(event, [ana, ben]);
    await ana.on(event, 'register');
    await ben.on(event, 'joinWaitingList');
    await ben.on(event, 'leaveWaitingList');

    await host.on(await ben.invitationTo(event), 'takeBackInvitation');

    expect(await sees(ben, event)).toBe(false);
  });

  test('an event turned invite-only keeps those going and the host’s invitees, and nobody else', async () => {
    const people = await town.crowd(4);
    const [going, hostsInvitee, guestsInvitee, left] = people;
    const {host, event} = await hostedGame(town, {}, [going, left]);
    await left.on(event, 'unregister');
    await host.invite(event, [hostsInvitee]);
    await going.invite(event, [guestsInvitee]);
    const guestsLink = await going.on(event, 'createLink');

    await host.on(event, 'editEvent', {inviteOnly: true});

    expect(
      await Promise.all(people.map(person => sees(person, event))),
    ).toEqual([true, true, false, false]);
    expect(await outcome(openLink(left, guestsLink))).toBe(
      '404 link_turned_off',
    );
    await going.on(event, 'unregister');
    expect(await outcome(going.on(event, 'register'))).toBe('ok');
  });

  test('an open date of a series neither counts nor lets anyone into a closed one', async () => {
    const [ana, ben] = await town.signUpAll('Ana', 'Ben');
    const {host, venue, event} = await hostedGame(town, {repeatWeeks: 3});
    const [, closed] = await calendar(host, venue);
    await host.on(closed, 'editEvent', {inviteOnly: true});

    await ana.invite(event, [ben], 'following');

    expect(await sees(ben, closed)).toBe(false);
    expect(await ben.notifications()).toMatchObject([{dates: 2}]);
    expect((await ana.on(event, 'getEvent')).laterDates).toBe(1);
    expect((await host.on(event, 'getEvent')).laterDates).toBe(2);
  });
}
