import {at} from '../../test/support/chicago';
import {calendar, hostedGame, inTurn} from '../../test/support/scenes';
import {button, heading} from '../support/controls';
import {expect, test} from '../support/test';
import {pickStart, titleField} from './steps';

const title = 'Tuesday 3-on-3';
const on = (time, days) => days.map(day => at(time, `2027-${day}`));

test('a six-week series is created, filled, queued for, moved and cut short by a date', async ({
  town,
  openAs,
  consoleErrors,
}) => {
  test.slow();
  consoleErrors.allow(/409/);
  const [jo, ana, ben, cleo] = await town.signUpAll('Jo', 'Ana', 'Ben', 'Cleo');
  const {venue} = await hostedGame(town, {
    title: 'Spring cup',
    start: at('18:00', '2027-03-23'),
  });
  const dates = async () =>
    (await calendar(jo, venue)).filter(entry => entry.title === title);
  const starts = async () => (await dates()).map(date => date.start);
  const page = await openAs(jo, `/venues/${venue.id}?day=2027-03-09`);

  await test.step('tap a slot and create six weeks, with one date taken', async () => {
    await button(page, /^Free · host 18:00/).click();
    await titleField(page).fill(title);
    await page.getByRole('textbox', {name: 'Spots'}).fill('3');
    await page.getByRole('switch', {name: 'Repeat weekly'}).click();
    await button(page, 'Increase Weeks').click();
    await button(page, 'Increase Weeks').click();
    await expect(page.getByText('6 weeks · 1 date is taken')).toBeVisible();
    await expect(page.getByText('Skips 23 Mar: Spring cup')).toBeVisible();
    await button(page, 'Create event').click();

    await expect(heading(page, title)).toBeVisible();
    expect(await starts()).toEqual(
      on('18:00', ['03-09', '03-16', '03-30', '04-06', '04-13']),
    );
  });
  const [first, , third, fourth] = await dates();

  await test.step('fill it, queue a player, withdraw one and see the queue move', async () => {
    await inTurn([ana, ben], first, 'register');
    const cleosPhone = await openAs(cleo, `/events/${first.id}`);
    await button(cleosPhone, 'Register').click();
    await button(cleosPhone, 'Join waiting list').click();
    await expect(
      cleosPhone.getByText(/number 1 on the waiting list/),
    ).toBeVisible();
    await page.reload();
    await expect(page.getByText('1 waiting for a spot')).toBeVisible();

    const anasPhone = await openAs(ana, `/events/${first.id}`);
    await button(anasPhone, 'Unregister').click();
    await button(anasPhone.getByRole('dialog'), 'Unregister').click();
    await expect(button(anasPhone, 'Cleo')).toBeVisible();
    await expect(
      cleosPhone.getByText('You’re going', {exact: true}),
    ).toBeVisible();
  });

  await test.step('move this and following', async () => {
    await page.goto(`/events/${third.id}`);
    await button(page, 'Edit').click();
    await page.getByRole('radio', {name: 'This and following'}).click();
    await pickStart(page, '19:30');
    await button(page, 'Save changes').click();

    await expect(page.getByText(/30 Mar, 19:30–20:30/)).toBeVisible();
    expect(await starts()).toEqual([
      ...on('18:00', ['03-09', '03-16']),
      ...on('19:30', ['03-30', '04-06', '04-13']),
    ]);
  });

  await test.step('cancel one date', async () => {
    await page.goto(`/events/${fourth.id}`);
    await button(page, 'Cancel').click();
    await page.getByLabel('Reason (optional)').fill('Court repairs');
    await button(page, 'Cancel event').click();

    await expect(page.getByText(/cancelled: Court repairs/)).toBeVisible();
    expect((await starts()).slice(2)).toEqual(on('19:30', ['03-30', '04-13']));
  });
});
