import type {Notification} from '@turnout/contract';
import {openNotificationSocket} from './notificationSocket';
import type {PushService} from './push';
import {createChannel, type Subscribe, type Unsubscribe} from './subscription';

export interface PushBackend {
  serverUrl: string;
  /** Hears the session's token, or null: straight away, then on each change. */
  watchSession: Subscribe<string | null>;
  saveDeviceToken(token: string): Promise<unknown>;
  /** The latest page, newest first. */
  listNotifications(): Promise<readonly Notification[]>;
}

type Deliver = (notification: Notification) => void;

/** Push with no vendor: our own server's socket, for as long as the app runs. */
export function createSocketPush(
  backend: PushBackend,
  showLocal: PushService['showLocal'],
): PushService {
  const received = createChannel<Notification>(deliver =>
    followSessions(backend, deliver),
  );
  return {
    async register(token) {
      await backend.saveDeviceToken(token);
    },
    onReceive: received.subscribe,
    showLocal,
  };
}

function followSessions(backend: PushBackend, deliver: Deliver): Unsubscribe {
  let current: {token: string; stop: Unsubscribe} | null = null;
  const stopWatching = backend.watchSession(token => {
    if (token !== current?.token) {
      current?.stop();
      current = token ? {token, stop: receive(backend, token, deliver)} : null;
    }
  });
  return () => {
    stopWatching();
    current?.stop();
  };
}

function receive(
  backend: PushBackend,
  token: string,
  deliver: Deliver,
): Unsubscribe {
  const delivered = new Set<string>();
  /** What the list held when the session began, which is not news. */
  let earlier: Set<string> | undefined;
  let hasEnded = false;

  function deliverOnce(notification: Notification): void {
    if (!hasEnded && !delivered.has(notification.id)) {
      delivered.add(notification.id);
      deliver(notification);
    }
  }

  async function catchUp(): Promise<void> {
    // A failure loses nothing: the list keeps every item.
    const latest = await backend.listNotifications().catch(() => null);
    if (latest) {
      const old = (earlier ??= new Set(latest.map(({id}) => id)));
      const missed = latest.filter(({id, read}) => !read && !old.has(id));
      missed.reverse().forEach(deliverOnce);
    }
  }

  const firstListing = catchUp();
  const closeSocket = openNotificationSocket({
    serverUrl: backend.serverUrl,
    token,
    onConnect: () => firstListing.then(catchUp),
    onNotification: deliverOnce,
  });
  return () => {
    hasEnded = true;
    closeSocket();
  };
}
