import type {UseMutationResult} from '@tanstack/react-query';
import type {ApiError} from '@turnout/contract';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/feedback/Notice';
import {problemText} from '../../utils/problemText';

interface WriteFailureProps<Result, Variables> {
  write: UseMutationResult<Result, ApiError, Variables>;
}

/** Why a write failed, with Retry after a timeout. */
export function WriteFailure<Result, Variables>({
  write,
}: WriteFailureProps<Result, Variables>): ReactElement | null {
  const {t} = useTranslation();
  if (!write.isError) {
    return null;
  }
  const retry = {
    label: t('common.retry'),
    onPress: () => write.mutate(write.variables),
  };

  return (
    <Notice
      tone="error"
      message={problemText(write.error)}
      action={write.error.code === 'timed_out' ? retry : undefined}
    />
  );
}
