import {showToast} from '../../components/feedback/showToast';
import type {AlertService} from '../alerts';
import type {LocalNotification, PushService} from '../push';
import {createChannel} from '../subscription';

/** A longer timer overflows and fires at once. */
const LONGEST_TIMER_MS = 2 ** 31 - 1;

interface BrowserAlerts extends AlertService {
  show: PushService['showLocal'];
}

/** Alerts are toasts, which need no permission and last as long as the tab. */
export function createBrowserAlerts(): BrowserAlerts {
  const taps = createChannel<string>();
  const shownBodies = new Map<string, string>();
  let timers: ReturnType<typeof setTimeout>[] = [];

  async function show({
    id,
    title,
    body,
    path,
  }: LocalNotification): Promise<void> {
    // A reminder comes from both the timer below and the server.
    if (shownBodies.get(id) === body) {
      return;
    }
    shownBodies.set(id, body);
    showToast({
      tone: 'info',
      title,
      detail: body,
      onPress: () => taps.emit(path),
    });
  }

  return {
    show,
    requestPermission: async () => true,
    onOpen: taps.subscribe,
    async setReminders(reminders) {
      timers.forEach(clearTimeout);
      timers = reminders.flatMap(reminder => {
        const wait = reminder.at.getTime() - Date.now();
        const isInReach = wait > 0 && wait <= LONGEST_TIMER_MS;
        return isInReach ? setTimeout(() => show(reminder), wait) : [];
      });
    },
    async clear() {
      timers.forEach(clearTimeout);
    },
  };
}
