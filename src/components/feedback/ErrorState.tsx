import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, type EmptyStateProps} from './EmptyState';
import {useAnnouncement} from './useAnnouncement';

interface ErrorStateProps extends Pick<EmptyStateProps, 'compact'> {
  message: string;
  onRetry: () => void;
}

export function ErrorState({
  message,
  onRetry,
  compact,
}: ErrorStateProps): ReactElement {
  const {t} = useTranslation();
  useAnnouncement(message);

  return (
    <EmptyState
      illustration="offline"
      title={t('common.errorTitle')}
      message={message}
      action={{label: t('common.retry'), onPress: onRetry}}
      compact={compact}
    />
  );
}
