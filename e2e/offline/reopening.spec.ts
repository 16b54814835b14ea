import type {Page} from '@playwright/test';
import {at} from '../../test/support/chicago';
import {hostedGame} from '../../test/support/scenes';
import {button, heading, tab} from '../support/controls';
import {expect, test} from '../support/test';
import {banner, lostRequests, untilStored} from './steps';

test.use({serviceWorkers: 'allow'});

const untilInstalled = (page: Page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');

test('acceptance check 12: opened with no network, the app shows a banner and what it saved, disables Register, and recovers', async ({
  town,
  openAs,
  consoleErrors,
}) => {
  consoleErrors.allow(lostRequests);
  const maya = await town.signUp('Maya');
  await town.givePoints(maya, 'play', 120);
  const {venue, event} = await hostedGame(town);
  await maya.host(venue, {title: 'Late run', start: at('20:00')});
  const before = await openAs(maya);
  await button(before, /Pickup floorball/).click();
  await expect(button(before, 'Register')).toBeEnabled();
  await button(before, 'Back').click();
  await tab(before, 'Progress').click();
  await untilStored(before, 'getProgress');
  await untilInstalled(before);
  const device = before.context();
  await before.close();

  await device.setOffline(true);
  const page = await device.newPage();
  await page.goto('/activities');

  await expect(banner(page)).toBeVisible();
  await expect(button(page, /Late run/)).toBeVisible();
  await tab(page, 'Progress').click();
  await expect(page.getByText('130 points to level 2')).toBeVisible();
  await tab(page, 'Map').click();
  await button(page, /Pickup floorball/).click();
  await expect(button(page, 'Register')).toBeDisabled();

  await town.backend.update('events', {id: event.id}, {title: 'Renamed game'});
  await device.setOffline(false);

  await expect(heading(page, 'Renamed game')).toBeVisible();
  await expect(banner(page)).toBeHidden();
  await button(page, 'Register').click();
  await expect.poll(() => maya.stateAt(event)).toBe('registered');
});

test('a reload gets a new release, and the stored one while the server fails', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await untilInstalled(page);

  await context.route('/', route => route.fulfill({status: 502}));
  await page.goto('/');
  await expect(button(page, 'Sign in')).toBeVisible();

  await context.route('/', route =>
    route.fulfill({
      contentType: 'text/html',
      body: '<link rel="icon" href="/logo.svg"><h1>Next release</h1>',
    }),
  );
  await page.goto('/');
  await expect(heading(page, 'Next release')).toBeVisible();
});

test('the server’s own pages bypass the service worker', async ({
  town,
  page,
}) => {
  const {host, event} = await hostedGame(town);
  const {url} = await host.on(event, 'createLink');
  await page.goto('/');
  await untilInstalled(page);

  const response = await page.goto(url);

  expect(response.fromServiceWorker()).toBe(false);
  await expect(heading(page, event.title)).toBeVisible();
});

test('the manifest is valid, and its icons are served', async ({
  page,
  context,
}) => {
  await page.goto('/');
  const devTools = await context.newCDPSession(page);
  const {errors, data} = await devTools.send('Page.getAppManifest');

  expect(errors).toEqual([]);
  for (const {src} of JSON.parse(data).icons) {
    await expect(await page.request.get(src)).toBeOK();
  }
});
