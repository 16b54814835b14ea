import {zodResolver} from '@hookform/resolvers/zod';
import {limits, resetSchema} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {TextLink} from '../../../components/buttons/TextLink';
import {showToast} from '../../../components/feedback/showToast';
import {useRequestReset, useResetPassword} from '../../../hooks/account/entry';
import {useIsOffline} from '../../../store/connection';
import {FormTextField} from '../../shared/FormTextField';
import {SubmitButton} from '../../shared/SubmitButton';
import {useSubmit} from '../../shared/useSubmit';
import {WriteFailure} from '../../shared/WriteFailure';
import {PasswordField} from '../PasswordField';
import {GuestFrame} from './GuestFrame';
import {OtherWayIn} from './OtherWayIn';

function ResendCode({email}: {email: string}): ReactElement {
  const {t} = useTranslation();
  const resend = useRequestReset();
  const onSuccess = (): void => showToast({title: t('account.reset.resent')});

  return (
    <>
      <TextLink
        className="self-end"
        label={t('account.reset.resend')}
        disabled={useIsOffline() || resend.isPending}
        onPress={() => resend.mutate({email}, {onSuccess})}
      />
      <WriteFailure write={resend} />
    </>
  );
}

interface NewPasswordStepProps {
  email: string;
  onWrongAddress(): void;
}

export function NewPasswordStep({
  email,
  onWrongAddress,
}: NewPasswordStepProps): ReactElement {
  const {t} = useTranslation();
  const form = useForm({
    resolver: zodResolver(resetSchema),
    defaultValues: {email, code: '', password: ''},
  });
  const submit = useSubmit(form, useResetPassword());

  return (
    <GuestFrame
      title={t('account.reset.sentTitle')}
      subtitle={t('account.reset.sent', {email, minutes: limits.resetCodeMin})}
      footer={
        <>
          <SubmitButton submit={submit} label={t('account.reset.submit')} />
          <OtherWayIn
            question={t('account.reset.wrongAddress')}
            label={t('account.reset.changeAddress')}
            onPress={onWrongAddress}
          />
        </>
      }>
      <View>
        <FormTextField
          control={form.control}
          name="code"
          label={t('account.reset.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          kind="new"
          label={t('account.newPassword')}
          onSubmitEditing={submit.send}
        />
        <ResendCode email={email} />
      </View>
    </GuestFrame>
  );
}
