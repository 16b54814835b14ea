import {
  ApiError,
  planEdits,
  planStarts,
  startOf,
  type CalendarEntry,
  type EventDetail,
  type EventFields,
  type Venue,
} from '@turnout/contract';
import * as z from 'zod';
import {
  changedFields,
  eventFormSchema,
  type FormValues,
  type ParsedForm,
} from './values';

// The form runs the server's own rules on the calendar it has, as one types.

/** Throws what the server would refuse the draft with. */
export type Rehearsal = (
  draft: ParsedForm,
  calendar: CalendarEntry[],
  now: Date,
) => void;

export function rehearseCreation(venue: Venue): Rehearsal {
  // Who manages what, and how much one hosts, is left to the server.
  return (draft, bookings, now) =>
    planStarts(
      draft,
      {venue, bookings, managesClub: true, upcomingCount: 0},
      now,
    );
}

export function rehearseEdit(
  detail: EventDetail,
  opened: EventFields,
): Rehearsal {
  const event = {
    ...detail,
    start: startOf(detail),
    anyoneCheckedIn: Boolean(detail.organizer?.checkedInCount),
  };
  return (draft, calendar, now) => {
    const others = calendar.filter(each => each.booked || each.id !== event.id);
    const movesAlong = (entry: CalendarEntry): boolean =>
      draft.scope === 'following' &&
      !entry.booked &&
      entry.seriesId === event.seriesId &&
      startOf(entry) > event.start;
    const following = others.filter(movesAlong).map(entry => ({
      ...event,
      ...entry,
      start: startOf(entry),
      anyoneCheckedIn: false,
    }));
    const bookings = others.filter(entry => !movesAlong(entry));
    const {timeZone} = event.venue;
    planEdits(
      changedFields(opened, draft),
      {event, following, bookings, timeZone},
      now,
    );
  };
}

/** A clash shows while the other fields are still unfinished. */
const unfinishedSchema = eventFormSchema.extend({
  title: z.string(),
  description: z.string(),
  capacity: eventFormSchema.shape.capacity.catch(null),
});

export function draftOf(values: FormValues): ParsedForm | undefined {
  return unfinishedSchema.safeParse(values).data;
}

export function refusalOf(attempt: () => void): ApiError | null {
  try {
    attempt();
    return null;
  } catch (error) {
    if (error instanceof ApiError) {
      return error;
    }
    throw error;
  }
}
