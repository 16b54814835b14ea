import {
  findClash,
  isConcerned,
  limits,
  type Attendee,
  type Earning,
} from '@turnout/contract';
import type {Reply, UserContext} from './context';
import {
  clubNameOf,
  followingDates,
  guestsOf,
  isOrganizer,
  isVisible,
  othersCompleted,
  placed,
  standingAt,
  visibleEvent,
  type EventRow,
} from './eventRows';
import {byStart} from './ordering';

type Detail = Reply<'getEvent'>;

export function ownRegistration(
  {db, userId}: UserContext,
  eventId: string,
): Detail['myRegistration'] {
  const own = db.registrations.find({eventId, userId});
  const queue = db.registrations.all({eventId, state: 'waiting'});
  return own ? {...own, waitingPlace: queue.indexOf(own) + 1 || null} : null;
}

/** Influence last. */
export function ownPoints(
  {db, userId}: UserContext,
  eventId: string,
): Earning[] {
  const rank = ({kind}: Earning): number => Number(kind === 'influence');
  return db.pointEntries
    .all({eventId, userId})
    .sort((a, b) => rank(a) - rank(b));
}

export function attendeesOf(
  context: UserContext,
  event: EventRow,
  list: 'going' | 'waiting',
): (Attendee & {seq: number})[] {
  const guests = guestsOf(context, event.id, list);
  return isOrganizer(context, event)
    ? guests
    : guests.map(guest => ({...guest, state: null}));
}

function ownClash({db, userId}: UserContext, event: EventRow): EventRow | null {
  const others = db.registrations
    .all({userId})
    .filter(({state}) => state === 'registered' || state === 'checked_in')
    .map(({eventId}) => db.events.get({id: eventId}))
    .filter(other => other !== event && other.status === 'scheduled');
  return (
    (event.status === 'scheduled' && findClash(event, byStart(others))) || null
  );
}

function organizerView(
  context: UserContext,
  event: EventRow,
): Detail['organizer'] {
  const registrations = context.db.registrations.all({eventId: event.id});
  return {
    checkedInCount: registrations.filter(row => row.checkInAt).length,
    othersCompleted: othersCompleted(context, event),
  };
}

export function readEvent(context: UserContext, eventId: string): Detail {
  const {db, userId} = context;
  const event = visibleEvent(context, eventId);
  const organizes = isOrganizer(context, event);
  const hearsNews =
    organizes || isConcerned(standingAt(context, eventId, userId));
  const invitation = db.invitations.find({eventId, toUserId: userId});
  const later = followingDates(context, event, 'following');
  return {
    ...placed(context, event),
    hostUser: event.hostUserId ? db.users.get({id: event.hostUserId}) : null,
    hostClubName: clubNameOf(context, event.hostClubId),
    laterDates: later.filter(date => isVisible(context, date)).length,
    attendees: attendeesOf(context, event, 'going').slice(
      0,
      limits.attendeesInDetail,
    ),
    waitingCount: guestsOf(context, eventId, 'waiting').length,
    announcements: hearsNews ? db.announcements.all({eventId}).reverse() : [],
    organizer: organizes ? organizerView(context, event) : null,
    myRegistration: ownRegistration(context, eventId),
    myInvitation: invitation
      ? {...invitation, from: db.users.get({id: invitation.fromUserId})}
      : null,
    myPoints: ownPoints(context, eventId),
    myClash: ownClash(context, event),
  };
}

/** A handler that acts on the event in its path, then answers with it. */
export function onEvent<Input extends {params: {id: string}}>(
  find: (context: UserContext, id: string) => EventRow,
  act: (context: UserContext, event: EventRow, input: Input) => void,
): (context: UserContext, input: Input) => Detail {
  return (context, input) => {
    act(context, find(context, input.params.id), input);
    return readEvent(context, input.params.id);
  };
}
