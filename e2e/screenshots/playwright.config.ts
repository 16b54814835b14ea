import {defineConfig} from '@playwright/test';
import tests from '../../playwright.config';

const everyView = ['light', 'dark'].flatMap(theme =>
  ['390', '320', 'desktop'].map(size => `${theme}-${size}`),
);

export default defineConfig(tests, {
  testDir: '.',
  testMatch: 'scenes.shots.ts',
  globalSetup: '../support/webBuild.ts',
  timeout: 120_000,
  use: {locale: 'en-US'},
  projects: [
    {name: 'readme', testMatch: 'readme.shots.ts'},
    {name: 'demo', metadata: {views: everyView}},
    {
      name: 'longest',
      use: {longestTexts: true},
      metadata: {views: ['dark-390', 'light-320']},
    },
    {name: '24-hour', use: {locale: 'en-GB'}, metadata: {views: ['light-390']}},
  ],
});
