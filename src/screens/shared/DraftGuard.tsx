import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {useBrowserEvent} from '../../hooks/useBrowserEvent';

/** While `active`, asks before its screen is left, by whichever way back. */
export function DraftGuard({active}: {active: boolean}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction | null>(null);
  const [isDiscarded, setDiscarded] = useState(false);

  // A browser asks its own question before a reload or a closed tab.
  useBrowserEvent('beforeunload', active, event => event.preventDefault());
  usePreventRemove(active, ({data}) => setExit(data.action));

  return (
    <ConfirmSheet
      destructive
      open={exit !== null && !isDiscarded}
      title={t('shared.draft.title')}
      message={t('shared.draft.message')}
      confirmLabel={t('shared.draft.discard')}
      cancelLabel={t('shared.draft.keep')}
      onConfirm={() => setDiscarded(true)}
      onClose={() => setExit(null)}
      // iOS cannot drop a screen from under its open modal.
      onClosed={() => isDiscarded && exit && navigation.dispatch(exit)}
    />
  );
}
