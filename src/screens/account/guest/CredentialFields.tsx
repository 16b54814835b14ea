import type {ReactElement} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {PasswordField} from '../PasswordField';
import {EmailField} from './EmailField';

interface CredentialFieldsProps {
  form: UseFormReturn<{email: string; password: string}>;
  passwordKind: 'current' | 'new';
  onSubmit(): void;
}

export function CredentialFields({
  form,
  passwordKind,
  onSubmit,
}: CredentialFieldsProps): ReactElement {
  const {t} = useTranslation();

  return (
    <View>
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        kind={passwordKind}
        label={t('account.password')}
        onSubmitEditing={onSubmit}
      />
    </View>
  );
}
