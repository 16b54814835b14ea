import type {ApiError} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/feedback/EmptyState';
import {ErrorState} from '../../components/feedback/ErrorState';
import {problemText} from '../../utils/problemText';

interface ReadFailureProps {
  error: ApiError;
  onRetry(): unknown;
  /** Offered in place of Retry when the thing is gone. */
  onBack?(): void;
  compact?: boolean;
}

export function ReadFailure({
  error,
  onRetry,
  onBack,
  compact,
}: ReadFailureProps): ReactElement {
  const {t} = useTranslation();

  if (error.code === 'not_found' && onBack) {
    return (
      <EmptyState
        illustration="gone"
        title={problemText(error)}
        message={t('shared.goneMessage')}
        action={{label: t('shared.goBack'), onPress: onBack}}
        compact={compact}
      />
    );
  }
  return (
    <ErrorState
      message={problemText(error)}
      onRetry={() => onRetry()}
      compact={compact}
    />
  );
}
