import {endOf, type ParsedInput} from '@turnout/contract';
import {getUnixTime} from 'date-fns/getUnixTime';
import {ICalCalendar, ICalEventStatus} from 'ical-generator';
import type {UserContext} from '../context';
import {viewEvent} from './eventRows';

export async function getCalendarFile(
  context: UserContext,
  {params}: ParsedInput<'getCalendarFile'>,
): Promise<string> {
  const {db, settings, now} = context;
  const event = await viewEvent(context, params.id);
  const {addressText} = await db
    .selectFrom('venues')
    .select('addressText')
    .where('id', '=', event.venueId)
    .executeTakeFirstOrThrow();

  const calendar = new ICalCalendar({prodId: '//Turnout//Turnout//EN'});
  calendar.createEvent({
    id: event.id,
    stamp: now,
    // A calendar replaces its copy only with one of a higher sequence.
    sequence: Math.floor(getUnixTime(now) / 60),
    start: event.start,
    end: endOf(event),
    summary: event.title,
    description: event.description || null,
    location: {
      title: `${event.venueName}, ${addressText}`,
      geo: {lat: event.lat, lon: event.lng},
    },
    url: `${settings.PUBLIC_URL}/events/${event.id}`,
    status:
      event.status === 'cancelled'
        ? ICalEventStatus.CANCELLED
        : ICalEventStatus.CONFIRMED,
  });
  return calendar.toString();
}
