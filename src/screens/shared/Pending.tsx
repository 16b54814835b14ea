import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {SkeletonList} from '../../components/feedback/SkeletonList';
import {ReadFailure} from './ReadFailure';

export interface PendingProps {
  read: Pick<UseQueryResult, 'error' | 'refetch'>;
  onBack?(): void;
  compact?: boolean;
}

/** Stands in for a read that has no data: a skeleton, or why it failed. */
export function Pending({read, ...props}: PendingProps): ReactElement {
  return read.error ? (
    <ReadFailure error={read.error} onRetry={read.refetch} {...props} />
  ) : (
    <SkeletonList count={props.compact ? 2 : 4} />
  );
}
