import {at} from '../../test/support/chicago';
import {homeGame, hostedGame} from '../../test/support/scenes';
import {button, heading} from '../support/controls';
import {expect, test} from '../support/test';
import {startField, titleField} from './steps';

const shownDay = page => page.locator('[aria-current=date]');

test('acceptance check 8: a restricted venue has no "Create event"', async ({
  town,
  openAs,
}) => {
  const {club} = await homeGame(town);
  const page = await openAs(
    await town.signUp('Ana'),
    `/venues/${club.ground.id}`,
  );

  await expect(button(page, 'Home game, 18:00–19:00')).toBeVisible();
  await expect(page.getByText('Not open to hosts')).toBeVisible();
  await expect(button(page, 'Create event')).toHaveCount(0);
  await expect(button(page, /^Free/)).toHaveCount(0);

  await page.goto(`/venues/${club.ground.id}/new-event`);
  await expect(
    page.getByText('This venue is not open for hosting.'),
  ).toBeVisible();
  await expect(titleField(page)).toHaveCount(0);
});

test('a free slot becomes an event with a title and two taps', async ({
  town,
  openAs,
}) => {
  const {host, venue} = await hostedGame(town, {start: at('22:45')});
  const page = await openAs(host, `/venues/${venue.id}`);

  await button(page, /^Free · host 22:00–22:45/).click();
  await expect(startField(page)).toHaveText('Today, 22:00');
  await page.keyboard.type('Lunch game');
  await button(page, 'Create event').click();

  await expect(heading(page, 'Lunch game')).toBeVisible();
  await expect(button(page, 'Invite people')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Lunch game, 22:00–22:45')).toBeInViewport();
});

test('Sunday 23:00 is drawn on Monday for 120 minutes, and not for 60', async ({
  town,
  openAs,
}) => {
  const {host, venue} = await hostedGame(town, {
    title: 'Night owls',
    start: at('23:00', '2027-03-07'),
    durationMin: 120,
  });
  await host.host(venue, {
    title: 'Last hour',
    start: at('23:00', '2027-03-14'),
  });
  const page = await openAs(host, `/venues/${venue.id}?day=2027-03-08`);
  await expect(button(page, 'Night owls, 23:00–01:00')).toBeInViewport();
  await expect(button(page, /^Free/).first()).toHaveAccessibleName(
    /01:00–02:00/,
  );

  await button(page, 'Next week').click();
  await expect(page.getByText(/^Nothing is booked/)).toBeVisible();
  await expect(button(page, /^Last hour/)).toHaveCount(0);

  await button(page, /^Free · host 17:00/).press('ArrowLeft');
  await expect(button(page, 'Last hour, 23:00–00:00')).toBeInViewport();
});

test('blocks are in proportion, in the venue’s time, and private ones say only "Booked"', async ({
  town,
  openAs,
}) => {
  const {host, venue} = await hostedGame(town, {
    title: 'Secret',
    start: at('13:00'),
    inviteOnly: true,
  });
  await host.host(venue, {
    title: 'Warm-up',
    start: at('14:00'),
    durationMin: 15,
  });
  await host.host(venue, {
    title: 'Marathon',
    start: at('14:15'),
    durationMin: 240,
  });
  const page = await openAs(
    await town.signUp('Ana'),
    `/venues/${venue.id}?day=soon`,
    {timezoneId: 'Asia/Tokyo'},
  );

  const short = await button(page, 'Warm-up, 14:00–14:15').boundingBox();
  const long = await button(page, 'Marathon, 14:15–18:15').boundingBox();
  expect(short.height).toBeGreaterThanOrEqual(30);
  expect(long.height).toBeCloseTo(16 * short.height);
  await expect(page.getByText('Chicago time')).toBeVisible();
  await expect(page.getByTestId('now-line')).toBeInViewport();
  await expect(page.getByLabel('Booked, 13:00–14:00')).toBeVisible();
  await expect(page.getByText('Secret')).toHaveCount(0);
});

test('a swipe turns the day or the week, and Today comes back', async ({
  town,
  openAs,
}) => {
  const {host, venue} = await hostedGame(town, {
    start: at('18:00', '2027-03-10'),
  });
  const page = await openAs(host, `/venues/${venue.id}`);
  const swipeLeft = async () => {
    await expect(page.getByText(/^Nothing is booked/)).toHaveCount(1);
    await page.mouse.move(340, 560);
    await page.mouse.down();
    await page.mouse.move(80, 560, {steps: 8});
    await page.mouse.up();
  };

  await swipeLeft();
  await expect(shownDay(page)).toHaveAccessibleName(/^Tuesday,? 2 March/);

  await page.getByRole('tab', {name: 'Week'}).click();
  await swipeLeft();
  await expect(button(page, /10 March, 1 event/)).toBeVisible();
  await expect(button(page, /^Pickup floorball/)).toBeInViewport();

  await button(page, 'Today').click();
  await expect(shownDay(page)).toHaveAccessibleName(/^Monday,? 1 March/);
});
