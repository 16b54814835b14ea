import {useEffect} from 'react';
import {useActivities} from '../activities';
import {useServices} from '../useServices';
import {remindersFor} from './localNotifications';

/** Replaces the device's check-in reminders whenever the activities are read. */
export function useReminders(): void {
  const {clock, device} = useServices();
  const {data, dataUpdatedAt} = useActivities('upcoming');

  useEffect(() => {
    if (data) {
      const deviceLeadMs = Date.now() - clock.now().getTime();
      // After a refusal by the system, the next sync tries again.
      device.alerts
        .setReminders(remindersFor(data, deviceLeadMs))
        .catch(() => null);
    }
  }, [data, dataUpdatedAt, clock, device]);
}
