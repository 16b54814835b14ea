import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/content/Card';
import {InfoRow} from '../../../components/content/InfoRow';
import {SectionHeader} from '../../../components/content/SectionHeader';
import {SwitchRow} from '../../../components/forms/SwitchRow';
import {BellIcon, MailIcon} from '../../../components/icons/icons';
import {useUpdateProfile} from '../../../hooks/account/profile';
import {useMe} from '../../../hooks/useMe';
import {useIsOffline} from '../../../store/connection';
import {WriteFailure} from '../../shared/WriteFailure';
import {ConfirmAddressNotice} from '../ConfirmAddressNotice';

export function MailSettings(): ReactElement {
  const {t} = useTranslation();
  const me = useMe();
  const update = useUpdateProfile();
  const wanted = update.isPending ? update.variables.eventMail : undefined;

  return (
    <>
      <SectionHeader title={t('account.email')} />
      <Card padding="rows">
        <InfoRow
          icon={MailIcon}
          title={me.email}
          subtitle={t(
            me.emailConfirmed
              ? 'account.mail.confirmed'
              : 'account.mail.unconfirmed',
          )}
        />
        <SwitchRow
          icon={BellIcon}
          title={t('account.mail.eventMail')}
          subtitle={t('account.mail.eventMailHint')}
          value={wanted ?? me.eventMail}
          disabled={useIsOffline()}
          onChange={eventMail => update.mutate({eventMail})}
        />
      </Card>
      <WriteFailure write={update} />
      <ConfirmAddressNotice />
    </>
  );
}
