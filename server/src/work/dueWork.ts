import {endDueEvents} from '../attendance/endDueEvents';
import {openContext, type Context, type Resources} from '../context';
import {cancelOrphanedEvents} from '../events/cancelOrphanedEvents';
import {sendReminders} from '../notifications/sendReminders';
import {repeat, type Routine} from './repeat';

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

/** Every server sweeps; row locks make each piece of work happen once. */
export function startDueWork(resources: Resources): Routine {
  return repeat(async stopping => {
    for (const sweep of sweeps) {
      await sweep({...openContext(resources), stopping}).catch((err: unknown) =>
        resources.log.error({err, sweep: sweep.name}, 'sweep failed'),
      );
    }
  }, intervalMs);
}
