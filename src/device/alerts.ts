import type {LocalNotification} from './push';
import type {Subscribe} from './subscription';

export interface Reminder extends LocalNotification {
  /** By the device's clock. One that is already past is left out. */
  at: Date;
}

export interface AlertService {
  /** Prompts unless the user has decided. Says whether alerts may be shown. */
  requestPermission(): Promise<boolean>;
  /** Hears the path of a tapped notification, even one that launched the app. */
  onOpen: Subscribe<string>;
  /** Replaces every reminder on the device; an empty list clears them. */
  setReminders(reminders: readonly Reminder[]): Promise<void>;
  /** For sign-out: removes the reminders and whatever is still on show. */
  clear(): Promise<void>;
}
