import {formatInTimeZone} from 'date-fns-tz/formatInTimeZone';
import {getTimezoneOffset} from 'date-fns-tz/getTimezoneOffset';
import {millisecondsInDay} from 'date-fns/constants';
import type {Instant} from './time';

/** A day on a venue's calendar: `2027-03-09`. */
export type LocalDay = string;
/** A reading of a venue's wall clock: `2027-03-09T18:00`. */
export type LocalTime = string;

// Finding an offset is slow, and each row of a list asks for the same ones again.
const knownOffsets = new Map<string, number>();
const offsetsKept = 2000;

// Only the offset is taken from date-fns-tz. Its wall-clock conversions pass
// through the device's own zone and slip an hour when that zone's clocks change.
function offsetMs(instant: Instant | number, timeZone: string): number {
  const key = `${timeZone} ${new Date(instant).getTime()}`;
  const offset =
    knownOffsets.get(key) ??
    getTimezoneOffset(formatInTimeZone(instant, timeZone, 'xxx'));
  if (knownOffsets.size >= offsetsKept) {
    knownOffsets.clear();
  }
  knownOffsets.set(key, offset);
  return offset;
}

export function toLocalTime(instant: Instant, timeZone: string): LocalTime {
  const shifted = new Date(instant).getTime() + offsetMs(instant, timeZone);
  return new Date(shifted).toISOString().slice(0, 16);
}

export function dayOf(time: LocalTime): LocalDay {
  return time.slice(0, 10);
}

export function toLocalDay(instant: Instant, timeZone: string): LocalDay {
  return dayOf(toLocalTime(instant, timeZone));
}

/** The reading, taken with the zone's offset of `days` away. */
function readWithOffset(time: LocalTime, timeZone: string, days: number): Date {
  const reading = Date.parse(`${time}Z`);
  const offset = offsetMs(reading + days * millisecondsInDay, timeZone);
  return new Date(reading - offset);
}

/** Null if the clocks skip this time; the earlier instant if they repeat it. */
export function fromLocalTime(time: LocalTime, timeZone: string): Date | null {
  return (
    [-1, 1]
      .map(days => readWithOffset(time, timeZone, days))
      .find(instant => toLocalTime(instant, timeZone) === time) ?? null
  );
}

export function startOfLocalDay(day: LocalDay, timeZone: string): Date {
  const midnight = `${day}T00:00`;
  // Where clocks go forward at midnight, the day starts with the jump.
  return (
    fromLocalTime(midnight, timeZone) ?? readWithOffset(midnight, timeZone, -1)
  );
}

/** Moves a local day or time by whole days, keeping any time of day. */
export function addLocalDays(
  local: LocalDay | LocalTime,
  days: number,
): string {
  const moved = new Date(Date.parse(dayOf(local)) + days * millisecondsInDay);
  return dayOf(moved.toISOString()) + local.slice(10);
}

export function localDaysBetween(from: LocalDay, to: LocalDay): number {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
}

export function mondayOf(day: LocalDay): LocalDay {
  return addLocalDays(day, -((new Date(day).getUTCDay() + 6) % 7));
}

/** `count` days from the first on, each `step` days after the last. */
export function daysFrom(first: LocalDay, count: number, step = 1): LocalDay[] {
  return Array.from({length: count}, (_, index) =>
    addLocalDays(first, index * step),
  );
}
