import {defineConfig} from '@playwright/test';
import {chromiumLaunchOptions} from './e2e/support/chromium';
import {defaultPosition} from './e2e/support/position';
import {timeZone} from './test/support/chicago';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/webBuild.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: {timeout: 10_000},
  use: {
    launchOptions: chromiumLaunchOptions(),
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: timeZone,
    contextOptions: {reducedMotion: 'reduce'},
    geolocation: defaultPosition,
    permissions: ['geolocation'],
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
