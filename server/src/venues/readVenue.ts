import {
  bookedTitle,
  refuse,
  resolveRange,
  wholeList,
  type CalendarEntry,
  type ParsedInput,
  type VenueDetail,
} from '@turnout/contract';
import {sql} from 'kysely';
import type {Context, UserContext} from '../context';
import {eventSummaryFields, isoText, venueJson} from '../db/json';
import {seatStateList, visibleTo} from '../events/visibility';
import type {Reply} from '../http/Route';
import {inRange} from './eventsInRange';

const openEntry = sql`json_build_object(${eventSummaryFields},
  'booked', false, 'seriesId', events.series_id,
  'hostClubName', (select name from clubs where id = events.host_club_id),
  'avatarIds', array(
    select (select avatar_id from users where users.id = user_id) from registrations
    where event_id = events.id and state in ${seatStateList}
    order by seq limit 3))`;

const bookedEntry = sql`json_build_object(
  'booked', true, 'title', ${sql.lit(bookedTitle)},
  'start', ${isoText('events.start')}, 'durationMin', events.duration_min)`;

export async function getVenue(
  {db}: Context,
  {params}: ParsedInput<'getVenue'>,
): Promise<VenueDetail> {
  const row = await db
    .selectFrom('venues')
    .leftJoin('clubs', 'clubs.id', 'clubId')
    .select([venueJson.as('venue'), 'clubs.name as clubName'])
    .where('venues.id', '=', params.id)
    .where('archived', '=', false)
    .executeTakeFirst();
  const {venue, clubName} = row ?? refuse('not_found');
  return {...venue, clubName};
}

export async function getVenueCalendar(
  context: UserContext,
  {params, query}: ParsedInput<'getVenueCalendar'>,
): Promise<Reply<'getVenueCalendar'>> {
  const {from, to} = resolveRange(query, context.now);
  const venue = await getVenue(context, {params});
  const entry = sql<CalendarEntry>`
    case when ${visibleTo(context.userId)} then ${openEntry} else ${bookedEntry} end`;
  const rows = await context.db
    .selectFrom('events')
    .select(entry.as('entry'))
    .where('venueId', '=', venue.id)
    .where(inRange(from, to))
    .orderBy('start')
    .execute();
  return wholeList(rows.map(row => row.entry));
}
