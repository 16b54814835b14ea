import {
  advance,
  awardsFor,
  levelAt,
  levelProgress,
  milestoneNotices,
  nextTier,
  pointKinds,
} from '@turnout/contract';
import fc from 'fast-check';
import {anEvent} from './support/scenes';

const zero = {playPoints: 0, influencePoints: 0, supportPoints: 0};

describe('awards', () => {
  const ana = {userId: 'ana', minutes: 50};

  test.each([
    ['play', 'play'],
    ['training', 'play'],
    ['home_game', 'support'],
    ['volunteer', 'support'],
  ])('%s pays a %s point a minute', (category, kind) => {
    expect(awardsFor(anEvent({category}), [ana], 1)).toEqual([
      {userId: 'ana', kind, amount: 50},
    ]);
  });

  test('no minutes make no entry', () => {
    const idle = [0, null].map(minutes => ({...ana, minutes}));
    expect(awardsFor(anEvent(), idle, 1)).toEqual([]);
  });

  test('the host earns the duration from the second other person on', () => {
    const influence = {userId: 'host', kind: 'influence', amount: 90};
    const event = anEvent({durationMin: 90});
    expect([1, 2, 3].map(others => awardsFor(event, [], others))).toEqual([
      [],
      [influence],
      [influence],
    ]);
  });

  test('a club event pays no Influence', () => {
    expect(awardsFor(anEvent({hostUserId: null}), [], 30)).toEqual([]);
  });
});

describe('levels', () => {
  test('exactly 250 points → level 2', () => {
    expect([0, 249, 250, 749, 750].map(levelAt)).toEqual([1, 1, 2, 2, 3]);
  });

  test('each takes 250 points more than the last, as far as totals can go', () => {
    const misplaced = [];
    for (let level = 2, total = 250; total < 2 ** 33; total += 250 * level++) {
      if (levelAt(total) !== level || levelAt(total - 1) !== level - 1) {
        misplaced.push(level);
      }
    }
    expect(misplaced).toEqual([]);
  });

  test.each([
    [0, {level: 1, pointsToNext: 250, fraction: 0}],
    [250, {level: 2, pointsToNext: 500, fraction: 0}],
    [625, {level: 2, pointsToNext: 125, fraction: 0.75}],
  ])('%i points show as %j', (total, progress) => {
    expect(levelProgress(total)).toEqual(progress);
  });
});

describe('advancing', () => {
  test('240 points and 20 more → level 2, with a notice', () => {
    const gains = advance({...zero, playPoints: 240}, [
      {kind: 'support', amount: 20},
    ]);
    expect(milestoneNotices(gains)).toEqual([
      {targetId: '2', notice: {type: 'level_up', level: 2}},
    ]);
  });

  test('1,000 Support points → Supersupporter Bronze', () => {
    const gains = advance({...zero, supportPoints: 999}, [
      {kind: 'support', amount: 1},
    ]);
    expect(gains.newTrophies).toEqual([{kind: 'supporter', tier: 'bronze'}]);
  });

  function earnPointByPoint(earnings) {
    const tiers = {1000: 'bronze', 5000: 'silver', 20_000: 'gold'};
    const names = {
      play: 'player',
      influence: 'influencer',
      support: 'supporter',
    };
    const score = {...zero, level: 1};
    const milestones = [];
    let toNext = 250;
    for (const {kind, amount} of earnings) {
      const field = `${kind}Points`;
      for (let point = 0; point < amount; point += 1) {
        const tier = tiers[++score[field]];
        if (tier) {
          milestones.push(`${names[kind]}:${tier}`);
        }
        if (--toNext === 0) {
          milestones.push(String(++score.level));
          toNext = 250 * score.level;
        }
      }
    }
    return {score, milestones: milestones.sort()};
  }

  test('however points are batched, each level and trophy is announced once', () => {
    const earnings = fc.record({
      kind: fc.constantFrom(...pointKinds),
      amount: fc.oneof(fc.nat(240), fc.constantFrom(250, 1000, 5000, 14_000)),
    });
    const payments = fc.array(fc.array(earnings, {maxLength: 3}));
    fc.assert(
      fc.property(payments, batches => {
        let score = {...zero, level: 1};
        const milestones = batches.flatMap(batch => {
          const gains = advance(score, batch);
          score = gains.score;
          return milestoneNotices(gains).map(({targetId}) => targetId);
        });
        expect({score, milestones: milestones.sort()}).toEqual(
          earnPointByPoint(batches.flat()),
        );
      }),
    );
  });
});

test.each([
  [999, 'bronze'],
  [1000, 'silver'],
  [19_999, 'gold'],
  [20_000, undefined],
])('after %i points comes %s', (points, tier) => {
  expect(nextTier(points)).toBe(tier);
});
