import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/feedback/EmptyState';

interface NoClubsProps {
  isSearching: boolean;
  onClearSearch(): void;
}

export function NoClubs({
  isSearching,
  onClearSearch,
}: NoClubsProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return isSearching ? (
    <EmptyState
      compact
      illustration="search"
      title={t('clubs.noMatch.title')}
      message={t('clubs.noMatch.message')}
      action={{label: t('clubs.noMatch.action'), onPress: onClearSearch}}
    />
  ) : (
    <EmptyState
      illustration="places"
      title={t('clubs.none.title')}
      message={t('clubs.none.message')}
      action={{
        label: t('activities.explore'),
        onPress: () => navigation.navigate('Tabs', {screen: 'Map'}),
      }}
    />
  );
}
