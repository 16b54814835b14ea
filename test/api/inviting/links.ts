import {password} from '../../support/Backend';
import {outcome} from '../../support/Caller';
import {at} from '../../support/chicago';
import {hostedGame, openLink} from '../../support/scenes';
import type {Town} from '../../support/Town';

export function links(town: Town) {
  const preview = ({code}) =>
    town.caller().call('previewLink', {params: {code}});

  async function sharedGame(draft = {}) {
    const {host, event} = await hostedGame(town, draft);
    const link = await host.on(event, 'createLink');
    return {host, event, link, ana: await town.signUp('Ana')};
  }

  test('a link belongs to a sender and an event', async () => {
    const {host, event, link, ana} = await sharedGame();

    expect(link.url).toBe(`https://turnout.example/i/${link.code}`);
    expect(await host.on(event, 'createLink')).toEqual(link);
    expect(await ana.on(event, 'getLink')).toEqual({
      link: null,
      turnedOff: false,
    });
    expect(await ana.on(event, 'createLink')).not.toEqual(link);
    await ana.on(event, 'turnOffLink');
    expect(await host.on(event, 'getLink')).toEqual({link, turnedOff: false});
  });

  test('with no account it shows title, venue, time, spots and sender, never the attendees', async () => {
    const {event, link, ana} = await sharedGame({capacity: 8});
    await ana.on(event, 'register');

    const shown = await preview(link);

    expect(shown).toMatchObject({
      from: {displayName: 'Hana', avatarId: 0},
      event: {
        title: event.title,
        start: at('18:00'),
        capacity: 8,
        registeredCount: 2,
      },
      venue: {name: 'Wicker Park Court', timeZone: 'America/Chicago'},
    });
    expect(JSON.stringify(shown)).not.toContain('Ana');
  });

  test('signed out, open a link, sign up, finish the profile → the event, with Accept', async () => {
    const {host, event, link} = await sharedGame({inviteOnly: true});
    await preview(link);
    const body = {email: 'stranger@example.org', password};
    const stranger = town.caller(
      (await town.caller().call('signUp', {body})).token,
    );
    await stranger.call('updateMe', {body: {displayName: 'Noor'}});

    const invitation = await openLink(stranger, link);

    expect(await stranger.on(event, 'getEvent')).toMatchObject({
      myInvitation: {id: invitation.id, state: 'pending'},
      myRegistration: null,
    });
    await stranger.on(invitation, 'acceptInvitation');
    expect((await host.on(event, 'listAnswers')).items).toMatchObject([
      {to: {displayName: 'Noor'}, answer: 'going'},
    ]);
  });

  test('a code can be typed in any case, with or without its dash, or pasted as its link', async () => {
    const {link, ana} = await sharedGame();
    const invitation = await openLink(ana, link);

    for (const code of [
      link.code.toLowerCase(),
      link.code.replace('-', ''),
      ` ${link.code.replace('-', ' ')} `,
      link.url,
    ]) {
      expect(await openLink(ana, {code})).toEqual(invitation);
    }
  });

  test('it leads its sender, or someone registered, to the event with no invitation', async () => {
    const {host, event, link, ana} = await sharedGame();
    await ana.on(event, 'register');

    expect(await openLink(host, link)).toEqual({eventId: event.id});
    expect(await openLink(ana, link)).toEqual({eventId: event.id});
  });

  test('a turned-off link says only that', async () => {
    const {host, event, link, ana} = await sharedGame();

    await host.on(event, 'turnOffLink');

    expect(await host.on(event, 'getLink')).toEqual({
      link: null,
      turnedOff: true,
    });
    expect(await outcome(preview(link))).toBe('404 link_turned_off');
    expect(await outcome(openLink(ana, link))).toBe('404 link_turned_off');
  });

  test('a replaced link stops working, and the new one works', async () => {
    const {host, event, link, ana} = await sharedGame();

    const fresh = await host.on(event, 'createLink', {replace: true});

    expect(await outcome(openLink(ana, link))).toBe('404 link_turned_off');
    expect(await outcome(openLink(ana, fresh))).toBe('ok');
  });

  test('it dies with the event, and still says how', async () => {
    const cancelled = await sharedGame();
    const ended = await sharedGame();
    await cancelled.host.on(cancelled.event, 'cancelEvent');
    await town.moveTo(at('19:00'));

    expect(await outcome(openLink(ended.ana, cancelled.link))).toBe(
      '409 event_cancelled',
    );
    expect(await outcome(openLink(ended.ana, ended.link))).toBe(
      '409 event_ended',
    );
    expect((await preview(cancelled.link)).event.status).toBe('cancelled');
    expect((await preview(ended.link)).event.status).toBe('finished');
  });

  test('wrong codes are rate-limited, and right ones are not', async () => {
    const {host, link, ana} = await sharedGame();

    for (let guess = 0; guess < 20; guess += 1) {
      await openLink(ana, link);
      expect(await outcome(openLink(ana, {code: `WRONG${guess}`}))).toBe(
        '404 link_unknown',
      );
    }

    expect(await outcome(openLink(ana, link))).toBe('429 too_many_requests');
    expect(await outcome(openLink(host, link))).toBe('ok');
  });
}
