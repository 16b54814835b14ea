import {at} from '../../test/support/chicago';
import {hostedGame} from '../../test/support/scenes';
import {button} from '../support/controls';
import {expect, test} from '../support/test';

test('acceptance check 5: the host gains 90 Influence points exactly once', async ({
  town,
  openAs,
  moveClock,
}) => {
  const [first, ...others] = await town.crowd(3);
  const {host, event} = await hostedGame(town, {durationMin: 90}, [
    first,
    ...others,
  ]);
  const page = await openAs(host, `/events/${event.id}`);
  await expect(page.getByText('+90 Influence to earn')).toBeVisible();

  await moveClock(at('17:50'));
  await first.checkIn(event);
  await moveClock(at('17:55'));
  await expect(page.getByText('1 of 2 others have checked in')).toBeVisible();

  await Promise.all(others.map(player => player.checkIn(event)));
  await moveClock(at('18:00'));
  await expect(page.getByText('+90 Influence on its way')).toBeVisible();

  await moveClock(at('19:30'));
  await expect(page.getByText('+90 Influence earned')).toBeVisible();
  await moveClock(at('21:00'));
  expect(await host.call('getMe')).toMatchObject({influencePoints: 90});
});

test('the host announces, and removes someone', async ({town, openAs}) => {
  const [ana, jo] = await town.signUpAll('Ana', 'Jo');
  const {host, event} = await hostedGame(town, {}, [ana, jo]);
  const page = await openAs(host, `/events/${event.id}`);

  await button(page, 'Announce').click();
  await button(page, 'Send announcement').click();
  await expect(page.getByText('Use 1 to 280 characters.')).toBeVisible();
  await page.getByLabel('Message').fill('Bring a white shirt');
  await button(page, 'Send announcement').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Bring a white shirt')).toBeVisible();
  expect(await jo.notifications('announcement')).toHaveLength(1);

  await button(page, /^Ana\b/).click();
  await button(page, 'Remove from event').click();
  await button(page, 'Remove').click();
  await expect(page.getByText('Ana was removed')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(button(page, /^Ana\b(?! was)/)).toHaveCount(0);
  expect(await ana.stateAt(event)).toBe('removed');
});
