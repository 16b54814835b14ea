import {claimableReward, describeReward, rewardFor} from '@turnout/contract';
import {clockAt, verdictOf} from './support/scenes';

const shirt = {title: 'Shirt', description: 'In lime', imageId: 'shirt'};
const badge = {title: 'Badge', description: '', imageId: 'badge'};
const catalog = [
  {level: 5, ...shirt},
  {level: 2, ...badge},
];
const noText = {title: null, description: null, imageId: null};
const unclaimed = {level: 5, claimedAt: null, reference: null, ...noText};
const claimed = {
  level: 5,
  claimedAt: clockAt('12:00'),
  reference: 'A',
  ...badge,
};

test('a level gets its catalog entry, else the last one, else nothing', () => {
  expect([2, 3, 9].map(level => rewardFor(level, catalog))).toEqual([
    {level: 2, ...badge},
    {level: 3, ...shirt},
    {level: 9, ...shirt},
  ]);
  expect(rewardFor(2, [])).toBeNull();
});

test('an unclaimed reward follows the catalog', () => {
  expect(describeReward(unclaimed, catalog)).toEqual({...unclaimed, ...shirt});
  expect(describeReward(unclaimed, [])).toBeNull();
});

test('a claimed reward keeps the text it had', () => {
  expect(describeReward(claimed, catalog)).toEqual(claimed);
  expect(describeReward(claimed, [])).toEqual(claimed);
});

test.each([
  ['a level reached', 'ok', unclaimed, catalog],
  ['a level not reached', 'not_found', undefined, catalog],
  ['from an empty catalog', 'not_found', unclaimed, []],
  ['a second time', 'reward_claimed', claimed, catalog],
])('claiming %s → %s', (_what, expected, record, rewards) => {
  expect(verdictOf(() => claimableReward(record, rewards))).toBe(expected);
});
