import type {Api} from '../src/services/Api';
import {setSessionToken} from '../src/store/session';
import {demoPassword, type Login} from './demo/logins';

export async function signInAs(api: Api, {email}: Login): Promise<void> {
  const body = {email, password: demoPassword};
  const {token} = await api.call('signIn', {body});
  setSessionToken(token);
}
