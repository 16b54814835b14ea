import type {ReactElement} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';
import {useIsOffline} from '../../store/connection';
import {dropUnusedAnswers} from '../../store/storedCache';

export function CrashScreen({resetErrorBoundary}: FallbackProps): ReactElement {
  const {t} = useTranslation();
  const isOffline = useIsOffline();

  async function recover(): Promise<void> {
    // A cached answer may be the cause, and would crash its screen every time.
    if (!isOffline) {
      await dropUnusedAnswers().catch(() => null);
    }
    resetErrorBoundary();
  }

  return (
    <EmptyState
      illustration="offline"
      title={t('shared.crashTitle')}
      message={t('shared.crashMessage')}
      action={{label: t('shared.crashAction'), onPress: recover}}
    />
  );
}
