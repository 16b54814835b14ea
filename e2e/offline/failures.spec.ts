import type {Page} from '@playwright/test';
import {homeGame, hostedGame} from '../../test/support/scenes';
import {button, heading} from '../support/controls';
import {expect, test} from '../support/test';
import {banner} from './steps';

/** The browser itself times a request, beyond the reach of Playwright's clock. */
function hastenTimeoutOfNextWrite(page: Page) {
  return page.evaluateHandle(() => {
    const asked = {timeout: 0};
    const {setRequestHeader} = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.setRequestHeader = function (name, value) {
      if (name === 'Idempotency-Key' && asked.timeout === 0) {
        asked.timeout = this.timeout;
        this.timeout = 500;
      }
      setRequestHeader.call(this, name, value);
    };
    return asked;
  });
}

test('a failing server gives the banner and disables writes, until it answers again', async ({
  town,
  openAs,
  consoleErrors,
}) => {
  consoleErrors.allow(/502/);
  const {event} = await hostedGame(town);
  const page = await openAs(await town.signUp('Maya'), `/events/${event.id}`);
  await expect(button(page, 'Register')).toBeEnabled();

  // From the write on, or a read in the background could disable Register first.
  let isFailing = false;
  await page.route('/api/**', route => {
    isFailing ||= route.request().url().endsWith('/registration');
    return isFailing ? route.fulfill({status: 502}) : route.continue();
  });
  await button(page, 'Register').click();
  await expect(banner(page)).toBeVisible();
  await expect(button(page, 'Register')).toBeDisabled();

  await page.unrouteAll();
  await expect(banner(page)).toBeHidden();
  await expect(button(page, 'Register')).toBeEnabled();
});

test('a write that times out after 15 s keeps Retry, under the same request id', async ({
  town,
  openAs,
}) => {
  const {event} = await hostedGame(town);
  const page = await openAs(await town.signUp('Maya'), `/events/${event.id}`);
  const requestIds = [];
  await page.route('**/registration', route => {
    const attempt = requestIds.push(
      route.request().headers()['idempotency-key'],
    );
    // The first reaches the server, but its answer never comes back.
    return attempt === 1 ? route.fetch() : route.continue();
  });
  const asked = await hastenTimeoutOfNextWrite(page);

  await button(page, 'Register').click();
  await expect(page.getByText('This is taking too long')).toBeVisible();
  await expect(banner(page)).toBeHidden();
  await button(page, 'Retry').click();

  await expect(button(page, 'Unregister')).toBeVisible();
  expect(await asked.jsonValue()).toEqual({timeout: 15_000});
  expect(requestIds).toEqual([expect.any(String), requestIds[0]]);
});

test('a screen that crashes offers a way back to the rest of the app', async ({
  town,
  openAs,
  consoleErrors,
}) => {
  consoleErrors.allow(/TypeError/);
  const {club, manager} = await homeGame(town);
  const page = await openAs(manager, '/clubs');
  await page.route(
    `/api/v1/clubs/${club.id}`,
    route => route.fulfill({json: {}}),
    {times: 1},
  );

  await button(page, /^Lakeside FC/).click();
  await expect(page.getByText('Something broke')).toBeVisible();
  await button(page, 'Back to Turnout').click();

  await expect(heading(page, 'Clubs')).toBeVisible();
  await button(page, /^Lakeside FC/).click();
  await expect(heading(page, 'Lakeside FC')).toBeVisible();
});
