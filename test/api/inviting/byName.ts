import {randomUUID} from 'node:crypto';
import {outcome} from '../../support/Caller';
import {at} from '../../support/chicago';
import {hostedGame} from '../../support/scenes';
import type {Town} from '../../support/Town';

export function byName(town: Town) {
  test('anyone may invite to a public event until it ends', async () => {
    const [sender, ana, ben] = await town.signUpAll('Sam', 'Ana', 'Ben');
    const {event} = await hostedGame(town);
    await town.moveTo(at('18:59'));

    expect(await sender.invite(event, [ana])).toEqual(['invited']);

    expect(await ana.notifications()).toMatchObject([
      {type: 'invite', targetId: event.id, actor: {displayName: 'Sam'}},
    ]);
    expect(await ana.list('listMyInvitations')).toMatchObject([
      {state: 'pending', from: {id: sender.id}, event: {id: event.id}},
    ]);
    await town.moveTo(at('19:00'));
    expect(await outcome(sender.invite(event, [ben]))).toBe('409 event_ended');
    expect(await ana.list('listMyInvitations')).toEqual([]);
  });

  test('inviting oneself or someone registered → skipped, with the reason', async () => {
    const [ana, ben] = await town.signUpAll('Ana', 'Ben');
    const {host, event} = await hostedGame(town, {}, [ana]);

    const results = await host.invite(event, [
      host,
      ana,
      {id: randomUUID()},
      ben,
    ]);

    expect(results).toEqual([
      'self',
      'already_registered',
      'unavailable',
      'invited',
    ]);
    expect(await ana.notifications()).toEqual([]);
  });

  test('there is one invitation per person and event, whoever sends it', async () => {
    const [ana, ben] = await town.signUpAll('Ana', 'Ben');
    const {host, event} = await hostedGame(town);

    expect(await host.invite(event, [ana, {id: ana.id.toUpperCase()}])).toEqual(
      ['invited'],
    );
    expect(await ben.invite(event, [ana])).toEqual(['already_invited']);
    expect(await ana.notifications()).toHaveLength(1);
  });

  test('"this and following" sends one notice and is one card, answered by date', async () => {
    const ana = await town.signUp('Ana');
    const {host, event} = await hostedGame(town, {repeatWeeks: 3});

    await host.invite(event, [ana], 'following');

    expect(await ana.notifications()).toMatchObject([
      {type: 'invite', dates: 3},
    ]);
    const [first, second, third] = await ana.list('listMyInvitations');
    expect([second.batchId, third.batchId]).toEqual([
      first.batchId,
      first.batchId,
    ]);
    await ana.on(first, 'declineInvitation');
    await ana.on(second, 'acceptInvitation');
    expect(await ana.list('listMyInvitations')).toEqual([third]);
    expect(await ana.list('listActivities')).toMatchObject([
      {event: {id: second.eventId}},
    ]);
  });

  test('50 people at once and 200 a day, where a series counts once', async () => {
    const [extra, ...fifty] = await town.crowd(51);
    const draft = {start: at('18:00', '2027-03-05'), repeatWeeks: 2};
    const games = await Promise.all(
      [1, 2, 3, 4].map(() => hostedGame(town, draft)),
    );
    const {host: sender, event} = games[0];

    expect(await outcome(sender.invite(event, [...fifty, extra]))).toBe(
      '422 invalid_input',
    );
    for (const game of games) {
      await sender.invite(game.event, fifty, 'following');
    }
    await sender.on(await fifty[0].invitationTo(event), 'takeBackInvitation');

    expect(await outcome(sender.invite(event, [extra]))).toBe(
      '429 too_many_invitations',
    );
    await town.moveTo(at('12:00', '2027-03-02'));
    expect(await sender.invite(event, [extra])).toEqual(['invited']);
  });
}
