import type {BrowserContext} from '@playwright/test';

// Playwright's own clock would also replace the timers, and make every
// position look stale.
function shiftPageClock(ms: number) {
  const unshifted = Date.now;
  Date.now = () => unshifted() + ms;
  Object.defineProperty(GeolocationPosition.prototype, 'timestamp', {
    get: () => Date.now(),
  });
  document.dispatchEvent(new Event('visibilitychange', {bubbles: true}));
}

/** As if the phone had been put away, and were picked up `ms` later. */
export async function letTimePass(context: BrowserContext, ms: number) {
  const pages = context.pages().filter(page => page.url().startsWith('http'));
  for (const page of pages) {
    await page.addInitScript(shiftPageClock, ms);
    await page.evaluate(shiftPageClock, ms);
  }
}
