import {useEffect} from 'react';
import {useActivities} from '../activities';
import {useServices} from '../useServices';
import {remindersFor} from './localNotifications';

/** Replaces the device's check-in reminders whenever the activities are read. */
export function useReminders(): void {
  const {clock, device} = useServices();
  const {data, dataUpdatedAt, isSuccess, isFetchedAfterMount} =
    useActivities('upcoming');
  // Not a stored copy: the server's time is unknown until it has answered.
  const synced = isSuccess && isFetchedAfterMount ? data : null;

  useEffect(() => {
    if (synced) {
      const deviceLeadMs = Date.now() - clock.now().getTime();
      // After a refusal by the system, the next sync tries again.
      device.alerts
        .setReminders(remindersFor(synced, deviceLeadMs))
        .catch(() => null);
    }
  }, [synced, dataUpdatedAt, clock, device]);
}
