import type {ListedEvent, Person, Venue} from '@turnout/contract';
import {sql, type Expression, type RawBuilder} from 'kysely';

// The API's shapes as SQL, shared by fixed queries and built ones. They read
// the tables `events` and `venues` under those names.

export function isoText(column: string): RawBuilder<string> {
  return sql`to_char(${sql.raw(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

export const eventSummaryFields = sql`
  'id', events.id, 'title', events.title, 'category', events.category,
  'start', ${isoText('events.start')}, 'durationMin', events.duration_min,
  'capacity', events.capacity, 'registeredCount', events.registered_count,
  'status', events.status, 'inviteOnly', events.invite_only`;

export const venueSummaryFields = sql`
  'id', venues.id, 'name', venues.name, 'type', venues.type,
  'lat', venues.lat, 'lng', venues.lng, 'timeZone', venues.time_zone`;

export const venueJson = sql<Venue>`json_build_object(${venueSummaryFields},
  'addressText', venues.address_text, 'clubId', venues.club_id,
  'allowsUserEvents', venues.allows_user_events)`;

/** Its venue is a subquery, which PostgreSQL puts off until a page is chosen. */
export const listedEventJson = sql<ListedEvent>`json_build_object(${eventSummaryFields},
  'venue', (select json_build_object(${venueSummaryFields})
    from venues where venues.id = events.venue_id))`;

/** Reads `users` under the name `person`. */
export const personFields = sql`
  'id', person.id, 'displayName', person.display_name,
  'avatarId', person.avatar_id, 'level', person.level`;

export function personJson(id: Expression<unknown>): RawBuilder<Person> {
  return sql`(select json_build_object(${personFields})
    from users person where person.id = ${id})`;
}

export const personColumns = [
  'users.id',
  'users.displayName',
  'users.avatarId',
  'users.level',
] as const;
