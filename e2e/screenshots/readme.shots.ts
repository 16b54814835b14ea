import {player} from '../../dev/demo/logins';
import {eventPath, rematch, tonight} from '../scenes/demo';
import {go, press, see, startAs, waitUntil} from '../scenes/steps';
import {test} from '../scenes/test';
import {expect} from '../support/test';

const phone = {width: 256, height: 554};
const gap = 16;

// prettier-ignore
const screens = [
  ['light', startAs(player.name, '/'), see(/\d activities in view/)],
  ['light', go(eventPath(tonight)), see('Check-in is open')],
  ['light', go(`${eventPath(rematch)}/invite`), press(/^Elin/), press(/^Sam/)],
  ['dark',  press(/^Elin/), press(/^Sam/), go('/activities'), press('Check in'), see('Checked in'),
            waitUntil('18:42'), see('48 min to go')],
  ['light', press('Progress'), see('Trophy cabinet')],
] as const;

const style = `
  body {display: flex; gap: ${gap}px; margin: 0}
  img {width: ${phone.width}px; height: ${phone.height}px; border-radius: 24px}
  img {outline: 1px solid #8886; outline-offset: -1px}`;

test.use({withMap: true, deviceScaleFactor: 1.5});

test('the README’s strip', async ({stage, browser}) => {
  const images = [];
  for (const [colorScheme, ...steps] of screens) {
    await stage.page.emulateMedia({colorScheme});
    await stage.play(steps);
    const png = (await stage.page.screenshot()).toString('base64');
    images.push(`<img src="data:image/png;base64,${png}">`);
  }

  const width = images.length * (phone.width + gap) - gap;
  const strip = await browser.newPage({
    viewport: {width, height: phone.height},
    deviceScaleFactor: 1,
  });
  await strip.setContent(`<style>${style}</style>${images.join('')}`);
  const file = await strip.screenshot({
    path: 'docs/screens.png',
    omitBackground: true,
  });
  await strip.close();
  expect(file.length).toBeLessThan(400_000);
});
