import {outcome} from '../../support/Caller';
import {at} from '../../support/chicago';
import {hostedGame} from '../../support/scenes';
import type {Town} from '../../support/Town';

export function notifications(town: Town) {
  test('registrants get one reminder, as check-in opens', async () => {
    const [ana, waiting] = await town.crowd(2);
    const {event} = await hostedGame(town, {capacity: 2}, [ana]);
    await waiting.on(event, 'joinWaitingList');

    const counts = [];
    for (const time of ['17:44:59', '17:45', '17:50']) {
      await town.moveTo(at(time));
      counts.push((await ana.notifications('reminder')).length);
    }

    expect(counts).toEqual([0, 1, 1]);
    expect(await waiting.notifications()).toEqual([]);
  });

  test('an event moved after its reminder is reminded of at its new time', async () => {
    const {host, event} = await hostedGame(town);
    await town.moveTo(at('17:45'));
    await host.on(event, 'editEvent', {start: at('20:00')});

    await town.moveTo(at('19:45'));

    expect(await host.notifications('reminder')).toMatchObject([
      {event: {start: at('20:00')}},
      {event: {start: at('18:00')}},
    ]);
  });

  test('an event is cancelled → no reminder, and the next sync shows the device why', async () => {
    const ana = await town.signUp('Ana');
    const {host, event} = await hostedGame(town, {}, [ana]);
    await host.on(event, 'cancelEvent');

    await town.moveTo(at('17:45'));

    expect(await ana.notifications('reminder')).toEqual([]);
    expect(await ana.list('listActivities')).toMatchObject([
      {event: {status: 'cancelled'}},
    ]);
  });

  test('a notification whose target is gone → says so, and can still be shown', async () => {
    const ana = await town.signUp('Ana');
    const {host, event} = await hostedGame(town, {inviteOnly: true});
    await host.invite(event, [ana]);
    await host.on(await ana.invitationTo(event), 'takeBackInvitation');

    const [item] = await ana.notifications();

    expect(item).toMatchObject({
      actor: {displayName: 'Hana'},
      event: {
        title: event.title,
        venueName: 'Wicker Park Court',
        timeZone: 'America/Chicago',
      },
    });
    await expect(ana.on({id: item.targetId}, 'getEvent')).rejects.toMatchObject(
      {
        status: 404,
        message: 'This is no longer available.',
      },
    );
  });

  async function readerOf(...texts) {
    const ana = await town.signUp('Ana');
    const {host, event} = await hostedGame(town, {}, [ana]);
    const announce = text => host.on(event, 'announce', {text});
    for (const text of texts) {
      await announce(text);
    }
    return {ana, host, announce};
  }

  test('pages run newest first, and a new item disturbs none', async () => {
    const {ana, announce} = await readerOf('one', 'two', 'three');
    const page = cursor =>
      ana.call('listNotifications', {query: {limit: 2, cursor}});

    const first = await page(undefined);
    await announce('four');

    expect(first.items).toMatchObject([{text: 'three'}, {text: 'two'}]);
    expect(await page(first.nextCursor)).toMatchObject({
      items: [{text: 'one'}],
      nextCursor: null,
      unreadCount: 4,
    });
  });

  test('one or all can be marked read, by their reader alone', async () => {
    const {ana, host} = await readerOf('one', 'two', 'three');
    const unread = async () =>
      (await ana.call('listNotifications')).unreadCount;
    const [newest] = await ana.notifications();

    expect(await outcome(host.on(newest, 'markRead'))).toBe('404 not_found');
    await host.call('markAllRead');
    await ana.on(newest, 'markRead');
    expect(await unread()).toBe(2);
    await ana.call('markAllRead');
    expect(await unread()).toBe(0);
  });

  test.each([
    ['a confirmed address', true, true, [1, 2, 3, 3, 4]],
    ['an unconfirmed address', false, true, [0, 0, 0, 0, 0]],
    ['someone who turned it off', true, false, [0, 0, 0, 0, 0]],
  ])('event mail to %s', async (_, emailConfirmed, eventMail, expected) => {
    const ana = await town.signUp('Ana', {emailConfirmed});
    const ben = await town.signUp('Ben');
    const {host, event} = await hostedGame(town, {capacity: 2}, [ben]);
    await ana.call('updateMe', {body: {eventMail}});
    await ana.on(event, 'joinWaitingList');

    const mailCounts = [];
    for (const act of [
      () => host.invite(event, [ana]),
      () => host.on(event, 'editEvent', {start: at('19:00')}),
      () => ben.on(event, 'unregister'),
      () => host.on(event, 'announce', {text: 'This one is not mailed'}),
      () => host.on(event, 'cancelEvent'),
    ]) {
      await act();
      mailCounts.push((await town.backend.mailTo(ana.email)).length);
    }

    expect(mailCounts).toEqual(expected);
  });
}
