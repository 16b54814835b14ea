import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Glow} from '../../components/artwork/Glow';
import {TextLink} from '../../components/buttons/TextLink';
import {ScreenFrame} from '../../components/layout/ScreenFrame';
import {useFormScrolling} from '../../components/layout/useFormScrolling';
import {useSignOut} from '../../hooks/account/exit';
import {useUpdateProfile} from '../../hooks/account/profile';
import {SubmitButton} from '../shared/SubmitButton';
import {useSubmit} from '../shared/useSubmit';
import {ProfileFields} from './profile/ProfileFields';
import {useProfileForm} from './profile/useProfileForm';

/** Stands before the tabs until the profile has a name. */
export function ProfileSetupScreen(): ReactElement {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  const form = useProfileForm();
  const submit = useSubmit(form, useUpdateProfile());

  return (
    <ScreenFrame
      footer={
        <SubmitButton submit={submit} label={t('account.setup.submit')} />
      }>
      <View className="absolute inset-x-0 top-0 h-64">
        <Glow color="lime" from="top" />
      </View>
      <ScrollView
        {...useFormScrolling()}
        style={{marginTop: top}}
        contentContainerClassName="grow justify-between px-gutter pt-7">
        <ProfileFields
          form={form}
          title={t('account.setup.title')}
          subtitle={t('account.setup.subtitle')}
          onSubmit={submit.send}
        />
        <TextLink
          tone="quiet"
          className="self-center"
          label={t('account.signOut.title')}
          onPress={useSignOut()}
        />
      </ScrollView>
    </ScreenFrame>
  );
}
