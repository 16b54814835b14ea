import type {Page} from '@playwright/test';
import axe from 'axe-core';

/** Runs in the page. Axe itself lets a focusable element without a role pass. */
function addControlRule() {
  const {commons, configure} = window.axe;
  const id = 'control-has-role-and-name';
  const evaluate = node =>
    Boolean(commons.aria.getRole(node) && commons.text.accessibleText(node));
  configure({
    checks: [{id, evaluate}],
    rules: [
      {
        id,
        all: [id],
        selector: '[tabindex="0"], a[href], button, input, select, textarea',
        // A scroller takes the focus only for the arrow keys, and a sheet's
        // empty bookends only pass it on.
        matches: node =>
          !node.matches('div') ||
          (node.hasChildNodes() &&
            !/auto|scroll/.test(getComputedStyle(node).overflow)),
      },
    ],
  });
}

async function runAxe(options) {
  const {violations} = await window.axe.run({
    ...options,
    resultTypes: ['violations'],
  });
  return violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

/** Whatever axe objects to, however slight. It leaves the page in the other theme. */
export async function violationsInBothThemes(page: Page): Promise<string[]> {
  const [hasAxe, isDark] = await page.evaluate(() => [
    'axe' in window,
    matchMedia('(prefers-color-scheme: dark)').matches,
  ]);
  if (!hasAxe) {
    await page.evaluate(axe.source);
    await page.evaluate(addControlRule);
  }
  const found = await page.evaluate(runAxe, {});

  await page.emulateMedia({colorScheme: isDark ? 'light' : 'dark'});
  await page.evaluate(() => new Promise(requestAnimationFrame));
  const runOnly = ['color-contrast', 'link-in-text-block'];
  return [...found, ...(await page.evaluate(runAxe, {runOnly}))];
}
