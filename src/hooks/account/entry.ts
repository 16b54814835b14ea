import {setSessionToken} from '../../store/session';
import {useTypedEmail} from '../../store/typedEmail';
import {useWrite, type BodyWrite} from '../api/useWrite';

const thenEnter = {
  refreshes: [],
  onSuccess({token}: {token: string}): void {
    useTypedEmail.setState({email: ''});
    setSessionToken(token);
  },
};

export function useSignIn(): BodyWrite<'signIn'> {
  return useWrite('signIn', body => ({body}), thenEnter);
}

export function useSignUp(): BodyWrite<'signUp'> {
  return useWrite('signUp', body => ({body}), thenEnter);
}

export function useRequestReset(): BodyWrite<'requestReset'> {
  return useWrite('requestReset', body => ({body}), {refreshes: []});
}

export function useResetPassword(): BodyWrite<'resetPassword'> {
  return useWrite('resetPassword', body => ({body}), thenEnter);
}
