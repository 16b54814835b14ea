import type {Notification, SocketEvents} from '@turnout/contract';
import type {Socket} from 'socket.io-client';
import type {Unsubscribe} from './subscription';

const FIRST_RETRY_MS = 250;
const LONGEST_RETRY_MS = 15_000;

interface SocketOptions {
  serverUrl: string;
  token: string;
  onConnect(): void;
  onNotification(notification: Notification): void;
}

/** Keeps a socket to the server open until it is told to stop. */
export function openNotificationSocket({
  serverUrl,
  token,
  onConnect,
  onNotification,
}: SocketOptions): Unsubscribe {
  let socket: Socket<SocketEvents> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let isClosed = false;

  // socket.io retries a lost connection, but not one that the server refused
  // or ended, which it also does while its database is down.
  function retry(): void {
    if (!isClosed && !socket?.active) {
      const delay = FIRST_RETRY_MS * 2 ** failures++;
      retryTimer = setTimeout(connect, Math.min(delay, LONGEST_RETRY_MS));
    }
  }

  function connect(): void {
    import('socket.io-client').then(({io}) => {
      if (isClosed) {
        return;
      }
      socket = io(serverUrl, {
        auth: {token},
        transports: ['websocket'],
        forceNew: true,
        reconnectionDelay: FIRST_RETRY_MS,
      });
      socket
        .on('connect', () => {
          failures = 0;
          onConnect();
        })
        .on('notification', onNotification)
        .on('connect_error', retry)
        .on('disconnect', retry);
    }, retry);
  }

  connect();
  return () => {
    isClosed = true;
    clearTimeout(retryTimer);
    socket?.disconnect();
  };
}
