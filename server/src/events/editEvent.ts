import {
  planEdits,
  timeChanged,
  timeChangeNotice,
  type Edit,
  type EditableEvent,
  type EditFacts,
  type ParsedInput,
  type SeriesScope,
} from '@turnout/contract';
import {isEqual} from 'date-fns/isEqual';
import {sql} from 'kysely';
import {fillSeats} from '../attendance/seats';
import type {UserContext} from '../context';
import {tellAudience} from './audience';
import {lockVenue, readBookings} from './bookings';
import {closeToOutsiders} from './closeToOutsiders';
import {
  lockSeriesPart,
  requireOrganizer,
  viewEvent,
  type EventRow,
} from './eventRows';

type Editable = EventRow & EditableEvent;

async function lockAndGatherFacts(
  context: UserContext,
  {id, venueId}: EventRow,
  scope: SeriesScope,
): Promise<EditFacts<Editable>> {
  const {timeZone} = await lockVenue(context, venueId);
  const {event, following} = await lockSeriesPart(context, id, scope);
  const editedIds = [id, ...following.map(date => date.id)];
  const bookings = await readBookings(context, venueId);
  const checkIns = await context.db
    .selectFrom('registrations')
    .select('eventId')
    .distinct()
    .where('eventId', 'in', editedIds)
    .where('checkInAt', 'is not', null)
    .execute();

  const toEditable = (date: EventRow): Editable => ({
    ...date,
    anyoneCheckedIn: checkIns.some(({eventId}) => eventId === date.id),
  });
  return {
    event: toEditable(event),
    following: following.map(toEditable),
    bookings: bookings.filter(booking => !editedIds.includes(booking.id)),
    timeZone,
  };
}

async function saveEdit(
  context: UserContext,
  {before, after}: Edit<Editable>,
): Promise<void> {
  const {
    title,
    category,
    start,
    durationMin,
    capacity,
    description,
    inviteOnly,
  } = after;
  const reminded = before.reminded && isEqual(before.start, start);
  await context.db
    .updateTable('events')
    .set({title, category, start, durationMin})
    .set({capacity, description, inviteOnly, reminded})
    .where('id', '=', after.id)
    .execute();
  if (inviteOnly && !before.inviteOnly) {
    await closeToOutsiders(context, after.id);
  }
  await fillSeats(context, after);
}

function tellOfNewTimes(
  context: UserContext,
  edits: Edit<Editable>[],
): Promise<void> {
  const moved = edits
    .filter(({before, after}) => timeChanged(before, after))
    .map(({before, after}) => ({...after, before}));
  return tellAudience(context, moved, {
    actorId: context.userId,
    noticeFor: (event, dates) => timeChangeNotice(event, dates, event.before),
  });
}

export async function editEvent(
  context: UserContext,
  {params: {id}, body: {scope, ...changes}}: ParsedInput<'editEvent'>,
): Promise<void> {
  const event = await viewEvent(context, id);
  requireOrganizer(event);
  const facts = await lockAndGatherFacts(context, event, scope);
  const edits = planEdits(changes, facts, context.now);

  await sql`set constraints events_no_overlap deferred`.execute(context.db);
  await tellOfNewTimes(context, edits);
  for (const edit of edits) {
    await saveEdit(context, edit);
  }
}
