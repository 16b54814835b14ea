import {randomUUID} from 'node:crypto';
import {inviteNotice} from '@turnout/contract';
import {at, timeZone} from '../test/support/chicago';
import {answer, hostedGame, remove} from '../test/support/scenes';
import {button, heading, tab} from './support/controls';
import {expect, test} from './support/test';

test('notifications are grouped by day, and marked read by a tap, singly or all at once', async ({
  town,
  openAs,
}) => {
  const maya = await town.signUp('Maya');
  const {host, event} = await hostedGame(town, {
    start: at('18:00', '2027-03-05'),
  });
  await host.invite(event, [maya]);
  await town.moveTo(at('09:00', '2027-03-02'));
  await host.on(event, 'editEvent', {start: at('19:00', '2027-03-05')});
  await host.on(event, 'announce', {text: 'Bring a stick'});
  const page = await openAs(maya);

  await tab(page, 'Notifications, 3 new').click();
  await expect(page.getByRole('heading', {level: 2})).toHaveText([
    'Today',
    'Yesterday',
  ]);
  await button(page, /^Mark read: Hana invited you/).click();
  await expect(page.getByText('2 unread')).toBeVisible();

  await button(page, /Bring a stick/).click();
  await expect(heading(page, event.title)).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByText('1 unread')).toBeVisible();

  await button(page, 'Mark all read').click();
  await expect(page.getByText('You’re all caught up')).toBeVisible();
  await expect(button(page, /^Mark /)).toHaveCount(0);
  await expect(tab(page, 'Notifications')).toBeVisible();
});

test('a notification whose target is gone says so', async ({
  town,
  openAs,
  consoleErrors,
}) => {
  consoleErrors.allow(/404/);
  const maya = await town.signUp('Maya');
  const {host, event} = await hostedGame(town, {inviteOnly: true});
  await host.invite(event, [maya]);
  await answer(maya, event, 'accept');
  await remove(host, event, maya);
  const page = await openAs(maya, '/notifications');

  await button(page, /^Invitation/).click();

  await expect(page.getByText('This is no longer available.')).toBeVisible();
});

test('older notifications load as the list is scrolled', async ({
  town,
  openAs,
}) => {
  const {host, event} = await hostedGame(town);
  for (let number = 1; number <= 55; number += 1) {
    await town.backend.insert('notifications', {
      userId: host.id,
      batchId: randomUUID(),
      targetId: event.id,
      createdAt: at('11:00'),
      notice: inviteNotice(
        {...event, title: `Game ${number}`, venueName: 'The court', timeZone},
        1,
      ),
    });
  }
  const page = await openAs(host, '/notifications');
  await page.getByText('55 unread').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await page.getByText(/invited you to Game 1$/).count()).toBe(1);
  }).toPass({intervals: [100]});
});

test('with the socket down, the list still shows every item', async ({
  town,
  openAs,
}) => {
  const maya = await town.signUp('Maya');
  const {host, event} = await hostedGame(town);
  const page = await openAs(maya, 'about:blank');
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await page.goto('/notifications');
  await button(page, 'Find a club to follow').click();

  await host.invite(event, [maya]);
  await host.on(event, 'cancelEvent', {reason: 'Rain'});
  await tab(page, 'Notifications').click();

  await expect(button(page, /Wicker Park Court/)).toContainText([
    'Pickup floorball is cancelled“Rain”',
    'Hana invited you to Pickup floorball',
  ]);
  await expect(page.getByRole('alert')).toBeHidden();
});
