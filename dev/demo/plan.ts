import {
  addLocalDays,
  fromLocalTime,
  toLocalDay,
  type Category,
  type LocalDay,
} from '@turnout/contract';
import {timeZone} from './chicago';
import type {ClubName} from './clubs';
import {crowdOf, type PersonName} from './people';
import {demoId, roll} from './seeded';
import type {VenueName} from './venues';

const weekdays = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'] as const;
export type Weekday = (typeof weekdays)[number];

/** An event without a date. It has a `host` or a `club`. */
export interface Outline {
  title: string;
  description: string;
  category: Category;
  venue: VenueName;
  durationMin: number;
  capacity?: number;
  host?: PersonName;
  club?: ClubName;
  /** Who always comes, besides the host. */
  regulars?: PersonName[];
  /** How many sign up. Those beyond the capacity wait. */
  signUps?: number;
  seriesId?: string;
  inviteOnly?: boolean;
  cancelReason?: string;
}

export interface Plan extends Outline {
  id: string;
  start: Date;
  /** In the order of signing up. */
  crowd: PersonName[];
}

export function namedPeople({host, regulars = []}: Outline): PersonName[] {
  return host ? [host, ...regulars] : regulars;
}

export function planAt(outline: Outline, start: Date): Plan {
  const id = demoId('event', outline.title, start.toISOString());
  const signUps =
    outline.signUps ??
    Math.floor((outline.capacity ?? 16) * (0.4 + roll(id) / 2));
  return {
    ...outline,
    id,
    start,
    crowd: crowdOf(id, signUps, namedPeople(outline)),
  };
}

function firstOnOrAfter(day: LocalDay, weekday: Weekday): LocalDay {
  const gap = weekdays.indexOf(weekday) - new Date(day).getUTCDay();
  return addLocalDays(day, (gap + 7) % 7);
}

/** Weekly starts on Chicago's clocks, from the first such day after `after`. */
export function weeklyStarts(
  after: Date,
  weekday: Weekday,
  time: string,
  weeks: number,
): Date[] {
  const first = firstOnOrAfter(
    addLocalDays(toLocalDay(after, timeZone), 1),
    weekday,
  );
  return Array.from({length: weeks}, (_, week) =>
    fromLocalTime(`${addLocalDays(first, 7 * week)}T${time}`, timeZone),
  ).filter(start => start !== null);
}
