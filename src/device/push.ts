import type {Notification} from '@turnout/contract';
import type {Subscribe} from './subscription';

/** A notification put into words, ready to be shown. */
export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The screen that a tap opens, such as `/events/ID`. */
  path: string;
}

export interface PushService {
  /** Stores this device's token on the signed-in user. */
  register(token: string): Promise<void>;
  /** Hears each new notification of the signed-in user once. */
  onReceive: Subscribe<Notification>;
  showLocal(notification: LocalNotification): Promise<void>;
}
