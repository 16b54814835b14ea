import {
  postalCodeSchema,
  type Input,
  type PostalPlace,
} from '@turnout/contract';
import {useDebounce} from 'use-debounce';
import {useRead} from '../api/useRead';
import {useWrite, type Write} from '../api/useWrite';

const TYPING_PAUSE_MS = 250;

export function useUpdateProfile(): Write<
  'updateMe',
  Input<'updateMe'>['body']
> {
  return useWrite('updateMe', body => ({body}));
}

export function useChangePassword(): Write<
  'changePassword',
  Input<'changePassword'>['body']
> {
  return useWrite('changePassword', body => ({body}), {refreshes: []});
}

export function useResendConfirmation(): Write<'resendConfirmation'> {
  return useWrite('resendConfirmation', () => ({}), {refreshes: ['getMe']});
}

/** The place that a postal code names, looked up as it is typed. */
export function usePostalPlace(typed: string): PostalPlace | null {
  const [settled] = useDebounce(typed, TYPING_PAUSE_MS);
  const code = postalCodeSchema.safeParse(settled).data ?? '';
  const {data} = useRead(
    'findPostalCode',
    {query: {code}},
    {enabled: code !== '', meta: {fleeting: true}},
  );
  return settled === typed ? (data?.match ?? null) : null;
}
