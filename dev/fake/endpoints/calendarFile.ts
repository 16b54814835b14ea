import {endOf} from '@turnout/contract';
import type {Handlers} from '../context';
import {placed, visibleEvent} from '../eventRows';

// The server's iCalendar library needs crypto.randomUUID, which Hermes lacks.

const stamp = (instant: Date): string =>
  instant.toISOString().replace(/[-:]|\.\d+/g, '');

const escaped = (text: string): string =>
  text.replace(/[\\;,]/g, '\\$&').replace(/\n/g, '\\n');

export const getCalendarFile: Handlers['getCalendarFile'] = (
  context,
  {params},
) => {
  const event = placed(context, visibleEvent(context, params.id));
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Turnout//Turnout//EN',
    'BEGIN:VEVENT',
    `UID:${event.id}`,
    `DTSTAMP:${stamp(context.now)}`,
    `DTSTART:${stamp(event.start)}`,
    `DTEND:${stamp(endOf(event))}`,
    `SUMMARY:${escaped(event.title)}`,
    `LOCATION:${escaped(`${event.venueName}, ${event.venue.addressText}`)}`,
    `DESCRIPTION:${escaped(event.description)}`,
    `STATUS:${event.status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED'}`,
    'END:VEVENT',
    'END:VCALENDAR',
  ].join('\r\n');
};
