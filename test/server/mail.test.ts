import {password} from '../support/Backend';
import {at} from '../support/chicago';
import {openPostgresBackend} from '../support/postgresBackend';
import {townOn} from '../support/Town';
import {linkIn, visit} from '../support/web';

const town = townOn(openPostgresBackend);
const confirmed = {emailConfirmed: true};
const mailTo = person => town.backend.mailTo(person.email);
const lastMailTo = async person => (await mailTo(person)).at(-1);

async function gameWithGuest(draft = {}, hostName = 'Maya') {
  const host = await town.signUp(hostName, confirmed);
  const guest = await town.signUp('Sam', confirmed);
  const event = await host.host(await town.addVenue(), draft);
  await host.invite(event, [guest], 'following');
  return {host, guest, event};
}

test('the link mailed at sign-up confirms the address, for a week', async () => {
  const body = {email: 'new@example.org', password};
  const {token} = await town.caller().call('signUp', {body});
  const link = linkIn(await lastMailTo(body), '/mail/confirm/');
  const isConfirmed = async () =>
    (await town.caller(token).call('getMe')).emailConfirmed;
  expect(await isConfirmed()).toBe(false);

  expect((await visit(town, link)).heading).toBe('Your e-mail is confirmed');
  expect(await isConfirmed()).toBe(true);

  await town.moveTo(at('12:00', '2027-03-08'));
  expect(await visit(town, link)).toMatchObject({
    status: 404,
    heading: 'This link has expired',
  });
});

test('a reset code reaches an unconfirmed address with event mail off', async () => {
  const {email} = await town.signUp('Ana', {eventMail: false});
  await town.caller().call('requestReset', {body: {email}});

  const code = await town.latestResetCode({email});
  const mail = await lastMailTo({email});
  expect(mail.html).toContain(code);
  expect(mail.subject).not.toContain(code);
  expect(mail.headers).not.toHaveProperty('list-unsubscribe');
  await expect(
    town.caller().call('resetPassword', {body: {email, code, password}}),
  ).resolves.toHaveProperty('token');
});

test('an invitation to a series is one mail, in the venue’s time', async () => {
  const {guest, event} = await gameWithGuest({repeatWeeks: 3});

  const [mail, ...others] = await mailTo(guest);
  expect(others).toEqual([]);
  expect(mail.subject).toBe('Maya invited you to Pickup floorball');
  for (const part of [mail.text, mail.html]) {
    expect(part).toMatch(/Mon,? 1 March, 18:00–19:00/);
    expect(part).toContain('Central Time');
    expect(part).toContain('Wicker Park Court');
    expect(part).toContain('This date and 2 more');
    expect(part).toContain(`https://turnout.example/events/${event.id}`);
  }
});

test('a change of time gives the old and the new', async () => {
  const {host, guest, event} = await gameWithGuest();
  await mailTo(guest);
  await host.on(event, 'editEvent', {start: at('23:30'), durationMin: 90});

  const {subject, text} = await lastMailTo(guest);
  expect(subject).toBe('New time: Pickup floorball');
  expect(text).toMatch(/New time: .* 23:30–01:00/);
  expect(text).toMatch(/Old time: .* 18:00–19:00/);
  expect(await mailTo(host)).toEqual([]);
});

test('a seat from the waiting list is mailed', async () => {
  const {host, guest, event} = await gameWithGuest({capacity: 2});
  const waiter = await town.signUp('Noor', confirmed);
  await guest.on(event, 'register');
  await waiter.on(event, 'joinWaitingList');
  await host.on(event, 'editEvent', {capacity: 3});

  expect(await mailTo(waiter)).toMatchObject([
    {subject: 'You have a spot: Pickup floorball'},
  ]);
});

test('users’ text stays text, in the body and the headers', async () => {
  const title = '<b>Säbä</b> & "🏑"';
  const reason = '<a href="x">Rain</a>\nBcc: other@example.org';
  const {host, guest, event} = await gameWithGuest({title}, '<i>Maya</i>');
  await mailTo(guest);
  await host.on(event, 'cancelEvent', {reason});

  const [invitation, cancellation] = await mailTo(guest);
  expect(cancellation.subject).toBe(`Cancelled: ${title}`);
  expect(cancellation.headers).not.toHaveProperty('bcc');
  expect(cancellation.text).toContain(`Reason: ${reason}`);
  expect(cancellation.html).toContain('&lt;b&gt;Säbä&lt;/b&gt; &amp; &quot;🏑');
  expect(invitation.html + cancellation.html).not.toMatch(/<b>|<i>|href="x"/);
});

test.each([
  ['an unconfirmed address', {emailConfirmed: false}],
  ['someone who turned it off', {...confirmed, eventMail: false}],
])('no event mail goes to %s', async (_, columns) => {
  const {host, event} = await gameWithGuest();
  const person = await town.signUp('Kai', columns);

  expect(await host.invite(event, [person])).toEqual(['invited']);
  expect(await mailTo(person)).toEqual([]);
});

describe('unsubscribing', () => {
  const oneClick = new FormData();
  oneClick.set('List-Unsubscribe', 'One-Click');

  test.each([
    ['multipart', oneClick],
    ['URL-encoded', new URLSearchParams([...oneClick])],
  ])('opening the link only asks; a %s post does it', async (_, body) => {
    const {guest} = await gameWithGuest();
    const mail = await lastMailTo(guest);
    const link = linkIn(mail, '/mail/unsubscribe/');
    expect(mail.html).toContain(link);
    expect(mail.headers['list-unsubscribe']).toContain(`<${link}>`);
    expect(mail.headers['list-unsubscribe-post']).toContain('=One-Click');

    await visit(town, link, {method: 'HEAD'});
    expect((await visit(town, link)).heading).toBe('Turn off event mail?');
    expect((await guest.call('getMe')).eventMail).toBe(true);

    const {heading} = await visit(town, link, {method: 'POST', body});
    expect(heading).toBe('Event mail is off');
    expect((await guest.call('getMe')).eventMail).toBe(false);
  });

  test.each(['cut-off', crypto.randomUUID()])(
    'a wrong token is 404',
    async token => {
      const page = await visit(town, `/mail/unsubscribe/${token}`, {
        method: 'POST',
      });
      expect(page).toMatchObject({
        status: 404,
        heading: 'We can’t find this account',
      });
    },
  );
});
