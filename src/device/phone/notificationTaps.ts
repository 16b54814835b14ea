import notifee, {
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {createChannel, type Subscribe} from '../subscription';

export function watchNotificationTaps(): Subscribe<string> {
  /** A tap from before anything listened, like one that launched the app. */
  let waitingPath: string | undefined;
  let open: ((path: string) => void) | undefined;

  function openWaitingPath(): void {
    if (open && waitingPath) {
      open(waitingPath);
      waitingPath = undefined;
    }
  }

  function tap(notification: Notification | undefined): void {
    const path = notification?.data?.path;
    if (typeof path === 'string') {
      waitingPath = path;
      openWaitingPath();
    }
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      tap(detail.notification);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  // iOS sends the launching tap as an event too, so asking would repeat it.
  if (Platform.OS === 'android') {
    void notifee
      .getInitialNotification()
      .then(launch => tap(launch?.notification));
  }

  return createChannel<string>(listener => {
    open = listener;
    openWaitingPath();
    return () => {
      open = undefined;
    };
  }).subscribe;
}
