import {violationsInBothThemes} from './support/accessibility';
import {linkIn} from '../test/support/web';
import {expect, test} from './support/test';

const narrow = {width: 320, height: 568};

async function expectReadable(page) {
  expect(await violationsInBothThemes(page)).toEqual([]);
  const width = await page.locator('main').evaluate(main => main.scrollWidth);
  expect(width).toBe(narrow.width);
}

test.use({
  viewport: narrow,
  settings: {
    APP_STORE_URL: 'https://apps.example/turnout',
    PLAY_STORE_URL: 'https://play.example/turnout',
  },
});

test('a link’s page is readable in each state, on a small phone', async ({
  page,
  town,
  consoleErrors,
}) => {
  const [host, player] = await town.signUpAll('W'.repeat(30), 'Sam');
  const draft = {title: 'M'.repeat(60), capacity: 2};
  const event = await host.host(await town.addVenue(), draft);
  const {url} = await host.on(event, 'createLink');
  consoleErrors.allow(/404.*\/i\//);

  for (const [text, happen] of [
    ['1 spot left'],
    ['This event is full', () => player.on(event, 'register')],
    ['This event was cancelled', () => host.on(event, 'cancelEvent')],
    ['This link has been turned off', () => host.on(event, 'turnOffLink')],
  ]) {
    await happen?.();
    await page.goto(url);
    await expect(page.getByText(text)).toBeVisible();
    await expectReadable(page);
  }
});

test('a mail’s link unsubscribes with one press and no script', async ({
  town,
  openAs,
}) => {
  const host = await town.signUp('Maya');
  const guest = await town.signUp('Sam', {emailConfirmed: true});
  await host.invite(await host.host(await town.addVenue()), [guest]);
  const [mail] = await town.backend.mailTo(guest.email);
  const link = linkIn(mail, '/mail/unsubscribe/');

  const page = await openAs(null, link, {javaScriptEnabled: false});
  await page.getByRole('button', {name: 'Unsubscribe'}).click();

  await expect(page.getByRole('heading')).toHaveText('Event mail is off');
  expect((await guest.call('getMe')).eventMail).toBe(false);
});
