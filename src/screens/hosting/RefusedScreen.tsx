import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';
import {StackScreen} from '../../components/layout/StackScreen';

interface RefusedScreenProps {
  title: string;
  reason: string;
}

/** Stands in for a form that an address led to, but that could never be saved. */
export function RefusedScreen({
  title,
  reason,
}: RefusedScreenProps): ReactElement {
  const {t} = useTranslation();
  const {goBack} = useNavigation();

  return (
    <StackScreen title={title} onBack={goBack}>
      <EmptyState
        illustration="gone"
        title={reason}
        action={{label: t('shared.goBack'), onPress: goBack}}
      />
    </StackScreen>
  );
}
