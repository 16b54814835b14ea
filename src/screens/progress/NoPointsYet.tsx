import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';

export function NoPointsYet({compact}: {compact?: boolean}): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();

  return (
    <EmptyState
      compact={compact}
      illustration="activities"
      title={t('progress.history.emptyTitle')}
      message={t('progress.history.emptyMessage')}
      action={{
        label: t('progress.history.findGame'),
        onPress: () => navigate('Tabs', {screen: 'Map'}, {pop: true}),
      }}
    />
  );
}
