import {
  checkInProblem,
  endOf,
  holdsSeat,
  refuse,
  refuseIf,
  removeProblem,
  startedProblem,
  waitProblem,
  type ParsedInput,
} from '@turnout/contract';
import type {Handlers, UserContext} from '../context';
import {
  isOrganizer,
  isVisible,
  organizedEvent,
  placed,
  standingAt,
  visibleEvent,
  type EventRow,
} from '../eventRows';
import {notifyOfEvent} from '../notify';
import {inserted, paginate, starting} from '../ordering';
import {attendeesOf, onEvent, ownPoints, ownRegistration} from '../readEvent';
import {leaveEvent, setState, stopWaiting, takeSeat} from '../seats';
import {settleCheckIns} from '../settleCheckIns';

function unregister(context: UserContext, event: EventRow): void {
  const {userId, now} = context;
  if (holdsSeat(standingAt(context, event.id, userId).registration)) {
    refuseIf(startedProblem(event, now));
    leaveEvent(context, event, userId);
  }
}

function joinWaitingList(context: UserContext, event: EventRow): void {
  const standing = standingAt(context, event.id, context.userId);
  refuseIf(waitProblem(event, standing, context.now));
  if (standing.registration !== 'waiting') {
    setState(context, event, context.userId, 'waiting');
  }
}

function checkIn(
  context: UserContext,
  event: EventRow,
  {body: fix}: ParsedInput<'checkIn'>,
): void {
  const {db, userId, now} = context;
  const {venue} = placed(context, event);
  const state = standingAt(context, event.id, userId).registration;
  const otherCheckIns = db.registrations
    .all({userId, state: 'checked_in'})
    .map(({eventId}) => db.events.get({id: eventId}))
    .filter(other => other !== event);
  refuseIf(checkInProblem({event, venue, state, fix, otherCheckIns}, now));
  db.registrations.update(
    {eventId: event.id, userId, state: 'registered'},
    {state: 'checked_in', checkInAt: now},
  );
}

function checkOut(context: UserContext, event: EventRow): void {
  const {db, userId} = context;
  const own = db.registrations.find({eventId: event.id, userId});
  settleCheckIns(context, event, [
    own?.checkInAt ? own : refuse('not_checked_in'),
  ]);
}

function removeAttendee(
  context: UserContext,
  event: EventRow,
  {params: {userId}}: ParsedInput<'removeAttendee'>,
): void {
  if (userId === context.userId) {
    refuse('not_yourself');
  }
  const {registration} = standingAt(context, event.id, userId);
  refuseIf(removeProblem(event, registration, context.now));
  context.db.invitations.remove({eventId: event.id, toUserId: userId});
  leaveEvent(context, event, userId, 'removed');
  notifyOfEvent(context, 'removed', event, userId, context.userId);
}

const listActivities: Handlers['listActivities'] = (context, {query}) => {
  const {db, userId, now} = context;
  const joined = db.registrations
    .all({userId})
    .filter(({state}) => state !== 'withdrawn' && state !== 'removed')
    .map(({eventId}) => db.events.get({id: eventId}));
  const activities = [
    ...new Set([...joined, ...db.events.all({hostUserId: userId})]),
  ]
    .filter(event => isVisible(context, event))
    .map(event => ({
      event: placed(context, event),
      registration: ownRegistration(context, event.id),
      hosting: isOrganizer(context, event),
      allowsUserEvents: db.venues.get({id: event.venueId}).allowsUserEvents,
      points: ownPoints(context, event.id),
    }));

  const upcoming = activities.filter(
    ({event, registration}) =>
      endOf(event) > now && registration?.state !== 'completed',
  );
  const past = activities.filter(
    activity =>
      !upcoming.includes(activity) && activity.event.status !== 'cancelled',
  );
  return query.when === 'past'
    ? paginate(past, starting, 'desc', query)
    : paginate(upcoming, starting, 'asc', query);
};

export const attendanceHandlers = {
  register: onEvent(visibleEvent, takeSeat),
  unregister: onEvent(visibleEvent, unregister),
  joinWaitingList: onEvent(visibleEvent, joinWaitingList),
  leaveWaitingList: onEvent(visibleEvent, stopWaiting),
  checkIn: onEvent(visibleEvent, checkIn),
  checkOut: onEvent(visibleEvent, checkOut),
  removeAttendee: onEvent(organizedEvent, removeAttendee),
  listActivities,

  listAttendees(context, {params, query}) {
    const find = query.list === 'waiting' ? organizedEvent : visibleEvent;
    const attendees = attendeesOf(
      context,
      find(context, params.id),
      query.list,
    );
    return paginate(attendees, inserted, 'asc', query);
  },
} satisfies Partial<Handlers>;
