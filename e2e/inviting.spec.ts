import {answer, hostedGame, playThrough} from '../test/support/scenes';
import {button, confirm} from './support/controls';
import {expect, test} from './support/test';

const group = (page, name) => page.getByRole('group', {name, exact: true});
const choice = (page, name) => page.getByRole('checkbox', {name});
const myInvitations = '/activities?show=invitations';

test('a host invites by search, the invitees answer, and the host sees it', async ({
  town,
  openAs,
}) => {
  const [luis, zoe, sam] = await town.signUpAll(
    'Luis Peña',
    'Zoë Hart',
    'Sam Okafor',
  );
  const {host, event} = await hostedGame(town);
  const page = await openAs(host, `/events/${event.id}/invite`);

  for (const [typed, name] of [
    [' PENA', 'Luis Peña'],
    ['zoe', 'Zoë Hart'],
    ['sa', 'Sam Okafor'],
  ]) {
    await page.getByRole('searchbox').fill(typed);
    await choice(page, name).click();
  }
  await page.getByRole('searchbox').fill('Nobody');
  await expect(page.getByText('Nobody by that name')).toBeVisible();
  await expect(group(page, 'Selected people').getByRole('button')).toHaveText([
    'Sam',
    'Zoë',
    'Luis',
  ]);

  await sam.on(event, 'register');
  await button(page, 'Send 3 invitations').click();
  await expect(
    page.getByRole('dialog', {name: '2 invitations sent'}),
  ).toContainText(/Sam Okafor\s*Already going/);

  const luisPage = await openAs(luis, myInvitations);
  await expect(luisPage.getByText('Hana invited you')).toBeVisible();
  await button(luisPage, 'Accept').click();
  await expect(luisPage.getByText('No invitations right now')).toBeVisible();

  const zoePage = await openAs(zoe, `/events/${event.id}`);
  await button(zoePage, 'Decline').click();
  await expect(button(zoePage, 'Register')).toBeVisible();

  await confirm(page, 'See answers');
  await expect(group(page, 'Going')).toContainText('Luis Peña');
  await expect(group(page, 'Declined')).toContainText('Zoë Hart');
});

test('a slow search shows as loading, and typing on is no failure', async ({
  town,
  openAs,
}) => {
  await town.signUp('Luis Peña');
  const {host, event} = await hostedGame(town);
  const page = await openAs(host, `/events/${event.id}/invite`);
  await expect(button(page, 'Share')).toBeVisible();
  const held = [];
  await page.route(/\/users\?/, route => held.push(route));

  await page.getByRole('searchbox').fill('lu');
  await expect.poll(() => held.length).toBe(1);
  await page.getByRole('searchbox').fill('luis');
  await expect.poll(() => held.length).toBe(2);

  await expect(page.getByRole('progressbar')).toBeVisible();
  expect(await page.getByText(/offline|Nobody by/).count()).toBe(0);
  await held[1].continue();
  await expect(choice(page, 'Luis Peña')).toBeVisible();
});

test('Play again with five earlier players gives five pending, and only the host registered', async ({
  town,
  openAs,
}) => {
  const players = await town.crowd(5);
  const absent = await town.signUp('Abe');
  const {host, event} = await hostedGame(town, {}, [...players, absent]);
  await playThrough(town, event, [host, ...players]);
  const page = await openAs(host, `/events/${event.id}`);

  await button(page, 'Play again').click();
  await button(page, 'Create event').click();
  await button(page, 'Remove Player 3').click();
  await expect(button(page, 'Send 4 invitations')).toBeVisible();
  await choice(page, '5 players').click();
  await button(page, 'Send 5 invitations').click();
  await confirm(page, 'See answers');

  await expect(group(page, 'No answer').getByText(/^Player/)).toHaveCount(5);
  const [{event: again}] = await players[0].list('listMyInvitations');
  expect(again.registeredCount).toBe(1);
  expect(await host.stateAt(again)).toBe('registered');
});

