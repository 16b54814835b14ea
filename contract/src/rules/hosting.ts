import {addHours} from 'date-fns/addHours';
import {subMinutes} from 'date-fns/subMinutes';
import {refuse, refuseIf} from '../errors/ApiError';
import type {Problem} from '../errors/problems';
import {limits} from '../limits';
import type {Category} from '../schemas/events';
import type {EventDraft} from '../schemas/hosting';
import type {Venue} from '../schemas/venues';
import {overlapProblem, type Booking} from './schedule';
import {freeStarts, seriesDates} from './series';
import {
  overProblem,
  withoutSeconds,
  type Instant,
  type TimedEvent,
} from './time';

export const userCategories: readonly Category[] = ['play', 'training'];

export function latestStart(now: Date): Date {
  return addHours(now, limits.weeksAhead * 7 * 24);
}

export function startProblem(start: Instant, now: Date): Problem | null {
  const instant = new Date(start);
  if (instant < subMinutes(withoutSeconds(now), limits.startGraceMin)) {
    return {code: 'start_in_past'};
  }
  return instant > latestStart(now) ? {code: 'start_too_far'} : null;
}

export interface HostingFacts {
  venue: Pick<Venue, 'allowsUserEvents' | 'clubId' | 'timeZone'>;
  /** Whether the author manages the draft's host club. */
  managesClub: boolean;
  /** The author's own upcoming events. */
  upcomingCount: number;
  bookings: Booking[];
}

function hostProblem(
  draft: EventDraft,
  {venue, managesClub}: HostingFacts,
): Problem | null {
  if (draft.hostClubId === null) {
    return venue.allowsUserEvents ? null : {code: 'venue_restricted'};
  }
  if (!managesClub) {
    return {code: 'not_club_manager'};
  }
  return venue.clubId === draft.hostClubId ? null : {code: 'not_club_venue'};
}

export type EventKind = Pick<
  EventDraft,
  'hostClubId' | 'category' | 'inviteOnly'
>;

/** Users host play and training; what a club hosts is open to all. */
export function kindProblem(event: EventKind): Problem | null {
  if (event.hostClubId !== null) {
    return event.inviteOnly ? {code: 'club_event_private'} : null;
  }
  return userCategories.includes(event.category)
    ? null
    : {code: 'category_for_clubs'};
}

/** The starts of the events that a draft creates. Throws if it is refused. */
export function planStarts(
  draft: EventDraft,
  facts: HostingFacts,
  now: Date,
): Date[] {
  const {bookings, venue, upcomingCount} = facts;
  refuseIf(
    hostProblem(draft, facts) ??
      kindProblem(draft) ??
      startProblem(draft.start, now) ??
      overlapProblem(draft, bookings, venue.timeZone),
  );
  const starts = freeStarts(
    seriesDates(draft, draft.repeatWeeks ?? 1, bookings, venue.timeZone),
  );
  starts.forEach(start => refuseIf(startProblem(start, now)));
  const hosted = upcomingCount + starts.length;
  if (draft.hostClubId === null && hosted > limits.upcomingEventsPerHost) {
    refuse('too_many_events');
  }
  return starts;
}

interface NewEvent extends Omit<
  EventDraft,
  'start' | 'repeatWeeks' | 'hostPlays'
> {
  hostUserId: string | null;
  /** 1 when the host takes a seat. */
  registeredCount: number;
}

/** What every date of a draft is stored with. A club event has no host user. */
export function newEventFrom(draft: EventDraft, authorId: string): NewEvent {
  const {start, repeatWeeks, hostPlays, ...fields} = draft;
  return draft.hostClubId === null
    ? {...fields, hostUserId: authorId, registeredCount: Number(hostPlays)}
    : {...fields, hostUserId: null, registeredCount: 0};
}

export function announceProblem(
  event: TimedEvent,
  alreadySent: number,
  now: Date,
): Problem | null {
  const isSpent = alreadySent >= limits.announcementsPerEvent;
  return (
    overProblem(event, now) ??
    (isSpent ? {code: 'too_many_announcements'} : null)
  );
}
