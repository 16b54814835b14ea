import {isCheckInOpen, phaseOf} from '@turnout/contract';
import {cancelDates} from './cancelDates';
import type {Context} from './context';
import type {EventRow} from './eventRows';
import {notifyOfEvent} from './notify';
import {recount} from './seats';
import {settleCheckIns} from './settleCheckIns';

function end(context: Context, event: EventRow): void {
  const {registrations} = context.db;
  const eventId = event.id;
  settleCheckIns(
    context,
    event,
    registrations.all({eventId, state: 'checked_in'}),
  );
  registrations.update({eventId, state: 'waiting'}, {state: 'withdrawn'});
  registrations.update({eventId, state: 'registered'}, {state: 'no_show'});
  recount(context, event);
  event.status = 'finished';
}

function remind(context: Context, event: EventRow): void {
  event.reminded = true;
  context.db.registrations
    .all({eventId: event.id, state: 'registered'})
    .forEach(({userId}) => notifyOfEvent(context, 'reminder', event, userId));
}

function isOrphaned({db}: Context, {venueId, hostUserId}: EventRow): boolean {
  return (
    db.venues.has({id: venueId, archived: true}) ||
    (hostUserId !== null && db.users.has({id: hostUserId, suspended: true}))
  );
}

export function runDueWork(context: Context): void {
  const {db, now} = context;
  for (const event of db.events.all({status: 'scheduled'})) {
    const phase = phaseOf(event, now);
    if (phase === 'ended') {
      end(context, event);
    } else if (phase === 'upcoming' && isOrphaned(context, event)) {
      cancelDates(context, [event], null);
    } else if (!event.reminded && isCheckInOpen(event, now)) {
      remind(context, event);
    }
  }

  const {requestResults, resetCodes, invitationSends, attempts} = db;
  for (const table of [requestResults, resetCodes, invitationSends, attempts]) {
    table.remove({}, ({expiresAt}) => expiresAt <= now);
  }
}
