import {atEveryScene} from '../scenes/everyScene';
import {test} from '../scenes/test';
import {expect} from '../support/test';

const windows = {
  320: {width: 320, height: 568},
  390: {width: 390, height: 844},
  desktop: {width: 1280, height: 800},
};

/** Runs in the page. Returns the way back, or null if nothing moved. */
function scrollToEnd() {
  const front = [...document.querySelectorAll('[role=dialog]')].at(-1);
  const moved = [...(front ?? document).querySelectorAll('*')]
    .filter(
      part =>
        part === document.scrollingElement ||
        /auto|scroll/.test(getComputedStyle(part).overflowY),
    )
    .filter(part => part.scrollHeight - part.clientHeight - part.scrollTop > 1)
    .filter(part => !part.closest('[aria-hidden=true]'))
    .map(part => ({part, from: part.scrollTop}));
  moved.forEach(({part}) => (part.scrollTop = part.scrollHeight));
  return moved.length > 0
    ? () => moved.forEach(({part, from}) => (part.scrollTop = from))
    : null;
}

/** Runs in the page. */
function textsOutOfTheirBox() {
  const sticksOut = text => {
    const own = text.getBoundingClientRect();
    const box = text.parentElement.getBoundingClientRect();
    return own.left < box.left - 1 || own.right > box.right + 1;
  };
  return [...document.querySelectorAll('[dir=auto]')]
    .filter(text => text.checkVisibility({opacityProperty: true}))
    .filter(sticksOut)
    .map(text => text.textContent);
}

atEveryScene('screenshots', async (stage, scene) => {
  const {page} = stage;
  const {name: project, metadata} = test.info().project;
  const shoot = async (path: string) => {
    await stage.settle();
    await page.screenshot({path: `screenshots/${project}/${path}.png`});
  };

  await page.mouse.move(0, 0);
  for (const view of metadata.views) {
    const [colorScheme, size] = view.split('-');
    await page.emulateMedia({colorScheme});
    await page.setViewportSize(windows[size]);
    await stage.settle();
    await shoot(`${view}/${scene}`);
    expect
      .soft(await page.evaluate(textsOutOfTheirBox), `${view}/${scene}`)
      .toEqual([]);

    const scrollBack = await page.evaluateHandle(scrollToEnd);
    if (await scrollBack.evaluate(back => back !== null)) {
      await shoot(`${view}/${scene}.end`);
      await scrollBack.evaluate(back => back());
    }
  }
  await page.setViewportSize(windows[390]);
  await stage.settle();
});
