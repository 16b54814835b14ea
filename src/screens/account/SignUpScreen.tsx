import {zodResolver} from '@hookform/resolvers/zod';
import {signUpSchema} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useSignUp} from '../../hooks/account/entry';
import type {GuestScreenProps} from '../../navigation/routes';
import {useTypedEmail} from '../../store/typedEmail';
import {PendingInviteCard} from '../inviting/PendingInviteCard';
import {SubmitButton} from '../shared/SubmitButton';
import {useSubmit} from '../shared/useSubmit';
import {CredentialFields} from './guest/CredentialFields';
import {GuestFrame} from './guest/GuestFrame';
import {OtherWayIn} from './guest/OtherWayIn';
import {LegalLinks} from './LegalLinks';

export function SignUpScreen({
  navigation,
}: GuestScreenProps<'SignUp'>): ReactElement {
  const {t} = useTranslation();
  const {email} = useTypedEmail.getState();
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: {email, password: ''},
  });
  const submit = useSubmit(form, useSignUp());

  return (
    <GuestFrame
      title={t('account.signUp.title')}
      subtitle={t('account.signUp.subtitle')}
      footer={
        <>
          <SubmitButton submit={submit} label={t('account.signUp.submit')} />
          <OtherWayIn
            question={t('account.signUp.haveAccount')}
            label={t('account.signIn.submit')}
            onPress={() => navigation.popTo('SignIn')}
          />
        </>
      }>
      <PendingInviteCard />
      <CredentialFields form={form} passwordKind="new" onSubmit={submit.send} />
      <LegalLinks />
    </GuestFrame>
  );
}
