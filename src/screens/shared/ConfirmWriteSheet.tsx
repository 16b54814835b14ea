import type {UseMutationResult} from '@tanstack/react-query';
import type {ComponentProps, ReactElement} from 'react';
import {ConfirmSheet} from '../../components/sheets/ConfirmSheet';
import {useIsOffline} from '../../store/connection';
import {problemText} from '../../utils/problemText';

interface ConfirmWriteSheetProps extends ComponentProps<typeof ConfirmSheet> {
  write: Pick<UseMutationResult, 'isPending' | 'error' | 'reset'>;
}

/** Asks before a write, then shows it running or why it failed. */
export function ConfirmWriteSheet({
  write,
  ...sheet
}: ConfirmWriteSheetProps): ReactElement {
  return (
    <ConfirmSheet
      loading={write.isPending}
      disabled={useIsOffline()}
      error={write.error ? problemText(write.error) : undefined}
      onClosed={write.reset}
      {...sheet}
    />
  );
}
