import {openContext} from '../../server/src/context';
import {copyNotice} from '../../server/src/notifications/copyNotice';
import {toldAtOnce} from '../../server/src/notifications/notify';
import {password} from '../support/Backend';
import {outcome} from '../support/Caller';
import {openPostgresBackend} from '../support/postgresBackend';
import {townOn} from '../support/Town';

const town = townOn(openPostgresBackend);

const copyLate = job =>
  copyNotice(openContext(town.backend.server.resources), job);

test('requests that arrive together are each answered as their own user', async () => {
  const [gone, suspended, ...others] = await town.crowd(30);
  await gone.call('signOut');
  await town.backend.update('users', {id: suspended.id}, {suspended: true});

  const answers = await Promise.all([
    ...[gone, suspended].map(person => outcome(person.call('getMe'))),
    ...others.map(async person => (await person.call('getMe')).id),
  ]);

  const refused = '401 signed_out';
  expect(answers).toEqual([refused, refused, ...others.map(({id}) => id)]);
});

test('a crowd too large to tell at once is told and mailed in full', async () => {
  const host = await town.signUp('Jo');
  const event = await host.host(await town.addVenue(), {capacity: null});
  const fans = await Promise.all(
    Array.from({length: toldAtOnce + 5}, () =>
      town.signUp('Fan', {emailConfirmed: true}),
    ),
  );
  await Promise.all(fans.map(fan => fan.on(event, 'register')));

  await host.on(event, 'cancelEvent', {reason: 'Storm'});
  await town.backend.runDueWork();

  for (const fan of fans) {
    expect(await fan.list('listNotifications')).toMatchObject([
      {targetId: event.id, reason: 'Storm', actor: {id: host.id}, read: false},
    ]);
    expect(await town.backend.mailTo(fan.email)).toHaveLength(1);
  }
});

describe('a notice that reaches the rest of a crowd late', () => {
  async function announced() {
    const [host, first, last] = await town.crowd(3);
    const event = await host.host(await town.addVenue());
    await first.on(event, 'register');
    await host.on(event, 'announce', {text: 'Gate B'});
    const where = {userId: first.id};
    const [{batchId}] = await town.backend.select('notifications', where);
    return {host, last, event, job: {batchId, userIds: [last.id]}};
  }

  test('comes once, and is listed as older than later news', async () => {
    const {host, last, event, job} = await announced();
    await last.on(event, 'register');
    await host.on(event, 'announce', {text: 'Gate C after all'});

    await copyLate(job);
    await copyLate(job);

    expect(await last.list('listNotifications')).toMatchObject([
      {text: 'Gate C after all'},
      {text: 'Gate B'},
    ]);
  });

  test('does not bring back the words of a deleted account', async () => {
    const {host, last, job} = await announced();
    await host.call('deleteMe', {body: {password}});

    await copyLate(job);

    expect(await last.list('listNotifications')).toEqual([]);
  });
});
