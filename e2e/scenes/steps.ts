import type {PersonName} from '../../dev/demo/people';
import {at} from '../../test/support/chicago';
import {letTimePass} from '../support/letTimePass';
import {storedSession} from '../support/storedSession';
import {today} from './demo';
import type {Step} from './Stage';

const controls = [
  'button',
  'tab',
  'link',
  'radio',
  'checkbox',
  'switch',
] as const;

/** Opens the app signed in. Only an act's first step can do this. */
export const startAs =
  (name: PersonName, path: string): Step =>
  async stage => {
    const {token} = await stage.caller(name);
    await stage.page.addInitScript(item => {
      if (location.protocol === 'http:') {
        localStorage[item.name] ??= item.value;
      }
    }, storedSession(token));
    await stage.load(path);
  };

export const load =
  (path: string): Step =>
  stage =>
    stage.load(path);

/** Moves within the app as the browser's history does, which spares a reload. */
export const go =
  (path: string): Step =>
  ({page}) =>
    page.evaluate(address => {
      history.replaceState(null, '', address);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);

export const press =
  (name: string | RegExp): Step =>
  async stage => {
    const front = await stage.front();
    await controls
      .map(role => front.getByRole(role, {name, exact: true}))
      .reduce((any, control) => any.or(control))
      .first()
      .click();
  };

export const type =
  (name: string, text: string): Step =>
  ({page}) =>
    page.getByLabel(name).and(page.locator(':read-write:visible')).fill(text);

export const see =
  (text: string | RegExp): Step =>
  ({page}) =>
    page.getByText(text).filter({visible: true}).first().waitFor();

export const closeSheet: Step = async ({page}) => {
  const sheet = await page.getByRole('dialog').last().elementHandle();
  await page.keyboard.press('Escape');
  await sheet.waitForElementState('hidden');
};

export const waitUntil =
  (time: string): Step =>
  async ({page, town}) => {
    const instant = at(time, today);
    const ms = Date.parse(instant) - town.backend.clock.now().getTime();
    await town.moveTo(instant);
    await letTimePass(page.context(), ms);
  };
