import type {WriteName} from '@turnout/contract';
import {useEffect} from 'react';
import type {AlertService} from '../../device/alerts';
import {useAlertSetup} from '../../store/alertSetup';
import {onWriteDone, refreshReads} from '../api/useWrite';
import {useServices} from '../useServices';

/** After any of these there is something to be told about. */
const occasions: WriteName[] = [
  'register',
  'acceptInvitation',
  'joinWaitingList',
  'followClub',
  'createEvent',
];

async function askOnce(alerts: AlertService): Promise<void> {
  await useAlertSetup.restored;
  if (useAlertSetup.getState().hasAskedForPermission) {
    return;
  }
  useAlertSetup.setState({hasAskedForPermission: true});
  if (await alerts.requestPermission().catch(() => false)) {
    // Reminders that were set before the answer may have been refused.
    await refreshReads(['listActivities']);
  }
}

/** Asks to show notifications when they first matter, never at launch. */
export function usePermissionPrompt(): void {
  const {alerts} = useServices().device;
  useEffect(
    () =>
      onWriteDone(name => {
        if (occasions.includes(name)) {
          void askOnce(alerts);
        }
      }),
    [alerts],
  );
}
