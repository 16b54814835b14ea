import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/feedback/Notice';
import {showToast} from '../../components/feedback/showToast';
import {useResendConfirmation} from '../../hooks/account/profile';
import {useMe} from '../../hooks/useMe';
import {useIsOffline} from '../../store/connection';
import {WriteFailure} from '../shared/WriteFailure';

export function ConfirmAddressNotice(): ReactElement | null {
  const {t} = useTranslation();
  const {email, emailConfirmed} = useMe();
  const resend = useResendConfirmation();
  const isOffline = useIsOffline();
  const onSuccess = (): void =>
    showToast({title: t('account.mail.resent'), detail: email});

  if (emailConfirmed) {
    return null;
  }
  return (
    <>
      <Notice
        message={t('account.mail.confirmPrompt')}
        action={{
          label: t('account.mail.resend'),
          loading: resend.isPending,
          disabled: isOffline,
          onPress: () => resend.mutate(undefined, {onSuccess}),
        }}
      />
      <WriteFailure write={resend} />
    </>
  );
}
