import {at} from '../test/support/chicago';
import {hostedGame} from '../test/support/scenes';
import {button} from './support/controls';
import {expect, test} from './support/test';

test.use({withMap: true});

test('the core job: a new user finds a game on the map, plays, and rises a level', async ({
  town,
  openAs,
  moveClock,
}) => {
  test.slow();
  const warmUp = {title: 'Warm-up', start: at('13:30'), durationMin: 30};
  const {host, venue} = await hostedGame(town, warmUp);
  await host.host(venue, {
    title: 'Street cup',
    start: at('14:00'),
    durationMin: 240,
  });
  const page = await openAs(null, '/sign-up');
  const press = name => button(page, name).click();
  const pickOnMap = async name => {
    await press('Wicker Park Court, 2 activities');
    await page.getByRole('dialog').getByRole('button', {name}).click();
  };

  await page.getByRole('textbox', {name: 'E-mail'}).fill('maya@example.org');
  await page.getByRole('textbox', {name: 'Password'}).fill('a long password');
  await press('Create account');
  await page.getByRole('radio', {name: 'Avatar 5', exact: true}).click();
  await page.getByRole('textbox', {name: 'Display name'}).fill('Maya');
  await press('Start exploring');

  for (const title of ['Warm-up', 'Street cup']) {
    await pickOnMap(title);
    await press('Register');
    await expect(page.getByText('You’re going')).toBeVisible();
    await press('Back');
  }

  await page.getByRole('tab', {name: 'Activities'}).click();
  await moveClock(at('13:25'));
  await press('Check in');
  await expect(page.getByText('Checked in · starts in 5 min')).toBeVisible();
  await moveClock(at('14:00'));
  await expect(page.getByText('You earned 30 points')).toBeVisible();
  await press('Check in');
  await expect(page.getByText('Checked in · 4 h to go')).toBeVisible();
  await moveClock(at('18:00'));

  await expect(page.getByRole('dialog')).toContainText(/level 2/i);
  await press('Not now');
  await page.getByRole('tab', {name: 'Progress'}).click();
  await expect(page.getByText('270 points', {exact: true})).toBeVisible();
  await expect(page.getByText('480 points to level 3')).toBeVisible();
});
