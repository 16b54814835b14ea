import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, type EmptyStateProps} from './EmptyState';
import {useAnnouncement} from './useAnnouncement';

interface ErrorStateProps extends Pick<EmptyStateProps, 'compact'> {
  message: string;
  onRetry: () => void;
  retrying?: boolean;
}

export function ErrorState({
  message,
  onRetry,
  retrying,
  compact,
}: ErrorStateProps): ReactElement {
  const {t} = useTranslation();
  useAnnouncement(message);

  return (
    <EmptyState
      illustration="offline"
      title={t('common.errorTitle')}
      message={message}
      action={{label: t('common.retry'), onPress: onRetry, loading: retrying}}
      compact={compact}
    />
  );
}
