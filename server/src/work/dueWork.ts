import {endDueEvents} from '../attendance/endDueEvents';
import {openContext, type Context, type Resources} from '../context';
import {cancelOrphanedEvents} from '../events/cancelOrphanedEvents';
import {sendReminders} from '../notifications/sendReminders';

const intervalMs = 5000;

const expiringTables = [
  'requestResults',
  'resetCodes',
  'emailConfirmations',
  'invitationSends',
] as const;

async function dropExpiredRows({db, now}: Context): Promise<void> {
  for (const table of expiringTables) {
    await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
}

const sweeps = [
  endDueEvents,
  cancelOrphanedEvents,
  sendReminders,
  dropExpiredRows,
];

export interface DueWork {
  /** Resolves once all that is due by the clock has been done. */
  run(): Promise<void>;
  stop(): Promise<void>;
}

/** Every server sweeps; row locks make each piece of work happen once. */
export function startDueWork(resources: Resources): DueWork {
  let latest = Promise.resolve();
  let waiting = 0;

  async function sweepAll(): Promise<void> {
    for (const sweep of sweeps) {
      await sweep(openContext(resources)).catch((err: unknown) =>
        resources.log.error({err, sweep: sweep.name}, 'sweep failed'),
      );
    }
    waiting -= 1;
  }

  function run(): Promise<void> {
    waiting += 1;
    latest = latest.then(sweepAll);
    return latest;
  }

  const timer = setInterval(() => waiting === 0 && run(), intervalMs);
  void run();
  return {
    run,
    stop: () => {
      clearInterval(timer);
      return latest;
    },
  };
}
