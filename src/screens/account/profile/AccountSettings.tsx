import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/content/Card';
import {InfoRow} from '../../../components/content/InfoRow';
import {SectionHeader} from '../../../components/content/SectionHeader';
import {
  BlockIcon,
  KeyIcon,
  SignOutIcon,
  TrashIcon,
} from '../../../components/icons/icons';
import {ConfirmSheet} from '../../../components/sheets/ConfirmSheet';
import {useSignOut} from '../../../hooks/account/exit';

export function AccountSettings(): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const signOut = useSignOut();
  const [leaving, setLeaving] = useState<'asked' | 'confirmed' | null>(null);

  return (
    <>
      <SectionHeader title={t('account.profile.account')} className="mt-2" />
      <Card padding="rows">
        <InfoRow
          icon={KeyIcon}
          title={t('account.changePassword.title')}
          onPress={() => navigate('ChangePassword')}
        />
        <InfoRow
          icon={BlockIcon}
          title={t('people.blocked.title')}
          onPress={() => navigate('BlockedPeople')}
        />
        <InfoRow
          icon={SignOutIcon}
          title={t('account.signOut.title')}
          onPress={() => setLeaving('asked')}
        />
        <InfoRow
          destructive
          icon={TrashIcon}
          title={t('account.delete.title')}
          onPress={() => navigate('DeleteAccount')}
        />
      </Card>
      <ConfirmSheet
        open={leaving === 'asked'}
        title={t('account.signOut.question')}
        message={t('account.signOut.message')}
        confirmLabel={t('account.signOut.title')}
        onConfirm={() => setLeaving('confirmed')}
        onClose={() => setLeaving(null)}
        // iOS cannot drop a screen from under its open modal.
        onClosed={() => leaving === 'confirmed' && signOut()}
      />
    </>
  );
}
