import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';

export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  const {t} = useTranslation();

  return (
    <EmptyState
      illustration="offline"
      title={t('shared.crashTitle')}
      message={t('shared.crashMessage')}
      action={{label: t('shared.crashAction'), onPress: resetErrorBoundary}}
    />
  );
}
