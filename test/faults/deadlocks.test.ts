import {password} from '../support/Backend';
import {outcome, tally} from '../support/Caller';
import {at} from '../support/chicago';
import {expectInvariants} from './support/invariants';
import {townOnTwoServers} from './support/twoServers';

const town = townOnTwoServers();

/** Friends who have each invited all the others to one of the host's events. */
async function invitedCircle(size) {
  const [host, ...friends] = await town.crowd(size + 1);
  const events = await Promise.all(
    friends.map(async friend => {
      const event = await host.host(await town.addVenue());
      await friend.invite(event, friends);
      return event;
    }),
  );
  return {host, friends, events};
}

test('accounts are deleted at once while their invitations are accepted and their events moved', async () => {
  const {host, friends, events} = await invitedCircle(12);
  const [leaving, staying] = [friends.slice(0, 8), friends.slice(8)];

  const calls = [
    ...leaving.map(person => person.call('deleteMe', {body: {password}})),
    ...staying.flatMap(person => events.map(one => person.on(one, 'register'))),
    ...events.map(event => host.on(event, 'editEvent', {start: at('19:00')})),
  ];

  expect(await tally(calls)).toEqual({ok: calls.length});
  expect(town.backend.logs()).toBe('');
  await expectInvariants(town.backend);
});

test('a write that deadlocks with an operator’s transaction is tried again', async () => {
  const {pool, untilBlocked} = town.backend;
  const [ana] = (await invitedCircle(3)).friends;
  const [newer, older] = await ana.notifications();
  const operator = await pool.connect();
  const lock = ({id}) =>
    operator.query('select from notifications where id = $1 for update', [id]);

  await operator.query('begin');
  await lock(newer);
  const marking = outcome(ana.call('markAllRead'));
  await untilBlocked('update "notifications"');
  // PostgreSQL ends the one that has waited longer, unless this came very late.
  await Promise.allSettled([lock(older)]);
  operator.release(true);

  expect(await marking).toBe('ok');
  expect((await ana.call('listNotifications')).unreadCount).toBe(0);
});
