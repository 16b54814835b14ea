import {password} from '../test/support/Backend';
import {at} from '../test/support/chicago';
import {outcome} from '../test/support/Caller';
import {button, field} from './support/controls';
import {expect, test} from './support/test';

const press = (page, name) => button(page, name).click();

test('acceptance check 1: a new user sets up a profile with avatar 5', async ({
  openAs,
}) => {
  const page = await openAs(null);
  await page.getByRole('link', {name: 'Create an account'}).click();
  await field(page, 'E-mail').fill('Ana.K@Example.org');
  await field(page, 'Password').fill(password);
  await press(page, 'Create account');

  await page.getByRole('radio', {name: 'Avatar 5'}).click();
  await field(page, 'Display name').fill('  Ana  Kovač 🏑 ');
  await field(page, 'Home postal code (optional)').fill('60614-1234');
  await expect(page.getByText('Chicago')).toBeVisible();
  await press(page, 'Start exploring');

  await expect(
    page.getByRole('tab', {name: 'Map', selected: true}),
  ).toBeVisible();
  await press(page, 'Your profile');
  await expect(page.getByRole('heading', {name: 'Ana Kovač 🏑'})).toBeVisible();
  await expect(page.getByRole('radio', {name: 'Avatar 5'})).toBeChecked();
  await expect(page.getByText('Level 1 · 0 points')).toBeVisible();
});

test('a wrong password shows inline and keeps what was typed', async ({
  town,
  openAs,
  consoleErrors,
}) => {
  consoleErrors.allow(/401/);
  const ana = await town.signUp('Ana');
  const page = await openAs(null);
  await field(page, 'E-mail').fill(ana.email.toUpperCase());
  await field(page, 'Password').fill('not my password');
  await field(page, 'Password').press('Enter');

  await expect(page.getByText('Wrong e-mail or password.')).toBeVisible();
  await expect(field(page, 'Password')).toHaveValue('not my password');

  await field(page, 'Password').fill(password);
  await press(page, 'Sign in');
  await expect(page.getByRole('tab', {name: 'Map'})).toBeVisible();
});

test('a password is reset with the code from the inbox', async ({
  town,
  openAs,
}) => {
  const ana = await town.signUp('Ana');
  const page = await openAs(null);
  await field(page, 'E-mail').fill(ana.email);
  await page.getByRole('link', {name: 'Forgot password?'}).click();
  await expect(field(page, 'E-mail')).toHaveValue(ana.email);
  await press(page, 'Send code');

  await field(page, 'New password').fill('a brand new one');
  await field(page, 'Code').fill(await town.latestResetCode(ana));
  await press(page, 'Set new password');

  await expect(page.getByRole('tab', {name: 'Map'})).toBeVisible();
  expect(await outcome(ana.call('getMe'))).toBe('401 signed_out');
});

test('changing the password signs other devices out', async ({
  town,
  openAs,
  consoleErrors,
}) => {
  consoleErrors.allow(/401/);
  const ana = await town.signUp('Ana');
  const body = {email: ana.email, password};
  const tablet = town.caller(
    (await town.caller().call('signIn', {body})).token,
  );
  const page = await openAs(ana, '/profile');
  await press(page, 'Change password');
  await field(page, 'Current password').fill('a guess');
  await field(page, 'New password').fill('a brand new one');
  await press(page, 'Save new password');
  await expect(page.getByText('That is not your password.')).toBeVisible();

  await field(page, 'Current password').fill(password);
  await press(page, 'Save new password');

  await expect(page.getByText('Password changed')).toBeVisible();
  expect(await outcome(tablet.call('getMe'))).toBe('401 signed_out');
  expect(await outcome(ana.call('getMe'))).toBe('ok');
});

test('an edited profile is saved only with a known postal code, then the map opens', async ({
  town,
  openAs,
  consoleErrors,
}) => {
  consoleErrors.allow(/422/);
  const ana = await town.signUp('Ana');
  const page = await openAs(ana, '/profile');
  await page.getByRole('switch', {name: 'Event e-mails'}).click();
  await field(page, 'Display name').fill('Ana K');
  await field(page, 'Home postal code (optional)').fill('00000');
  await press(page, 'Save changes');
  await expect(
    page.getByText('We do not know this postal code.'),
  ).toBeVisible();
  expect(await ana.call('getMe')).toMatchObject({displayName: 'Ana'});

  await field(page, 'Home postal code (optional)').fill('60614');
  await press(page, 'Save changes');

  await expect(
    page.getByRole('tab', {name: 'Map', selected: true}),
  ).toBeVisible();
  expect(await ana.call('getMe')).toMatchObject({
    displayName: 'Ana K',
    homePostalCode: '60614',
    eventMail: false,
  });
});

test('when a host deletes their account, players keep their points and hear of the cancellation', async ({
  town,
  openAs,
}) => {
  const [jo, maya] = await town.signUpAll('Jo Adeyemi', 'Maya');
  const venue = await town.addVenue();
  const past = await jo.host(venue, {title: 'Lunch game', start: at('12:00')});
  const future = await jo.host(venue, {
    title: 'Evening game',
    start: at('18:00'),
  });
  await maya.on(past, 'register');
  await maya.on(future, 'register');
  await maya.checkIn(past);
  await town.moveTo(at('14:00'));

  const josPhone = await openAs(jo, '/profile');
  await press(josPhone, 'Delete account');
  await field(josPhone, 'Password').fill(password);
  await press(josPhone, 'Delete my account');
  await expect(josPhone.getByText('Welcome back')).toBeVisible();

  const page = await openAs(maya, `/events/${past.id}`);
  await expect(page.getByText(/Former member/)).toBeVisible();
  await page.goto('/progress');
  await expect(page.getByLabel('60 Play points')).toBeVisible();
  await page.getByRole('tab', {name: 'Notifications'}).click();
  await expect(
    page.getByText(/Evening game.*cancelled|cancelled.*Evening game/),
  ).toBeVisible();
  await expect(page.getByText('Adeyemi')).toHaveCount(0);
});

test.describe('with the operator’s pages set', () => {
  test.use({
    settings: {
      TERMS_URL: 'https://turnout.example/terms',
      PRIVACY_URL: 'https://turnout.example/privacy',
    },
  });

  test('sign-up and the profile link to them', async ({town, openAs}) => {
    const pages = [
      await openAs(null, '/sign-up'),
      await openAs(await town.signUp('Ana'), '/profile'),
    ];
    for (const page of pages) {
      await expect(
        page.getByRole('link', {name: 'Terms of use'}),
      ).toBeVisible();
      await expect(
        page.getByRole('link', {name: 'Privacy policy'}),
      ).toBeVisible();
    }
  });
});
