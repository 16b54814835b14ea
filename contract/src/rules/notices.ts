import type {
  Notice,
  NoticedEvent,
  NotificationType,
} from '../schemas/notifications';
import {startOf, type Slot} from './time';

/** A closed app cannot be woken, so what cannot wait also goes by mail. */
export const mailedTypes = [
  'invite',
  'event_changed',
  'seat_given',
] as const satisfies NotificationType[];

export const celebratedTypes: readonly NotificationType[] = [
  'level_up',
  'trophy',
];

/** Notices that need no more than the event to be said. */
export type PlainNoticeType =
  'invite_nudge' | 'invite_accepted' | 'removed' | 'seat_given' | 'reminder';

type Subject = Omit<NoticedEvent, 'start'> & Slot;

export function noticedEvent(event: Subject): NoticedEvent {
  const {title, category, durationMin, venueName, timeZone} = event;
  const start = startOf(event).toISOString();
  return {title, category, start, durationMin, venueName, timeZone};
}

export function inviteNotice(event: Subject, dates: number): Notice {
  return {type: 'invite', event: noticedEvent(event), dates};
}

export function timeChangeNotice(
  event: Subject,
  dates: number,
  before: Slot,
): Notice {
  return {
    type: 'event_changed',
    change: 'time',
    event: noticedEvent(event),
    previous: {
      start: startOf(before).toISOString(),
      durationMin: before.durationMin,
    },
    dates,
  };
}

export function cancellationNotice(
  event: Subject,
  dates: number,
  reason: string,
): Notice {
  return {
    type: 'event_changed',
    change: 'cancelled',
    event: noticedEvent(event),
    reason,
    dates,
  };
}

/** Answering an invitation counts as having read these. */
export const invitingTypes: readonly NotificationType[] = [
  'invite',
  'invite_nudge',
];
