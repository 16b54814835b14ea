import {
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import {letTimePass} from './letTimePass';
import {test as base} from './serverFixtures';
import {storedSession} from './storedSession';

export {expect};

interface BrowserFixtures {
  /** Any console error or uncaught error fails the test, unless allowed. */
  consoleErrors: {
    allow(pattern: RegExp): void;
    watch(context: BrowserContext): void;
  };
  /** Opens the app on a device of its own: signed in or, with null, signed out. */
  openAs(
    person: {token: string | null} | null,
    path?: string,
    device?: BrowserContextOptions,
  ): Promise<Page>;
  /** Moves the clocks of the server and of every open page, which then refreshes. */
  moveClock(instant: string): Promise<void>;
}

function signedIn(origin: string, token: string | null) {
  return {
    cookies: [],
    origins: [{origin, localStorage: [storedSession(token)]}],
  };
}

export const test = base.extend<BrowserFixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern.
  async consoleErrors({}, use) {
    const errors: string[] = [];
    const allowed: RegExp[] = [];
    await use({
      allow: pattern => allowed.push(pattern),
      watch(context) {
        context.on('weberror', thrown => errors.push(String(thrown.error())));
        context.on('console', message => {
          if (message.type() === 'error') {
            errors.push(`${message.text()} at ${message.location().url}`);
          }
        });
      },
    });
    const unexpected = errors.filter(
      text => !allowed.some(pattern => pattern.test(text)),
    );
    expect(unexpected, 'errors in the browser').toEqual([]);
  },

  async context({context, consoleErrors}, use) {
    consoleErrors.watch(context);
    await use(context);
  },

  async openAs({browser, baseURL, consoleErrors}, use) {
    const contexts: BrowserContext[] = [];
    await use(async (person, path = '/', device = {}) => {
      const storageState = person ? signedIn(baseURL, person.token) : undefined;
      const context = await browser.newContext({storageState, ...device});
      contexts.push(context);
      consoleErrors.watch(context);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },

  async moveClock({browser, town}, use) {
    await use(async instant => {
      const ms = Date.parse(instant) - town.backend.clock.now().getTime();
      await town.moveTo(instant);
      await Promise.all(
        browser.contexts().map(context => letTimePass(context, ms)),
      );
    });
  },
});
