import type {Page} from '@playwright/test';
import {button} from '../support/controls';
import {expect} from '../support/test';

export const titleField = (page: Page) =>
  page.getByRole('textbox', {name: 'Title'});

export const startField = (page: Page) => button(page, /^Starts /);

export const newEventPath = (venue, start) =>
  `/venues/${venue.id}/new-event?start=${start}`;

/** Sets the time picker, and leaves its sheet open. */
export async function dialStart(page: Page, time: string, day?: RegExp) {
  const [hour, minute] = time.split(':');
  await startField(page).click();
  const sheet = page.getByRole('dialog');
  if (day) {
    await button(sheet, day).click();
  }
  await sheet.getByLabel('Hour').selectOption(hour);
  await sheet.getByLabel('Minute').selectOption(minute);
}

export async function pickStart(page: Page, time: string, day?: RegExp) {
  await dialStart(page, time, day);
  await button(page, 'Done').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
