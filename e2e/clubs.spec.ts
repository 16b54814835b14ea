import {at, fixNear, wickerPark} from '../test/support/chicago';
import {homeGame} from '../test/support/scenes';
import {pickStart, titleField} from './hosting/steps';
import {button, heading, tab} from './support/controls';
import {expect, test} from './support/test';

test('acceptance check 10: a published home game reaches a follower as a push and as an item', async ({
  town,
  openAs,
}) => {
  const club = await town.addClub();
  const maya = await town.signUp('Maya');
  const follower = await openAs(maya, '/clubs');
  await button(follower, 'Follow Lakeside FC').click();
  await expect(follower.getByText('1 follower')).toBeVisible();

  const manager = await openAs(
    await town.addManager(club),
    `/clubs/${club.id}`,
  );
  await button(manager, 'New club event').click();
  await titleField(manager).fill('Spring derby');
  await manager.getByRole('radio', {name: 'Home game'}).click();
  await pickStart(manager, '19:00');
  await button(manager, /^(Create|Publish)/).click();
  await expect(heading(manager, 'Spring derby')).toBeVisible();
  await town.backend.runDueWork();

  const sentence = /Lakeside FC published Spring derby/;
  await button(follower.getByRole('alert'), sentence).click();
  await expect(heading(follower, 'Spring derby')).toBeVisible();
  await button(follower, 'Back').click();
  await expect(
    button(follower, 'Next: Spring derby, Today 19:00'),
  ).toBeVisible();
  await tab(follower, 'Notifications').click();
  await expect(button(follower, sentence)).toContainText(
    'Today, 19:00 · Lakeside FC Ground',
  );
  const [{pushToken}] = await town.backend.select('users', {id: maya.id});
  expect(pushToken).toHaveLength(36);
});

test('clubs are listed nearest first, and found despite typos and accents', async ({
  town,
  openAs,
}) => {
  for (const [name, metres] of Object.entries({
    'Wicker Runners': 2600,
    'Atlético Pilsen': 5000,
    'Lakeside FBC': 1100,
  })) {
    const {lat, lng} = fixNear(wickerPark, metres);
    await town.addClub({name, lat, lng});
  }
  const page = await openAs(await town.signUp('Maya'), '/clubs');
  const clubs = button(page, /followers/);
  await expect(clubs).toContainText([
    'FBC1.1 km',
    'Runners2.6 km',
    'Pilsen5.0 km',
  ]);

  await page.getByRole('searchbox').fill(' ATLETICO ');
  await expect(clubs).toHaveText([/Atlético Pilsen/]);
  await page.getByRole('searchbox').fill('runers');
  await expect(clubs).toHaveText([/Wicker Runners/]);
  await page.getByRole('searchbox').fill('curling');
  await button(page, 'Show all clubs').click();
  await expect(clubs).toHaveCount(3);
});

test('with no position or home there are no distances, and a club can be followed and left', async ({
  town,
  openAs,
}) => {
  await homeGame(town, {start: at('15:00', '2027-03-07')});
  const page = await openAs(await town.signUp('Maya'), '/clubs', {
    permissions: [],
  });
  await expect(button(page, 'Turn on location')).toBeVisible();
  await expect(button(page, 'Next: Home game, Sun 15:00')).toBeVisible();

  await button(page, 'Lakeside FC No followers yet').click();
  await expect(button(page, /^Home game Sun 7 Mar, 15:00/)).toBeVisible();
  await expect(button(page, 'New club event')).toBeHidden();
  await button(page, 'Follow Lakeside FC').click();
  await button(page, 'Unfollow Lakeside FC').click();
  await expect(button(page, 'Follow Lakeside FC')).toBeVisible();

  await button(page, /^Lakeside FC Ground/).click();
  await expect(heading(page, 'Lakeside FC Ground')).toBeVisible();
});
