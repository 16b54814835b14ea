import {once} from 'node:events';
import {SMTPServer} from 'smtp-server';
import {openInbox} from '../../dev/server/inbox';
import {password} from '../support/Backend';
import {at} from '../support/chicago';
import {openPostgresBackend} from '../support/postgresBackend';
import {townOn} from '../support/Town';

let smtpPort;
const town = townOn(async () => {
  const backend = await openPostgresBackend({LOG_LEVEL: 'silent'});
  smtpPort = Number(new URL(backend.server.inbox.smtpUrl).port);
  await backend.server.inbox.close();
  return backend;
});

const query = async text =>
  (await town.backend.server.resources.pool.query(text)).rows;

/** The jobs that wait for another try, once none is running. */
async function waitingJobs() {
  await town.backend.mailTo('');
  return query(`select retry_delay as seconds, retry_limit as tries, data
    from pgboss.job where state = 'retry'`);
}

async function skipWait() {
  await waitingJobs();
  await query(`update pgboss.job set state = 'created', start_after = now()
    where state = 'retry'`);
  // Queues nothing, but wakes the worker ahead of its next poll.
  const email = `${crypto.randomUUID()}@example.org`;
  await town.caller().call('requestReset', {body: {email}});
  return waitingJobs();
}

async function mailOnceSmtpIsBack() {
  await waitingJobs();
  const inbox = await openInbox(smtpPort);
  const left = await skipWait().finally(inbox.close);
  expect(left).toEqual([]);
  return inbox.mails;
}

test('with SMTP down requests succeed, and each mail arrives once it is back', async () => {
  const email = 'early@example.org';
  await town.caller().call('signUp', {body: {email, password}});
  await town.caller().call('requestReset', {body: {email}});

  expect(await skipWait()).toHaveLength(2);
  // Secrets that nobody received would only be more to guess at.
  expect(await query('select from reset_codes')).toEqual([]);
  expect(await query('select from email_confirmations')).toEqual([]);

  const mails = await mailOnceSmtpIsBack();
  expect(mails.map(mail => mail.subject).sort()).toEqual([
    'Confirm your e-mail for Turnout',
    'Your Turnout password reset code',
  ]);
});

test('tries are seconds apart at first, then a minute apart for three days', async () => {
  const ana = await town.signUp('Ana');
  await ana.call('resendConfirmation');

  const waits = await waitingJobs();
  while (waits.length < 7) {
    waits.push((await skipWait())[0]);
  }

  expect(waits.map(job => job.seconds)).toEqual([2, 4, 8, 16, 32, 60, 60]);
  expect(waits[0].tries).toBe(3 * 24 * 60);
  expect(await mailOnceSmtpIsBack()).toHaveLength(1);
});

test.each([
  ['user is gone', guest => guest.call('deleteMe', {body: {password}})],
  [
    'notification is gone',
    ({id}) => town.backend.remove('notifications', {userId: id}),
  ],
  ['event is over', () => town.moveTo(at('19:00'))],
])('a job whose %s sends nothing', async (_, meanwhile) => {
  const host = await town.signUp('Maya');
  const guest = await town.signUp('Sam', {emailConfirmed: true});
  await host.invite(await host.host(await town.addVenue()), [guest]);
  expect(await waitingJobs()).toHaveLength(1);

  await meanwhile(guest);

  expect(await mailOnceSmtpIsBack()).toEqual([]);
});

test.each([
  ['“no such mailbox” is final', 550, 0],
  ['“try later” is tried again', 451, 1],
  ['“sign in first” waits for the operator', 530, 1],
])('%s', async (_, responseCode, delivered) => {
  const refuser = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: (_address, _session, done) =>
      done(Object.assign(new Error('Refused'), {responseCode})),
  });
  await once(refuser.listen(smtpPort, '127.0.0.1'), 'listening');
  await (await town.signUp('Ana')).call('resendConfirmation');
  await skipWait();
  await new Promise(resolve => refuser.close(resolve));

  expect(await mailOnceSmtpIsBack()).toHaveLength(delivered);
});
