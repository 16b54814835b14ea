import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useTypedEmail} from '../../../store/typedEmail';
import {
  FormTextField,
  type FormTextFieldProps,
} from '../../shared/FormTextField';

export function EmailField<Values extends FieldValues, Parsed>(
  props: Omit<FormTextFieldProps<Values, Parsed>, 'label'>,
): ReactElement {
  const {t} = useTranslation();

  return (
    <FormTextField
      label={t('account.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      onChange={({nativeEvent}) =>
        useTypedEmail.setState({email: nativeEvent.text})
      }
      {...props}
    />
  );
}