test('the host sees who invited whom, nudges once and takes back', async ({
  town,
  openAs,
}) => {
  const [ana, ben, cai] = await town.signUpAll('Ana', 'Ben', 'Cai');
  const {host, event} = await hostedGame(town);
  await host.invite(event, [ana, ben]);
  await answer(ana, event, 'accept');
  await ana.invite(event, [cai]);
  await ana.on(event, 'unregister');
  const page = await openAs(host, `/events/${event.id}/invite?show=answers`);

  await expect(group(page, 'Left')).toContainText('Ana');
  await expect(group(page, 'No answer')).toContainText(/Cai\s*Invited by Ana/);

  await button(page, 'Nudge Ben').click();
  await expect(page.getByText('Nudged')).toBeVisible();
  await expect(button(page, 'Nudge Ben')).toBeHidden();
  expect(await ben.notifications('invite_nudge')).toHaveLength(1);

  await button(page, 'Take back Cai’s invitation').click();
  await confirm(page, 'Take back');
  await expect(page.getByRole('tab', {name: 'Answers · 2'})).toBeVisible();
  expect(await cai.invitationTo(event)).toBeNull();
});

test('a series invitation is one card, answered by date', async ({
  town,
  openAs,
  consoleErrors,
}) => {
  consoleErrors.allow(/409/);
  const [ana, ben] = await town.signUpAll('Ana', 'Ben');
  const {host, event} = await hostedGame(town, {repeatWeeks: 4, capacity: 2});
  const hostPage = await openAs(host, `/events/${event.id}/invite`);
  await hostPage.getByRole('switch', {name: 'This and following'}).click();
  await hostPage.getByRole('searchbox').fill('ana');
  await choice(hostPage, 'Ana').click();
  await button(hostPage, 'Send 1 invitation').click();
  await expect(hostPage.getByText('1 invitation sent')).toBeVisible();
  const dates = (await ana.list('listMyInvitations')).map(each => each.event);
  await ben.on(dates[2], 'register');

  const page = await openAs(ana, myInvitations);
  await expect(page.getByText('Hana invited you')).toHaveText(/4 weekly dates/);
  await button(page, /Decline.* 8 Mar/).click();
  await expect(page.getByText('3 weekly dates')).toBeVisible();
  await button(page, 'Accept all').click();
  await expect(page.getByText('You’re going on 2 dates')).toBeVisible();
  await button(page, 'Join waiting list').click();
  await expect(page.getByText('No. 1 on the waiting list')).toBeVisible();

  expect(await Promise.all(dates.map(date => ana.stateAt(date)))).toEqual([
    'registered',
    null,
    'waiting',
    'registered',
  ]);
  expect((await ana.invitationTo(dates[2])).state).toBe('pending');
});

test('an unwanted sender is reported, blocked and unblocked', async ({
  town,
  openAs,
}) => {
  const ana = await town.signUp('Ana');
  const {host, event} = await hostedGame(town);
  await host.invite(event, [ana]);
  const page = await openAs(ana, myInvitations);

  await page.getByText('Hana invited you').click();
  await button(page, 'Report').click();
  await button(page, 'Send report').click();
  await expect(page.getByText('Choose a reason.')).toBeVisible();
  await page.getByRole('radio', {name: 'Spam'}).click();
  await button(page, 'Send report').click();
  await expect(button(page, 'Send report')).toBeHidden();
  expect(await town.backend.select('reports', {reason: 'spam'})).toHaveLength(
    1,
  );

  await button(page, 'Block').click();
  await button(
    page.getByRole('dialog', {name: 'Block Hana?'}),
    'Block',
  ).click();
  await expect(page.getByText('No invitations right now')).toBeVisible();
  expect(await host.invite(event, [ana])).toEqual(['unavailable']);

  await page.goto('/profile/blocked');
  await button(page, 'Unblock Hana').click();
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  expect(await host.invite(event, [ana])).toEqual(['invited']);
});
