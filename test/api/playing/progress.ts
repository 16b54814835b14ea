import {outcome} from '../../support/Caller';
import {at} from '../../support/chicago';
import {homeGame, hostedGame, playThrough} from '../../support/scenes';
import type {Town} from '../../support/Town';

const claim = (person, level) => person.call('claimReward', {params: {level}});

export function progress(town: Town) {
  beforeEach(() =>
    town.setRewards([
      {level: 2, title: 'Bottle'},
      {level: 3, title: 'Ticket'},
    ]),
  );

  /** Someone who had `before` points of a kind and has just earned `more`. */
  async function earner(kind, before, more) {
    const ana = await town.signUp('Ana');
    await town.givePoints(ana, kind, before);
    const scene = kind === 'support' ? homeGame : hostedGame;
    const {event} = await scene(town, {durationMin: more}, [ana]);
    await playThrough(town, event, [ana]);
    return ana;
  }

  test('acceptance check 6: 240 points and 20 more → level 2, an unclaimed reward and a notification', async () => {
    const ana = await earner('play', 240, 20);

    expect(await ana.call('getProgress')).toMatchObject({
      playPoints: 260,
      level: 2,
      rewards: [{level: 2, title: 'Bottle', claimedAt: null, reference: null}],
      nextReward: {level: 3, title: 'Ticket'},
    });
    expect(await ana.notifications('level_up')).toMatchObject([
      {level: 2, read: false},
    ]);
  });

  test('acceptance check 7: Support points reach 1,000 → Supersupporter Bronze', async () => {
    const ana = await earner('support', 940, 60);

    expect((await ana.call('getProgress')).trophies).toEqual([
      {kind: 'supporter', tier: 'bronze', earnedAt: at('19:00')},
    ]);
    expect(await ana.notifications('trophy')).toMatchObject([
      {targetId: 'supporter:bronze'},
    ]);
    const ben = await town.signUp('Ben');
    expect((await ben.on(ana, 'getPerson')).trophies).toHaveLength(1);
  });

  test.each([
    [249, 1],
    [250, 2],
  ])('exactly %i points → level %i', async (total, level) => {
    const ana = await earner('play', total - 20, 20);
    expect((await ana.call('getMe')).level).toBe(level);
  });

  test('each level and trophy crossed gets its own notice, celebrated once', async () => {
    const players = await town.crowd(2);
    const {host, event} = await hostedGame(town, {durationMin: 240}, players);
    await town.givePoints(host, 'play', 900);
    await town.givePoints(host, 'influence', 900);
    await town.givePoints(host, 'support', 240);
    await playThrough(town, event, [host, ...players]);

    const [first, ...rest] = await host.list('listCelebrations');
    await host.on(first, 'markCelebrated');

    expect([first, ...rest].map(item => item.targetId)).toEqual([
      '5',
      'player:bronze',
      'influencer:bronze',
    ]);
    expect(await host.list('listCelebrations')).toEqual(rest);
  });

  test('a level beyond the catalog gets its last entry', async () => {
    const ana = await earner('play', 1480, 20);

    expect((await ana.call('getProgress')).rewards).toMatchObject([
      {level: 4, title: 'Ticket'},
      {level: 3, title: 'Ticket'},
      {level: 2, title: 'Bottle'},
    ]);
  });

  test('an empty catalog never blocks points, and the reward comes once there is one', async () => {
    await town.setRewards([]);
    const ana = await earner('play', 240, 20);

    expect(await ana.call('getProgress')).toMatchObject({
      playPoints: 260,
      level: 2,
      rewards: [],
      nextReward: null,
    });
    expect(await outcome(claim(ana, 2))).toBe('404 not_found');
    await town.setRewards([{level: 2, title: 'Scarf'}]);
    expect((await claim(ana, 2)).title).toBe('Scarf');
  });

  test('a reward is claimed once, and keeps the text it had', async () => {
    const ana = await town.signUp('Ana');
    await town.givePoints(ana, 'play', 250);

    const voucher = await claim(ana, 2);
    await town.setRewards([{level: 2, title: 'Scarf'}]);

    expect(voucher).toMatchObject({
      title: 'Bottle',
      claimedAt: at('12:00'),
      reference: expect.stringMatching(/^\w{5}-\w{5}$/),
    });
    expect((await ana.call('getProgress')).rewards).toEqual([voucher]);
    expect(await outcome(claim(ana, 2))).toBe('409 reward_claimed');
    expect(await outcome(claim(ana, 3))).toBe('404 not_found');
  });
}
