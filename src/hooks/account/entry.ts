import type {Input} from '@turnout/contract';
import {setSessionToken} from '../../store/session';
import {useTypedEmail} from '../../store/typedEmail';
import {useWrite, type Write} from '../api/useWrite';

type GuestWriteName = 'signIn' | 'signUp' | 'requestReset' | 'resetPassword';
type GuestWrite<Name extends GuestWriteName> = Write<Name, Input<Name>['body']>;

const thenEnter = {
  refreshes: [],
  onSuccess({token}: {token: string}): void {
    useTypedEmail.setState({email: ''});
    setSessionToken(token);
  },
};

export function useSignIn(): GuestWrite<'signIn'> {
  return useWrite('signIn', body => ({body}), thenEnter);
}

export function useSignUp(): GuestWrite<'signUp'> {
  return useWrite('signUp', body => ({body}), thenEnter);
}

export function useRequestReset(): GuestWrite<'requestReset'> {
  return useWrite('requestReset', body => ({body}), {refreshes: []});
}

export function useResetPassword(): GuestWrite<'resetPassword'> {
  return useWrite('resetPassword', body => ({body}), thenEnter);
}
