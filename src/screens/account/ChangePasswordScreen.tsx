import {zodResolver} from '@hookform/resolvers/zod';
import {passwordChangeSchema} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/content/Card';
import {InfoRow} from '../../components/content/InfoRow';
import {showToast} from '../../components/feedback/showToast';
import {KeyIcon} from '../../components/icons/icons';
import {StackScreen} from '../../components/layout/StackScreen';
import {useChangePassword} from '../../hooks/account/profile';
import {useMe} from '../../hooks/useMe';
import type {ScreenProps} from '../../navigation/routes';
import {SubmitButton} from '../shared/SubmitButton';
import {useSubmit} from '../shared/useSubmit';
import {PasswordField} from './PasswordField';

export function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>): ReactElement {
  const {t} = useTranslation();
  const form = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: {password: '', newPassword: ''},
  });
  const submit = useSubmit(form, useChangePassword(), () => {
    showToast({title: t('account.changePassword.done')});
    navigation.goBack();
  });

  return (
    <StackScreen
      title={t('account.changePassword.title')}
      glow="violet"
      onBack={navigation.goBack}
      footer={
        <SubmitButton
          submit={submit}
          label={t('account.changePassword.submit')}
        />
      }>
      <Card padding="rows">
        <InfoRow
          icon={KeyIcon}
          title={useMe().email}
          subtitle={t('account.changePassword.note')}
        />
      </Card>
      <View className="pt-2">
        <PasswordField
          control={form.control}
          name="password"
          kind="current"
          label={t('account.changePassword.current')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <PasswordField
          control={form.control}
          name="newPassword"
          kind="new"
          label={t('account.newPassword')}
          onSubmitEditing={submit.send}
        />
      </View>
    </StackScreen>
  );
}
