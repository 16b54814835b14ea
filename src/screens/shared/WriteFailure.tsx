import type {UseMutationResult} from '@tanstack/react-query';
import type {ApiError} from '@turnout/contract';
import type {ReactElement} from 'react';
import {LocationError} from '../../device/location';
import {LocationFailure} from './LocationFailure';
import {ProblemNotice} from './ProblemNotice';

interface WriteFailureProps<Result, Variables> {
  write: UseMutationResult<Result, ApiError | LocationError, Variables>;
}

/** Why a write failed, with Retry after a timeout. */
export function WriteFailure<Result, Variables>({
  write,
}: WriteFailureProps<Result, Variables>): ReactElement | null {
  if (!write.isError) {
    return null;
  }
  const {error, variables, mutate} = write;
  if (error instanceof LocationError) {
    return <LocationFailure error={error} />;
  }
  return (
    <ProblemNotice
      problem={error}
      onRetry={error.code === 'timed_out' ? () => mutate(variables) : undefined}
    />
  );
}
