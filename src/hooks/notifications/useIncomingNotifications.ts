import {celebratedTypes, type Notification} from '@turnout/contract';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useThrottledCallback} from 'use-debounce';
import {refreshReads} from '../api/useWrite';
import {useServices} from '../useServices';
import {useMarkRead} from './inbox';
import {toLocalNotification} from './localNotifications';

const BURST_MS = 500;

function getsCelebration({type}: Notification): boolean {
  return (
    celebratedTypes.includes(type) && AppState.currentState !== 'background'
  );
}

/** Shows each notification as it arrives, and brings the open screens up to date. */
export function useIncomingNotifications(): void {
  const {clock, device} = useServices();
  const {mutate: markRead} = useMarkRead();
  const refresh = useThrottledCallback(() => refreshReads(), BURST_MS);

  useEffect(() => {
    const latestIdByPath = new Map<string, string>();
    const stopReceiving = device.push.onReceive(notification => {
      void refresh();
      if (!getsCelebration(notification)) {
        const local = toLocalNotification(notification, clock.now());
        latestIdByPath.set(local.path, notification.id);
        // The system may refuse to show it, and the list has it anyway.
        device.push.showLocal(local).catch(() => null);
      }
    });
    const stopHearingTaps = device.alerts.onOpen(path => {
      const id = latestIdByPath.get(path);
      if (id) {
        markRead(id);
      }
    });
    return () => {
      stopReceiving();
      stopHearingTaps();
    };
  }, [clock, device, markRead, refresh]);
}
