import {
  endOf,
  localDaysBetween,
  toLocalDay,
  toLocalTime,
  type Instant,
  type LocalDay,
  type Slot,
} from '@turnout/contract';
import {i18n} from '../../translations';

// Dates follow the device's locale, in the time zone given.

export function deviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

// Making a formatter costs far more than using one, and lists use many.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatInstant(
  instant: Instant,
  timeZone: string,
  parts: Intl.DateTimeFormatOptions,
): string {
  const key = timeZone + JSON.stringify(parts);
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(undefined, {...parts, timeZone});
  formatters.set(key, formatter);
  return formatter.format(new Date(instant));
}

/** 12 May 2027, for what happened to the reader rather than at a venue. */
export function formatDate(instant: Instant): string {
  return formatInstant(instant, deviceTimeZone(), {dateStyle: 'medium'});
}

/** 18:00, or 6:00 PM, which stays on one line. */
export function formatTime(instant: Instant, timeZone: string): string {
  const time = formatInstant(instant, timeZone, {timeStyle: 'short'});
  return time.replace(/\s/g, '\u00a0');
}

/** 18, or 6 PM */
export function formatHour(instant: Instant, timeZone: string): string {
  return formatInstant(instant, timeZone, {hour: 'numeric'});
}

/** 18:00–19:30, 6:00–7:30 PM, or 11:00 AM–1:00 PM */
export function formatHours(slot: Slot, timeZone: string): string {
  const from = formatTime(slot.start, timeZone);
  const to = formatTime(endOf(slot), timeZone);
  const [period = ''] = /\s\D+$/.exec(to) ?? [];
  return i18n.t('format.range', {from: from.replace(period, ''), to});
}

/** Tue 8 Jun, unless other parts are asked for. */
export function formatDay(
  day: LocalDay,
  parts: Intl.DateTimeFormatOptions = {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  },
): string {
  return formatInstant(day, 'UTC', parts);
}

/** 8 Jun */
export function formatShortDay(day: LocalDay): string {
  return formatDay(day, {day: 'numeric', month: 'short'});
}

const NEAR_DAYS = [
  'format.yesterday',
  'format.today',
  'format.tomorrow',
] as const;

/** Today, Tomorrow, Tue 8 Jun, or 8 Jun 2026 when it is long ago. */
export function formatDayNear(day: LocalDay, today: LocalDay): string {
  const daysAhead = localDaysBetween(today, day);
  const name = NEAR_DAYS[daysAhead + 1];
  if (name) {
    return i18n.t(name);
  }
  return formatDay(day, daysAhead < -300 ? {dateStyle: 'medium'} : undefined);
}

function onItsDay(
  instant: Instant,
  time: string,
  timeZone: string,
  now: Date,
): string {
  const day = formatDayNear(
    toLocalDay(instant, timeZone),
    toLocalDay(now, timeZone),
  );
  return i18n.t('format.dayAndTime', {day, time});
}

/** Today, 18:00 */
export function formatStart(
  start: Instant,
  timeZone: string,
  now: Date,
): string {
  return onItsDay(start, formatTime(start, timeZone), timeZone, now);
}

/** Today, 18:00–19:30 */
export function formatSlot(slot: Slot, timeZone: string, now: Date): string {
  return onItsDay(slot.start, formatHours(slot, timeZone), timeZone, now);
}

/** "Chicago time", where the device's clock would read otherwise. */
export function timeZoneNote(
  instant: Instant,
  timeZone: string,
): string | null {
  if (
    toLocalTime(instant, timeZone) === toLocalTime(instant, deviceTimeZone())
  ) {
    return null;
  }
  const place = timeZone.replace(/.*\//, '').replace(/_/g, ' ');
  return i18n.t('format.timeZone', {place});
}
