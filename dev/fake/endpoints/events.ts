import {
  announceProblem,
  bookedTitle,
  newEventFrom,
  noticedEvent,
  planEdits,
  planStarts,
  refuseIf,
  startedProblem,
  timeChanged,
  timeChangeNotice,
  type ParsedInput,
} from '@turnout/contract';
import {isEqual} from 'date-fns/isEqual';
import {v4 as uuid} from 'uuid';
import {cancelDates} from '../cancelDates';
import type {Handlers, UserContext} from '../context';
import {
  eventsWithin,
  followingDates,
  isVisible,
  organizedEvent,
  type EventRow,
} from '../eventRows';
import {tellAudience} from '../notify';
import {onEvent, readEvent} from '../readEvent';
import {fillSeats, setState} from '../seats';
import {tellFollowers} from './clubs';

function bookingsAt(context: UserContext, venueId: string): EventRow[] {
  const events = context.db.events.all({venueId});
  return eventsWithin(events, {from: new Date(0)}).map(event =>
    isVisible(context, event) ? event : {...event, title: bookedTitle},
  );
}

const createEvent: Handlers['createEvent'] = (context, {body: draft}) => {
  const {db, userId, now} = context;
  const hosted = db.events.all({hostUserId: userId, status: 'scheduled'});
  const facts = {
    venue: db.venues.get({id: draft.venueId, archived: false}),
    managesClub: db.clubManagers.has({clubId: draft.hostClubId ?? '', userId}),
    upcomingCount: hosted.filter(({start}) => start > now).length,
    bookings: bookingsAt(context, draft.venueId),
  };
  const starts = planStarts(draft, facts, now);

  const firstId = uuid();
  const seriesId = starts.length > 1 ? firstId : null;
  starts.forEach((start, index) => {
    const id = index === 0 ? firstId : uuid();
    const event = db.events.insert({
      ...newEventFrom(draft, userId),
      id,
      seriesId,
      start,
    });
    if (event.registeredCount > 0) {
      setState(context, event, userId, 'registered');
    }
  });
  if (draft.hostClubId) {
    tellFollowers(context, draft.hostClubId, firstId, starts.length);
  }
  return readEvent(context, firstId);
};

function closeToOutsiders({db, userId}: UserContext, eventId: string): void {
  db.inviteLinks
    .all({eventId})
    .filter(({senderId}) => senderId !== userId)
    .forEach(link => (link.turnedOff = true));
  db.invitations.remove({eventId}, ({fromUserId}) => fromUserId !== userId);
  db.registrations.remove({eventId, state: 'withdrawn'});
}

function editEvent(
  context: UserContext,
  event: EventRow,
  {body: {scope, ...changes}}: ParsedInput<'editEvent'>,
): void {
  const {db, userId, now} = context;
  const following = followingDates(context, event, scope);
  const editable = (date: EventRow): EventRow & {anyoneCheckedIn: boolean} => ({
    ...date,
    anyoneCheckedIn: db.registrations
      .all({eventId: date.id})
      .some(row => row.checkInAt),
  });
  const facts = {
    event: editable(event),
    following: following.map(editable),
    bookings: bookingsAt(context, event.venueId).filter(
      booking => ![event, ...following].includes(booking),
    ),
    timeZone: db.venues.get({id: event.venueId, archived: false}).timeZone,
  };
  const edits = planEdits(changes, facts, now);

  const moved = edits
    .filter(({before, after}) => timeChanged(before, after))
    .map(({before, after}) => ({...after, before}));
  tellAudience(context, moved, userId, (first, dates) =>
    timeChangeNotice(first, dates, first.before),
  );
  for (const {before, after} of edits) {
    const {id, start} = after;
    const reminded = before.reminded && isEqual(before.start, start);
    db.events.update({id}, {...changes, start, reminded});
    if (after.inviteOnly && !before.inviteOnly) {
      closeToOutsiders(context, id);
    }
    fillSeats(context, db.events.get({id}));
  }
}

function cancelEvent(
  context: UserContext,
  event: EventRow,
  {body: {scope, reason}}: ParsedInput<'cancelEvent'>,
): void {
  refuseIf(startedProblem(event, context.now));
  const dates = [event, ...followingDates(context, event, scope)];
  cancelDates(context, dates, context.userId, reason);
}

function announce(
  context: UserContext,
  event: EventRow,
  {body: {text}}: ParsedInput<'announce'>,
): void {
  const {db, userId, now} = context;
  const eventId = event.id;
  refuseIf(announceProblem(event, db.announcements.all({eventId}).length, now));
  db.announcements.insert({eventId, authorId: userId, text, createdAt: now});
  tellAudience(context, [event], userId, about => ({
    type: 'announcement',
    event: noticedEvent(about),
    text,
  }));
}

export const eventHandlers = {
  createEvent,
  getEvent: (context, {params}) => readEvent(context, params.id),
  editEvent: onEvent(organizedEvent, editEvent),
  cancelEvent: onEvent(organizedEvent, cancelEvent),
  announce: onEvent(organizedEvent, announce),
} satisfies Partial<Handlers>;
