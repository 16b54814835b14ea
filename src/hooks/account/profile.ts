import {postalCodeSchema, type PostalPlace} from '@turnout/contract';
import {inPassing, useRead} from '../api/useRead';
import {useWrite, type BodyWrite, type Write} from '../api/useWrite';
import {useSettledText} from '../useSettledText';

export function useUpdateProfile(): BodyWrite<'updateMe'> {
  return useWrite('updateMe', body => ({body}));
}

export function useChangePassword(): BodyWrite<'changePassword'> {
  return useWrite('changePassword', body => ({body}), {refreshes: []});
}

export function useResendConfirmation(): Write<'resendConfirmation'> {
  return useWrite('resendConfirmation', () => ({}), {refreshes: ['getMe']});
}

/** The place that a postal code names, looked up as it is typed. */
export function usePostalPlace(typed: string): PostalPlace | null {
  const settled = useSettledText(typed);
  const code = postalCodeSchema.safeParse(settled).data ?? '';
  const {data} = useRead(
    'findPostalCode',
    {query: {code}},
    {...inPassing, enabled: code !== ''},
  );
  return settled === typed ? (data?.match ?? null) : null;
}
