import {zodResolver} from '@hookform/resolvers/zod';
import {profileSchema} from '@turnout/contract';
import {useForm, type UseFormReturn} from 'react-hook-form';
import type * as z from 'zod';
import {useMe} from '../../../hooks/useMe';

export type ProfileForm = UseFormReturn<z.infer<typeof profileSchema>>;

export function useProfileForm(): ProfileForm {
  const {displayName, avatarId, homePostalCode} = useMe();
  return useForm({
    resolver: zodResolver(profileSchema),
    // The cached profile may be refreshed under the form, sparing what is typed.
    values: {displayName, avatarId, homePostalCode: homePostalCode ?? ''},
    resetOptions: {keepDirtyValues: true},
  });
}
