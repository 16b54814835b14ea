import type {ComponentProps, ReactElement} from 'react';
import {InfoRow} from '../../components/content/InfoRow';
import {useIsOffline} from '../../store/connection';

/** A row that changes data, and so is disabled while offline. */
export function WriteRow(row: ComponentProps<typeof InfoRow>): ReactElement {
  return <InfoRow trailing={null} {...row} disabled={useIsOffline()} />;
}
