import {outcome} from '../../support/Caller';
import {at} from '../../support/chicago';
import type {Town} from '../../support/Town';

export function passwordReset(town: Town) {
  const newPassword = 'battery staple';
  const refused = '422 reset_code_invalid';

  async function requestCode({email}) {
    await town.caller().call('requestReset', {body: {email}});
    return town.latestResetCode({email});
  }
  const reset = ({email}, code) =>
    town
      .caller()
      .call('resetPassword', {body: {email, code, password: newPassword}});

  test('a code works once, and signs every device out', async () => {
    const ana = await town.signUp('Ana');
    const code = await requestCode(ana);

    const {token} = await reset(ana, code);

    expect((await town.caller(token).call('getMe')).id).toBe(ana.id);
    expect(await outcome(ana.call('getMe'))).toBe('401 signed_out');
    expect(await outcome(reset(ana, code))).toBe(refused);
    const body = {email: ana.email, password: newPassword};
    expect(await outcome(town.caller().call('signIn', {body}))).toBe('ok');
  });

  test('request two reset codes and use the second → both are dead', async () => {
    const ana = await town.signUp('Ana');
    const first = await requestCode(ana);
    const second = await requestCode(ana);

    await reset(ana, second);

    expect(await outcome(reset(ana, first))).toBe(refused);
    expect(await outcome(reset(ana, second))).toBe(refused);
  });

  test.each([
    ['12:14:59', 'ok'],
    ['12:15:00', refused],
  ])('a code from 12:00, used at %s → %s', async (time, ending) => {
    const ana = await town.signUp('Ana');
    const code = await requestCode(ana);
    town.backend.clock.set(at(time), true);

    expect(await outcome(reset(ana, code))).toBe(ending);
  });

  test.each([
    [4, 'ok'],
    [5, refused],
  ])('the right code after %i wrong ones → %s', async (wrongTries, ending) => {
    const ana = await town.signUp('Ana');
    const code = await requestCode(ana);
    const wrong = code === '000000' ? '000001' : '000000';
    for (let tries = 0; tries < wrongTries; tries += 1) {
      expect(await outcome(reset(ana, wrong))).toBe(refused);
    }

    expect(await outcome(reset(ana, code))).toBe(ending);
  });

  test('a code may be typed with spaces, and the address in capitals', async () => {
    const ana = await town.signUp('Ana');
    const code = await requestCode(ana);
    const typed = ` ${code.slice(0, 3)} ${code.slice(3)} `;

    expect(await outcome(reset({email: ana.email.toUpperCase()}, typed))).toBe(
      'ok',
    );
  });

  test('a code opens no other account', async () => {
    const [ana, ben] = await town.signUpAll('Ana', 'Ben');

    expect(await outcome(reset(ben, await requestCode(ana)))).toBe(refused);
  });

  test('nothing tells whether an account exists', async () => {
    const nobody = {email: 'nobody@example.org'};

    expect(await requestCode(nobody)).toBeUndefined();
    expect(await outcome(reset(nobody, '123456'))).toBe(refused);
  });
}
