import {at} from '../test/support/chicago';
import {expect, test} from './support/test';

test('a level earned while the phone was put away shows on return', async ({
  town,
  openAs,
  moveClock,
}) => {
  const [maya, jo] = await town.signUpAll('Maya', 'Jo');
  await town.givePoints(maya, 'play', 240);
  const game = await maya.host(await town.addVenue(), {start: at('12:00')});
  await maya.checkIn(game);
  const mayasPhone = await openAs(maya);
  const josPhone = await openAs(jo);
  await expect(mayasPhone.getByText('Level 1')).toBeVisible();

  await moveClock(at('13:00'));

  await expect(mayasPhone.getByText('Level 2').first()).toBeVisible();
  await expect(josPhone.getByText('Level 1')).toBeVisible();
});
