import type {Page} from '@playwright/test';
import {expect} from '../support/test';

export const lostRequests = /ERR_INTERNET_DISCONNECTED|WebSocket connection/;

export const banner = (page: Page) => page.getByText('Showing what was saved');

export const storedText = (page: Page) =>
  page.evaluate(() => JSON.stringify(localStorage));

/** The cache is saved a moment after it changes. */
export const untilStored = (page: Page, text: string) =>
  expect.poll(() => storedText(page)).toContain(text);
