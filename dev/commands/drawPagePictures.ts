// Draws the PNG files that chat apps and mail programs need in place of SVG.
// Run it with tsx after changing the logo or a venue's artwork.
import {readFileSync} from 'node:fs';
import {chromium} from '@playwright/test';
import {venueTypes, type VenueType} from '@turnout/contract';
import {chromiumLaunchOptions} from '../../e2e/support/chromium';
import {previewSize} from '../../server/src/pages/openGraphTags';
import {sceneName} from '../../server/src/pages/paths';
import {venueGrounds} from '../../src/theme/artColors';
import {brand} from '../../src/theme/palette';

const output = 'server/src/pages/static';

function embed(file: string, type = 'image/svg+xml'): string {
  return `data:${type};base64,${readFileSync(`src/assets/${file}`, 'base64')}`;
}

function preview(type: VenueType): string {
  const font = embed('fonts/Poppins-Bold.woff2', 'font/woff2');
  return `
    <style>
      @font-face {font-family: Poppins; src: url(${font})}
      body {background: ${venueGrounds[type].from}; color: ${brand.night}}
      body > * {position: fixed; margin: 0; font: 40px/1.1 Poppins}
    </style>
    <img src="${embed(`venues/${sceneName(type)}.svg`)}" style="right: 0; bottom: 0; width: 860px">
    <p style="top: 56px; left: 64px; font-size: 84px">You’re<br>invited</p>
    <p style="bottom: 48px; left: 56px; padding: 14px 32px 14px 20px; border-radius: 48px; background: ${brand.snow}">
      <img src="${embed('logo.svg')}" width="56" style="vertical-align: middle"> Turnout
    </p>`;
}

async function draw(): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions());
  const page = await browser.newPage({viewport: previewSize});
  for (const type of venueTypes) {
    await page.setContent(preview(type));
    await page.screenshot({path: `${output}/previews/${sceneName(type)}.png`});
  }
  await page.setContent(`<img src="${embed('logo.svg')}" width="96">`);
  await page
    .locator('img')
    .screenshot({path: `${output}/logo.png`, omitBackground: true});
  await browser.close();
}

void draw();
