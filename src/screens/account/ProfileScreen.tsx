import {totalPoints} from '@turnout/contract';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/feedback/showToast';
import {StackScreen} from '../../components/layout/StackScreen';
import {useUpdateProfile} from '../../hooks/account/profile';
import {useMe} from '../../hooks/useMe';
import type {ScreenProps} from '../../navigation/routes';
import {joinFacts} from '../../utils/format';
import {DraftGuard} from '../shared/DraftGuard';
import {SubmitButton} from '../shared/SubmitButton';
import {useSubmit} from '../shared/useSubmit';
import {LegalLinks} from './LegalLinks';
import {AccountSettings} from './profile/AccountSettings';
import {MailSettings} from './profile/MailSettings';
import {ProfileFields} from './profile/ProfileFields';
import {useProfileForm} from './profile/useProfileForm';

export function ProfileScreen({
  navigation,
}: ScreenProps<'Profile'>): ReactElement {
  const {t} = useTranslation();
  const me = useMe();
  const form = useProfileForm();
  const save = useUpdateProfile();
  const submit = useSubmit(form, save);

  // In an effect, so that the draft guard has let go first.
  useEffect(() => {
    if (save.isSuccess) {
      showToast({title: t('account.profile.saved')});
      navigation.popTo('Tabs', {screen: 'Map'});
    }
  }, [navigation, save.isSuccess, t]);

  return (
    <StackScreen
      title={t('account.profile.title')}
      glow="lime"
      glowFrom="top"
      onBack={navigation.goBack}
      footer={
        form.formState.isDirty && (
          <SubmitButton submit={submit} label={t('common.saveChanges')} />
        )
      }>
      <ProfileFields
        form={form}
        title={me.displayName}
        subtitle={joinFacts(
          t('common.level', {level: me.level}),
          t('progress.points', {count: totalPoints(me)}),
        )}
        onSubmit={submit.send}
      />
      <MailSettings />
      <AccountSettings />
      <LegalLinks />
      <DraftGuard active={form.formState.isDirty && !save.isSuccess} />
    </StackScreen>
  );
}
