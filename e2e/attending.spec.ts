import {readFile} from 'node:fs/promises';
import {at} from '../test/support/chicago';
import {homeGame, hostedGame} from '../test/support/scenes';
import {button, confirm, heading} from './support/controls';
import {positionNear, standAt} from './support/position';
import {expect, test} from './support/test';

test('acceptance 2, full event: Register says "Event full" and offers the waiting list', async ({
  town,
  openAs,
  consoleErrors,
}) => {
  consoleErrors.allow(/409/);
  const [sam, maya] = await town.signUpAll('Sam', 'Maya');
  const {event} = await hostedGame(town, {capacity: 2}, [sam]);
  const page = await openAs(maya, `/events/${event.id}`);

  await button(page, 'Register').click();

  await expect(page.getByText('Event full')).toBeVisible();
  await expect(page.getByText('2 of 2 going')).toBeVisible();
  expect(await maya.stateAt(event)).toBeNull();

  await button(page, 'Join waiting list').click();
  await expect(page.getByText('number 1 on the waiting list')).toBeVisible();

  await button(page, 'Leave waiting list').click();
  await confirm(page, 'Leave waiting list');
  await expect(button(page, 'Register')).toBeVisible();
  expect((await sam.on(event, 'getEvent')).waitingCount).toBe(0);
});

test('acceptance 3, check-in distance: 500 m away is refused, and the venue is not', async ({
  town,
  openAs,
  consoleErrors,
}) => {
  consoleErrors.allow(/422/);
  const maya = await town.signUp('Maya');
  const {event, venue} = await hostedGame(town, {}, [maya]);
  await town.moveTo(at('17:55'));
  const page = await openAs(maya, `/events/${event.id}`, {
    geolocation: positionNear(venue, 500),
  });

  await button(page, 'Check in').click();

  await expect(page.getByText('You need to be at the venue')).toBeVisible();
  expect(await maya.stateAt(event)).toBe('registered');

  await standAt(page, venue);
  await button(page, 'Check in').click();
  await expect(page.getByText('Checked in · starts in 5 min')).toBeVisible();

  await button(page, 'Check out').click();
  await confirm(page, 'Undo check-in');
  await expect(button(page, 'Check in')).toBeVisible();
  expect(await maya.stateAt(event)).toBe('registered');
});

test('acceptance 4, Play points: checking in 10 minutes into an hour earns 50', async ({
  town,
  openAs,
  moveClock,
}) => {
  const maya = await town.signUp('Maya');
  const {event} = await hostedGame(town, {}, [maya]);
  const page = await openAs(maya, `/events/${event.id}`);
  await expect(page.getByText('Check-in opens at 17:45')).toBeVisible();
  await expect(button(page, 'Check in')).toBeHidden();

  await moveClock(at('18:10'));
  await button(page, 'Check in').click();
  await expect(page.getByText('Checked in · 50 min to go')).toBeVisible();

  await moveClock(at('18:52:20'));
  await expect(page.getByLabel('42 of 60 minutes')).toBeVisible();

  await moveClock(at('19:00'));
  await expect(page.getByText('+50 Play points')).toBeVisible();
  const {myRegistration} = await maya.on(event, 'getEvent');
  expect(myRegistration).toMatchObject({state: 'completed', minutes: 50});
  expect((await maya.call('getMe')).playPoints).toBe(50);
});

test('My activities checks in, checks out early and lists the points under Past', async ({
  town,
  openAs,
  moveClock,
}) => {
  const maya = await town.signUp('Maya');
  await hostedGame(town, {start: at('12:00')}, [maya]);
  const page = await openAs(maya, '/activities');

  await button(page, 'Check in').click();
  await expect(page.getByLabel('0 of 60 minutes')).toBeVisible();
  await moveClock(at('12:20:20'));
  await button(page, 'Check out').click();
  await expect(page.getByText('You’ll get 20 points now')).toBeVisible();
  await confirm(page, 'Check out');

  await expect(page.getByText('You earned 20 points')).toBeVisible();
  await page.getByRole('tab', {name: 'Past'}).click();
  await expect(page).toHaveURL(/show=past/);
  await page.reload();
  await expect(page.getByText('+20 Play')).toBeVisible();
  await moveClock(at('13:00'));
  await expect(button(page, 'Play again')).toBeVisible();
});

test('a clash warns without blocking, and a spot can be given up and taken again', async ({
  town,
  openAs,
}) => {
  const maya = await town.signUp('Maya');
  await hostedGame(town, {title: 'Evening run'}, [maya]);
  const {event} = await hostedGame(town, {start: at('18:30')});
  const page = await openAs(maya, `/events/${event.id}`);
  await expect(page.getByText('This overlaps Evening run')).toBeVisible();

  await button(page, 'Register').click();
  await button(page, 'Unregister').click();
  await confirm(page, 'Unregister');
  await expect(button(page, 'Register')).toBeVisible();
  expect(await maya.stateAt(event)).toBe('withdrawn');

  await button(page, 'Register').click();
  await expect(page.getByText('You’re going', {exact: true})).toBeVisible();
});

test('Add to calendar downloads the event', async ({town, openAs}) => {
  const {event} = await hostedGame(town);
  const page = await openAs(await town.signUp('Maya'), `/events/${event.id}`);

  const downloading = page.waitForEvent('download');
  await button(page, 'Add to calendar').click();
  const file = await downloading;

  expect(file.suggestedFilename()).toBe('Pickup-floorball.ics');
  const ics = await readFile(await file.path(), 'utf8');
  expect(ics).toContain('SUMMARY:Pickup floorball');
  expect(ics).toContain('DTSTART:20270302T000000Z');
});

test('browser Back, reload and deep links keep to the right screen', async ({
  town,
  openAs,
  consoleErrors,
}) => {
  consoleErrors.allow(/404/);
  const [maya, sam] = await town.signUpAll('Maya', 'Sam Reyes');
  const {event, club} = await homeGame(town, {}, [sam]);
  const page = await openAs(maya);

  await page.getByRole('button', {name: /^Home game 18:00/}).click();
  await button(page, 'See all').click();
  await expect(page).toHaveURL(`/events/${event.id}/people`);
  await page.reload();
  await expect(page.getByRole('button', {name: /Sam Reyes/})).toBeVisible();

  await page.goBack();
  await page.getByRole('button', {name: /Hosted by Lakeside FC/}).click();
  await expect(page).toHaveURL(`/clubs/${club.id}`);
  await page.goBack();
  await expect(button(page, 'Register')).toBeVisible();

  await page.goto(`/events/${event.id}`);
  await button(page, 'Back').click();
  await expect(heading(page, 'Near you')).toBeVisible();

  await page.goto(`/events/${club.id}`);
  await expect(page.getByText('This is no longer available.')).toBeVisible();
});
