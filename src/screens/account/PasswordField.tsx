import {limits} from '@turnout/contract';
import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField, type FormTextFieldProps} from '../shared/FormTextField';

interface PasswordFieldProps<
  Values extends FieldValues,
  Parsed,
> extends FormTextFieldProps<Values, Parsed> {
  /** Tells a password manager whether to fill one in or to suggest one. */
  kind: 'current' | 'new';
}

export function PasswordField<Values extends FieldValues, Parsed>({
  kind,
  ...props
}: PasswordFieldProps<Values, Parsed>): ReactElement {
  const {t} = useTranslation();

  return (
    <FormTextField
      secureTextEntry
      autoComplete={`${kind}-password`}
      enterKeyHint="go"
      hint={
        kind === 'new' ? t('account.passwordHint', limits.password) : undefined
      }
      {...props}
    />
  );
}
