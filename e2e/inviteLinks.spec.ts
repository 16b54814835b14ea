import {answer, hostedGame} from '../test/support/scenes';
import {button, confirm, field} from './support/controls';
import {expect, test} from './support/test';

const withClipboard = {permissions: ['clipboard-read', 'clipboard-write']};

async function copyLink(page) {
  await button(page, 'Copy link').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

async function changeLink(page, action) {
  await button(page, 'Link options').click();
  await page.getByRole('button', {name: action}).click();
  await confirm(page, action);
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a stranger follows a link to an invite-only event, signs up, reloads midway and is registered', async ({
  town,
  openAs,
}) => {
  const ana = await town.signUp('Ana');
  const {host, event} = await hostedGame(town, {inviteOnly: true});
  await host.invite(event, [ana]);
  await answer(ana, event, 'accept');
  const hostPage = await openAs(
    host,
    `/events/${event.id}/invite`,
    withClipboard,
  );

  const page = await openAs(null, await copyLink(hostPage));
  await page.getByRole('link', {name: 'Continue in the browser'}).click();
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(page.getByText('Hana invited you to')).toBeVisible();
  await page.getByRole('link', {name: 'Create an account'}).click();
  await expect(button(page, 'Create account')).toBeVisible();
  await field(page, 'E-mail').fill('noor@example.org');
  await field(page, 'Password').fill('a long password');
  await button(page, 'Create account').click();

  await expect(field(page, 'Display name')).toBeVisible();
  await page.reload();
  await page.getByRole('radio', {name: 'Avatar 5', exact: true}).click();
  await field(page, 'Display name').fill('Noor');
  await button(page, 'Start exploring').click();
  await button(page, 'Accept').click();
  await expect(button(page, 'Unregister')).toBeVisible();
  await expect(page).toHaveURL(`/events/${event.id}`);

  await hostPage.getByRole('tab', {name: 'Answers'}).click();
  await expect(hostPage.getByRole('group', {name: 'Going'})).toContainText(
    /Ana.*Noor/,
  );
});

test('a code is typed in any case without its dash, and a wrong one says so', async ({
  town,
  openAs,
  consoleErrors,
}) => {
  consoleErrors.allow(/404/);
  const {host, event} = await hostedGame(town, {inviteOnly: true});
  const {code} = await host.on(event, 'createLink');
  const page = await openAs(await town.signUp('Ana'), '/activities');
  const enter = async text => {
    await page.getByRole('textbox', {name: 'Invitation code'}).fill(text);
    await page.keyboard.press('Enter');
  };

  await button(page, 'Enter a code').click();
  await enter('abc');
  await expect(page.getByText('A code has 10 letters')).toBeVisible();
  await enter('AAAAA-AAAAA');
  await expect(page.getByText('No invitation has this code.')).toBeVisible();
  await enter(` ${code.toLowerCase().replace('-', '')} `);

  await expect(page).toHaveURL(`/events/${event.id}`);
  await expect(button(page, 'Accept')).toBeVisible();
});

test('a link that was replaced or turned off admits nobody, and stays off', async ({
  town,
  openAs,
  consoleErrors,
}) => {
  consoleErrors.allow(/404/);
  const {host, event} = await hostedGame(town);
  const hostPage = await openAs(
    host,
    `/events/${event.id}/invite`,
    withClipboard,
  );
  const first = await copyLink(hostPage);
  await changeLink(hostPage, 'Replace link');
  const second = await copyLink(hostPage);
  expect(second).not.toBe(first);
  await changeLink(hostPage, 'Turn off link');
  await hostPage.reload();
  await expect(hostPage.getByText('Your link is turned off')).toBeVisible();

  const inApp = url => url.replace('/i/', '/invite/');
  const page = await openAs(await town.signUp('Ana'), inApp(first));
  await expect(page.getByText('This link has been turned off')).toBeVisible();
  await page.goto(inApp(second));
  await expect(page.getByText('This link has been turned off')).toBeVisible();

  await button(hostPage, 'New link').click();
  await button(page, 'Enter a code').click();
  await page.getByRole('textbox').fill(await copyLink(hostPage));
  await button(page, 'Open invitation').click();
  await expect(button(page, 'Accept')).toBeVisible();
});
