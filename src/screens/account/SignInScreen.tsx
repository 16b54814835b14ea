import {zodResolver} from '@hookform/resolvers/zod';
import {signInSchema} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';
import {TextLink} from '../../components/buttons/TextLink';
import {useSignIn} from '../../hooks/account/entry';
import type {GuestScreenProps} from '../../navigation/routes';
import {useIsInvited} from '../../store/pendingLink';
import {PendingInviteCard} from '../inviting/PendingInviteCard';
import {SubmitButton} from '../shared/SubmitButton';
import {useSubmit} from '../shared/useSubmit';
import {CredentialFields} from './guest/CredentialFields';
import {GuestFrame} from './guest/GuestFrame';
import {OtherWayIn} from './guest/OtherWayIn';

export function SignInScreen({
  navigation,
}: GuestScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: {email: '', password: ''},
  });
  const submit = useSubmit(form, useSignIn());
  // Whoever follows an invite link is as likely to be new as to be back.
  const isInvited = useIsInvited();
  const greeting = isInvited ? 'invited' : 'signIn';
  const toSignUp = {
    label: t('account.signIn.toSignUp'),
    onPress: () => navigation.navigate('SignUp'),
  };

  return (
    <GuestFrame
      title={t(`account.${greeting}.title`)}
      subtitle={t(`account.${greeting}.subtitle`)}
      footer={
        <>
          <SubmitButton submit={submit} label={t('account.signIn.submit')} />
          {isInvited ? (
            <Button role="link" variant="lime" {...toSignUp} />
          ) : (
            <OtherWayIn question={t('account.signIn.newHere')} {...toSignUp} />
          )}
        </>
      }>
      <PendingInviteCard />
      <CredentialFields
        form={form}
        passwordKind="current"
        onSubmit={submit.send}
      />
      <TextLink
        role="link"
        className="-mt-8 self-end"
        label={t('account.signIn.forgot')}
        onPress={() => navigation.navigate('ResetPassword')}
      />
    </GuestFrame>
  );
}
