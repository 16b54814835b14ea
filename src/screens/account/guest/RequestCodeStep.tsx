import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import {resetRequestSchema} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useRequestReset} from '../../../hooks/account/entry';
import {useTypedEmail} from '../../../store/typedEmail';
import {SubmitButton} from '../../shared/SubmitButton';
import {useSubmit} from '../../shared/useSubmit';
import {EmailField} from './EmailField';
import {GuestFrame} from './GuestFrame';
import {OtherWayIn} from './OtherWayIn';

export function RequestCodeStep({
  onSent,
}: {
  onSent(email: string): void;
}): ReactElement {
  const {t} = useTranslation();
  const {goBack} = useNavigation();
  const form = useForm({
    resolver: zodResolver(resetRequestSchema),
    defaultValues: useTypedEmail.getState(),
  });
  const submit = useSubmit(form, useRequestReset(), ({email}) => onSent(email));

  return (
    <GuestFrame
      title={t('account.reset.title')}
      subtitle={t('account.reset.subtitle')}
      footer={
        <>
          <SubmitButton submit={submit} label={t('account.reset.sendCode')} />
          <OtherWayIn
            question={t('account.reset.remembered')}
            label={t('account.signIn.submit')}
            onPress={goBack}
          />
        </>
      }>
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submit.send}
      />
    </GuestFrame>
  );
}
