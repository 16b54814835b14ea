import {at} from '../test/support/chicago';
import {expect, test} from './support/test';

test('acceptance check 6: 20 points on top of 240 bring level 2, a reward and a notification', async ({
  town,
  openAs,
  moveClock,
}) => {
  const maya = await town.signUp('Maya');
  await town.givePoints(maya, 'play', 240);
  await maya.checkIn(
    await maya.host(await town.addVenue(), {
      start: at('12:00'),
      durationMin: 20,
    }),
  );
  const page = await openAs(maya, '/progress');
  await expect(page.getByText('10 points to level 2')).toBeVisible();

  await moveClock(at('12:20'));

  await expect(page.getByText('You reached level 2')).toBeVisible();
  await page.getByRole('button', {name: 'See your reward'}).click();
  await expect(page.getByText('490 points to level 3')).toBeVisible();
  await expect(page.getByLabel('Week of 1 Mar: 20 minutes')).toBeVisible();

  const claim = page.getByRole('button', {name: 'Claim First steps badge'});
  await claim.click();
  await expect(page.getByText('Your voucher')).toBeVisible();
  const [{reference}] = (await maya.call('getProgress')).rewards;
  await expect(page.getByText(reference)).toBeVisible();
  await page.getByRole('button', {name: 'Done'}).click();
  await expect(claim).toHaveCount(0);

  await page.getByRole('tab', {name: 'Notifications'}).click();
  await expect(
    page.getByRole('button', {name: /^New level.*level 2/}),
  ).toBeVisible();
});

test('acceptance check 7: 1,000 Support points colour the Supersupporter Bronze slot', async ({
  town,
  openAs,
  moveClock,
}) => {
  const maya = await town.signUp('Maya');
  await town.givePoints(maya, 'support', 940);
  const club = await town.addClub();
  const manager = await town.addManager(club);
  const match = await manager.host(club.ground, {
    hostClubId: club.id,
    category: 'home_game',
    start: at('12:00'),
  });
  await maya.on(match, 'register');
  await maya.checkIn(match);
  const page = await openAs(maya, '/trophies');
  await expect(page.getByRole('img', {name: 'locked'})).toHaveCount(9);

  await moveClock(at('13:00'));

  await page.getByRole('button', {name: 'Open the cabinet'}).click();
  await expect(
    page.getByRole('img', {
      name: 'Supersupporter Bronze, 1,000 points, earned 1 Mar 2027',
    }),
  ).toBeVisible();
  await expect(page.getByRole('img', {name: 'locked'})).toHaveCount(8);
});

test('a level earned while the app was closed is celebrated once', async ({
  town,
  openAs,
}) => {
  const maya = await town.signUp('Maya');
  await town.givePoints(maya, 'play', 240);
  await maya.checkIn(
    await maya.host(await town.addVenue(), {
      title: 'Lunch game',
      start: at('12:00'),
    }),
  );
  await town.moveTo(at('15:00'));

  const page = await openAs(maya, '/points');
  await expect(page.getByText('You reached level 2')).toBeVisible();
  await expect.poll(() => maya.list('listCelebrations')).toEqual([]);
  await page.reload();

  await expect(
    page.getByRole('button', {name: /Lunch game.*\+60/}),
  ).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
