import type {Page} from '@playwright/test';
import {password} from '../test/support/Backend';
import {at} from '../test/support/chicago';
import {hostedGame} from '../test/support/scenes';
import {expect, test} from './support/test';

const patience = 30;

/** Presses Tab until the control has the focus, which must then show. */
async function tabTo(page: Page, role, name: string | RegExp) {
  const control = page.getByRole(role, {name, exact: true});
  const focused = control.and(page.locator(':focus-visible'));
  await control.first().waitFor();
  for (let tabs = 0; tabs < patience && !(await focused.count()); tabs += 1) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  }
  await expect(focused).toBeInViewport();
}

test.use({withMap: true});

test('the core job can be done by keyboard alone', async ({
  town,
  openAs,
  moveClock,
}) => {
  await hostedGame(town, {title: 'Street cup', start: at('18:00')});
  const {email} = await town.signUp('Maya');
  const page = await openAs(null);
  const activate = async (name, role = 'button') => {
    await tabTo(page, role, name);
    await page.keyboard.press('Enter');
  };

  await tabTo(page, 'textbox', 'E-mail');
  await page.keyboard.type(email);
  await tabTo(page, 'textbox', 'Password');
  await page.keyboard.type(password);
  await page.keyboard.press('Enter');

  await activate(/^Street cup/);
  await activate('Register');
  await expect(page.getByText('You’re going').last()).toBeVisible();
  await activate('Back');
  await activate('Activities', 'tab');

  await moveClock(at('18:00'));
  await activate('Check in');
  await expect(page.getByText(/^Checked in ·/)).toBeVisible();
  await moveClock(at('18:40'));
  await activate('Check out');
  await expect(page.getByRole('dialog')).toBeVisible();
  await activate('Check out');

  await expect(page.getByText('You earned 40 points')).toBeVisible();
});
