import {groupBySeries, isCheckInOpen, phaseOf} from '@turnout/contract';
import {cancelDates} from './cancelDates';
import type {Context} from './context';
import type {EventRow} from './eventRows';
import {notifyOfEvent} from './notify';
import {byStart} from './ordering';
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
  const orphaned = db.events
    .all({status: 'scheduled'})
    .filter(event => phaseOf(event, now) === 'upcoming')
    .filter(event => isOrphaned(context, event));
  for (const dates of groupBySeries(byStart(orphaned))) {
    cancelDates(context, dates, null);
  }

  for (const event of db.events.all({status: 'scheduled'})) {
    if (phaseOf(event, now) === 'ended') {
      end(context, event);
    } else if (!event.reminded && isCheckInOpen(event, now)) {
      remind(context, event);
    }
  }

  const {requestResults, resetCodes, invitationSends, attempts} = db;
  for (const table of [requestResults, resetCodes, invitationSends, attempts]) {
    table.remove({}, ({expiresAt}) => expiresAt <= now);
  }
}
