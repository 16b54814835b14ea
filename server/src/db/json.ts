import type {
  EventSummary,
  ListedEvent,
  Person,
  Venue,
  VenueSummary,
} from '@turnout/contract';
import {sql, type Expression, type RawBuilder} from 'kysely';

// The API's shapes as SQL, shared by fixed queries and built ones. They read
// the tables `events` and `venues` under those names.

export function isoText(column: string): RawBuilder<string> {
  return sql`to_char(${sql.raw(column)} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

type Shape = Record<string, Expression<unknown>>;

/** As the arguments of json_build_object. */
function fieldsOf(shape: Shape): RawBuilder<unknown> {
  return sql.join(
    Object.entries(shape).flatMap(([name, value]) => [sql.lit(name), value]),
  );
}

/** As a select list. Many rows turn into JSON faster than as many objects. */
export function columnsOf(shape: Shape): RawBuilder<unknown> {
  return sql.join(
    Object.entries(shape).map(
      ([name, value]) => sql`${value} as "${sql.raw(name)}"`,
    ),
  );
}

export const eventSummary = {
  id: sql`events.id`,
  title: sql`events.title`,
  category: sql`events.category`,
  start: isoText('events.start'),
  durationMin: sql`events.duration_min`,
  capacity: sql`events.capacity`,
  registeredCount: sql`events.registered_count`,
  status: sql`events.status`,
  inviteOnly: sql`events.invite_only`,
} satisfies Record<keyof EventSummary, unknown>;
export const eventSummaryFields = fieldsOf(eventSummary);

export const venueSummary = {
  id: sql`venues.id`,
  name: sql`venues.name`,
  type: sql`venues.type`,
  lat: sql`venues.lat`,
  lng: sql`venues.lng`,
  timeZone: sql`venues.time_zone`,
} satisfies Record<keyof VenueSummary, unknown>;
const venueSummaryFields = fieldsOf(venueSummary);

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
