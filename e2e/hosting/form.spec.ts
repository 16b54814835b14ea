import {at} from '../../test/support/chicago';
import {
  calendar,
  hostedGame,
  playThrough,
  titles,
} from '../../test/support/scenes';
import {button, heading} from '../support/controls';
import {expect, test} from '../support/test';
import {
  dialStart,
  newEventPath,
  pickStart,
  startField,
  titleField,
} from './steps';

test('acceptance check 9: an overlapping event is refused and nothing is saved', async ({
  town,
  openAs,
}) => {
  const {venue} = await hostedGame(town, {durationMin: 90});
  const ana = await town.signUp('Ana');
  const page = await openAs(ana, `/venues/${venue.id}`);

  await button(page, 'Create event').click();
  await titleField(page).fill('Late game');
  await pickStart(page, '19:00');
  await expect(
    page.getByText('Overlaps Pickup floorball, 18:00–19:30.'),
  ).toBeVisible();
  await button(page, 'Create event').click();
  await expect(page.getByText(/^Not saved yet/)).toBeVisible();
  expect(titles(await calendar(ana, venue))).toEqual(['Pickup floorball']);

  await button(page, 'Use 19:30').click();
  await button(page, 'Create event').click();
  await expect(heading(page, 'Late game')).toBeVisible();
  expect((await calendar(ana, venue))[1].start).toBe(at('19:30'));
});

test('a slot taken meanwhile is refused beside the start, keeping the draft', async ({
  town,
  openAs,
  consoleErrors,
}) => {
  consoleErrors.allow(/409/);
  const [ana, jo] = await town.signUpAll('Ana', 'Jo');
  const venue = await town.addVenue();
  const page = await openAs(ana, `/venues/${venue.id}/new-event`);
  await titleField(page).fill('Lunch game');
  await jo.host(venue, {start: at('12:30'), inviteOnly: true});

  await button(page, 'Create event').click();

  await expect(page.getByText('Overlaps Booked, 12:30–13:30.')).toBeVisible();
  await expect(button(page, 'Use 13:30')).toBeVisible();
  await expect(titleField(page)).toHaveValue('Lunch game');
});

test('a time that the clocks skip is refused with the reason', async ({
  town,
  openAs,
}) => {
  const venue = await town.addVenue();
  const page = await openAs(
    await town.signUp('Ana'),
    newEventPath(venue, at('18:00')),
  );

  await dialStart(page, '02:30', /14 March/);

  await expect(page.getByText(/the clocks go forward then/)).toBeVisible();
  await expect(button(page, 'Done')).toBeDisabled();
});

/** Lets the next creation reach the server, and times it out before its answer. */
async function loseNextAnswer(page) {
  const posts = await page.evaluateHandle(() => {
    const sent = [];
    const {open} = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.open = function (...request) {
      if (request[0] === 'POST') {
        sent.push(this);
      }
      open.apply(this, request);
    };
    return sent;
  });
  const timeOut = async route => {
    await route.fetch();
    await posts.evaluate(sent => (sent.at(-1).timeout = 1));
  };
  let isLost = false;
  await page.route('**/api/v1/events', route => {
    const handled = isLost ? route.continue() : timeOut(route);
    isLost = true;
    return handled;
  });
}

test('a creation that timed out but succeeded is retried as the same event', async ({
  town,
  openAs,
  moveClock,
}) => {
  const ana = await town.signUp('Ana');
  const venue = await town.addVenue();
  const page = await openAs(ana, newEventPath(venue, at('18:00')));
  await titleField(page).fill('Slow network');
  await loseNextAnswer(page);

  await button(page, 'Create event').click();
  await expect(page.getByText(/taking too long/)).toBeVisible();
  const refreshed = page.waitForResponse(/\/venues\/.*\/events/);
  await moveClock(at('12:01'));
  expect(titles((await (await refreshed).json()).items)).toEqual([
    'Slow network',
  ]);
  await button(page, 'Retry').click();

  await expect(heading(page, 'Slow network')).toBeVisible();
  expect(await calendar(ana, venue)).toHaveLength(1);
});

test('the draft warning comes on Back, the browser’s Back and a reload', async ({
  town,
  openAs,
}) => {
  const venue = await town.addVenue();
  const page = await openAs(await town.signUp('Ana'), `/venues/${venue.id}`);
  const question = page.getByRole('dialog', {name: 'Discard your changes?'});

  await button(page, 'Create event').click();
  await expect(titleField(page)).toBeEmpty();
  await button(page, 'Back').click();
  await expect(heading(page, venue.name)).toBeVisible();

  await button(page, 'Create event').click();
  await titleField(page).fill('Half a thought');
  await button(page, 'Back').click();
  await button(question, 'Keep editing').click();
  await expect(question).toBeHidden();

  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => setTimeout(() => location.reload()));
  expect((await asked).type()).toBe('beforeunload');
  await (await asked).dismiss();
  await expect(titleField(page)).toHaveValue('Half a thought');

  await page.goBack();
  await button(question, 'Discard').click();
  await expect(heading(page, venue.name)).toBeVisible();
});

test('Play again prefills next week’s game and offers its players', async ({
  town,
  openAs,
}) => {
  const players = await town.signUpAll('Ana', 'Jo');
  const {host, event} = await hostedGame(town, {capacity: 8}, players);
  await playThrough(town, event, [host, ...players]);
  const page = await openAs(host, `/events/${event.id}`);

  await button(page, 'Play again').click();
  await expect(titleField(page)).toHaveValue(event.title);
  await expect(startField(page)).toHaveText(/^Mon,? 8 Mar, 18:00$/);
  await expect(page.getByRole('textbox', {name: 'Spots'})).toHaveValue('8');
  await button(page, 'Create event').click();

  await button(page, 'Send 2 invitations').click();
  await expect
    .poll(() => players[0].list('listMyInvitations'))
    .toMatchObject([
      {event: {start: at('18:00', '2027-03-08'), registeredCount: 1}},
    ]);
  await page.goBack();
  await expect(page.getByText('1 of 8 going')).toBeVisible();
});
