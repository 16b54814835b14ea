import type {Page} from '@playwright/test';
import {password} from '../../test/support/Backend';
import {hostedGame} from '../../test/support/scenes';
import {button, tab} from '../support/controls';
import {expect, test} from '../support/test';
import {banner, lostRequests, storedText, untilStored} from './steps';

const secret = {title: 'Private party', inviteOnly: true};

async function signOut(page: Page) {
  await button(page, 'Your profile').click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();
}

async function signIn(page: Page, {email}) {
  await page.getByRole('textbox', {name: 'E-mail'}).fill(email);
  await page.getByLabel('Password', {exact: true}).fill(password);
  await button(page, 'Sign in').click();
}

async function expectNoTrace(page: Page, {id, email, token}) {
  const everything = (await storedText(page)) + (await page.content());
  for (const trace of [id, email, token, secret.title]) {
    expect(everything).not.toContain(trace);
  }
}

test('a 401 returns to Sign-in', async ({town, openAs, consoleErrors}) => {
  consoleErrors.allow(/401/);
  const {host} = await hostedGame(town, secret);
  const page = await openAs(host, '/activities');
  await untilStored(page, secret.title);

  await town.backend.remove('sessions', {userId: host.id});
  await tab(page, 'Clubs').click();

  await expect(button(page, 'Sign in')).toBeEnabled();
  await expectNoTrace(page, host);
});

test('one person signs out while offline and another signs in: nothing of the first shows or stays stored', async ({
  town,
  openAs,
  consoleErrors,
}) => {
  consoleErrors.allow(lostRequests);
  const {host} = await hostedGame(town, secret);
  const jo = await town.signUp('Jo');
  const page = await openAs(host, '/activities');
  await untilStored(page, secret.title);

  await page.context().setOffline(true);
  await expect(banner(page)).toBeVisible();
  await signOut(page);
  await expectNoTrace(page, host);

  await page.context().setOffline(false);
  await signIn(page, jo);
  await tab(page, 'Activities').click();
  await untilStored(page, 'listMyInvitations');
  await expectNoTrace(page, host);
});

test('two tabs agree on who is signed in', async ({
  town,
  openAs,
  consoleErrors,
}) => {
  consoleErrors.allow(/401/);
  const {host} = await hostedGame(town, secret);
  const jo = await town.signUp('Jo');
  const first = await openAs(host, '/activities');
  const second = await first.context().newPage();
  await second.goto('/activities');
  await expect(button(second, /Private party/)).toBeVisible();

  await signOut(first);
  await expect(button(second, 'Sign in')).toBeVisible();
  await signIn(first, jo);

  await button(second, 'Your profile').click();
  await expect(second.getByLabel('Display name')).toHaveValue('Jo');
  await untilStored(second, jo.email);
  await expectNoTrace(second, host);
});
