import {password} from '../../support/Backend';
import {outcome} from '../../support/Caller';
import {hostedGame} from '../../support/scenes';
import type {Town} from '../../support/Town';

export function signingIn(town: Town) {
  const enter = async (endpoint, email, given = password) => {
    const body = {email, password: given};
    return town.caller((await town.caller().call(endpoint, {body})).token);
  };
  const signUp = (email, given?) => enter('signUp', email, given);
  const signIn = (email, given?) => enter('signIn', email, given);

  test('sign up as "Ana.K@Example.org", sign in as "ana.k@example.org " → one account', async () => {
    const first = await (await signUp('Ana.K@Example.org')).call('getMe');
    const second = await (await signIn('ana.k@example.org ')).call('getMe');

    expect(second).toEqual(first);
    expect(first.email).toBe('ana.k@example.org');
    expect(await outcome(signUp(' ANA.K@example.org'))).toBe('409 email_taken');
  });

  test('a new account works before its address is confirmed', async () => {
    const user = await signUp('newcomer@example.org');

    expect(await user.call('getMe')).toMatchObject({
      emailConfirmed: false,
      displayName: '',
      level: 1,
      playPoints: 0,
    });
    await user.call('resendConfirmation');
    expect(await town.backend.mailTo('newcomer@example.org')).toMatchObject([
      {subject: expect.stringMatching(/confirm/i)},
      {subject: expect.stringMatching(/confirm/i)},
    ]);
  });

  test.each([
    [7, '422 invalid_input'],
    [8, 'ok'],
    [128, 'ok'],
    [129, '422 invalid_input'],
  ])('a password of %i emoji → %s', async (length, ending) => {
    const attempt = signUp(`long${length}@example.org`, '🏑'.repeat(length));
    expect(await outcome(attempt)).toBe(ending);
  });

  test('a password keeps its spaces, however its accents are encoded', async () => {
    await signUp('rene@example.org', ' caf\u00e9 au lait');

    expect(
      await outcome(signIn('rene@example.org', ' cafe\u0301 au lait')),
    ).toBe('ok');
    expect(await outcome(signIn('rene@example.org', 'caf\u00e9 au lait'))).toBe(
      '401 wrong_credentials',
    );
  });

  test('each bad field gets its own sentence', async () => {
    await expect(signUp('ana@', 'short')).rejects.toMatchObject({
      status: 422,
      fields: {
        email: 'Enter a valid e-mail address.',
        password: 'Use 8 to 128 characters.',
      },
    });
  });

  test('a wrong password and an unknown address are refused alike', async () => {
    const {email} = await town.signUp('Ana');

    expect(await outcome(signIn(email, 'not it'))).toBe(
      '401 wrong_credentials',
    );
    expect(await outcome(signIn('nobody@example.org'))).toBe(
      '401 wrong_credentials',
    );
  });

  test('after ten wrong passwords even the right one must wait', async () => {
    const {email} = await town.signUp('Ana');
    for (let guess = 0; guess < 10; guess += 1) {
      await outcome(signIn(email, `guess ${guess}`));
    }

    expect(await outcome(signIn(email))).toBe('429 too_many_requests');
  });

  test('changing the password signs other devices out', async () => {
    const ana = await town.signUp('Ana');
    const tablet = await signIn(ana.email);
    const change = given =>
      ana.call('changePassword', {
        body: {password: given, newPassword: 'battery staple'},
      });

    expect(await outcome(change('not it'))).toBe('401 wrong_password');
    expect(await outcome(tablet.call('getMe'))).toBe('ok');
    await change(password);

    expect(await outcome(ana.call('getMe'))).toBe('ok');
    expect(await outcome(tablet.call('getMe'))).toBe('401 signed_out');
    expect(await outcome(signIn(ana.email))).toBe('401 wrong_credentials');
    expect(await outcome(signIn(ana.email, 'battery staple'))).toBe('ok');
  });

  test('signing out ends that session alone and clears the push token', async () => {
    const ana = await town.signUp('Ana');
    const tablet = await signIn(ana.email);
    await ana.call('updateMe', {body: {pushToken: 'phone-1'}});
    expect((await tablet.call('getMe')).pushToken).toBe('phone-1');

    await ana.call('signOut');

    expect(await outcome(ana.call('getMe'))).toBe('401 signed_out');
    expect((await tablet.call('getMe')).pushToken).toBeNull();
  });

  test('a suspended host’s future events are cancelled, with one notice a series', async () => {
    const ana = await town.signUp('Ana');
    const {host, event} = await hostedGame(town, {repeatWeeks: 4});
    await host.invite(event, [ana], 'following');

    await town.backend.update('users', {id: host.id}, {suspended: true});
    await town.backend.runDueWork();

    expect(await ana.notifications('event_changed')).toMatchObject([
      {change: 'cancelled', targetId: event.id, dates: 4},
    ]);
  });

  test('a suspended account is locked out at once, and told why', async () => {
    const ana = await town.signUp('Ana');
    await town.backend.update('users', {id: ana.id}, {suspended: true});

    expect(await outcome(ana.call('getMe'))).toBe('401 signed_out');
    expect(await outcome(signIn(ana.email))).toBe('403 account_suspended');
  });
}
