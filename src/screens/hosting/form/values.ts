import {
  addLocalDays,
  eventDraftSchema,
  eventFieldsSchema,
  fromLocalTime,
  nextFreeStart,
  seriesScopeSchema,
  startProblem,
  toLocalTime,
  type EventDetail,
  type EventFields,
  type Slot,
} from '@turnout/contract';
import * as z from 'zod';
import {
  nextQuarterHour,
  USUAL_DURATION_MIN,
} from '../../venue/layout/freeSlots';

const fields = eventFieldsSchema.shape;

/** Digits as typed. Anything else becomes NaN, which the field's rule refuses. */
const typedNumber = z
  .string()
  .trim()
  .transform(text => {
    const digits = text.normalize('NFKC');
    return digits === '' ? null : Number(/^\d+$/.exec(digits)?.[0]);
  });

export const eventFormSchema = eventDraftSchema.required().extend({
  durationMin: typedNumber.pipe(fields.durationMin),
  capacity: typedNumber.pipe(fields.capacity),
  scope: seriesScopeSchema.unwrap(),
});

export type FormValues = z.input<typeof eventFormSchema>;
export type ParsedForm = z.output<typeof eventFormSchema>;

/** What an address may say of a new event's time. */
export interface TimeHints {
  start?: string;
  durationMin?: string;
}

export function hintedStart(hints: TimeHints, now: Date): string | undefined {
  const start = fields.start.safeParse(hints.start).data;
  return start && !startProblem(start, now) ? start : undefined;
}

/** Starts at the hinted time, or else at the next free one. */
export function blankValues(
  venueId: string,
  hints: TimeHints,
  bookings: Slot[],
  now: Date,
): FormValues {
  const durationMin = eventFormSchema.shape.durationMin
    .catch(USUAL_DURATION_MIN)
    .parse(hints.durationMin);
  const soon = {start: nextQuarterHour(now), durationMin};
  return {
    venueId,
    title: '',
    category: 'play',
    start:
      hintedStart(hints, now) ?? nextFreeStart(soon, bookings).toISOString(),
    durationMin: String(durationMin),
    capacity: '',
    description: '',
    inviteOnly: false,
    hostClubId: null,
    repeatWeeks: null,
    hostPlays: true,
    scope: 'this',
  };
}

export function valuesOf(event: EventDetail): FormValues {
  const {venueId, title, category, start, description, inviteOnly} = event;
  return {
    venueId,
    title,
    category,
    start,
    description,
    inviteOnly,
    durationMin: String(event.durationMin),
    capacity: String(event.capacity ?? ''),
    hostClubId: event.hostClubId,
    repeatWeeks: null,
    hostPlays: true,
    scope: 'this',
  };
}

/** The same game as one's own, the next time that its weekday and hour come round. */
export function rematchValues(event: EventDetail, now: Date): FormValues {
  const {timeZone} = event.venue;
  let time = toLocalTime(event.start, timeZone);
  let start: Date | null = null;
  while (!start || start <= now) {
    time = addLocalDays(time, 7);
    start = fromLocalTime(time, timeZone);
  }
  return {...valuesOf(event), hostClubId: null, start: start.toISOString()};
}

export function changedFields(
  before: EventFields,
  after: EventFields,
): Partial<EventFields> {
  const changed = eventFieldsSchema
    .keyof()
    .options.filter(field => before[field] !== after[field]);
  return Object.fromEntries(changed.map(field => [field, after[field]]));
}
