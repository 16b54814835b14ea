import {
  categories,
  limits,
  resolveRange,
  type ParsedInput,
} from '@turnout/contract';
import {sql} from 'kysely';
import type {UserContext} from '../context';
import {columnsOf, eventSummary, venueSummary} from '../db/json';
import {preparedJson, type JsonText} from '../db/prepared';
import {visibleTo} from '../events/visibility';
import {readClusters} from './clusters';
import {inRange} from './eventsInRange';
import {inViewport, viewportValues} from './viewport';

// At a venue with too many to send, finished events give way to those to come.
const events = sql`array(
  select chosen from (
    select ${columnsOf(eventSummary)} from events
    where venue_id = venues.id and ${inRange(sql`$7`, sql`$8`)}
      and category = any($9) and ${visibleTo(sql`$10::uuid`)}
    order by status = 'finished', events.start limit ${sql.lit(limits.mapEventsPerVenue)}
  ) chosen order by start collate "C")`;

/** Null when the view holds too many venues to send one by one. */
const readPins = preparedJson(
  'map',
  sql`
    with in_view as (
      select id, name, type, lat, lng, time_zone from venues
      where ${inViewport} limit ${sql.lit(limits.mapVenues + 1)})
    select json_build_object('clusters', '[]'::json, 'venues', array(
      select pin from (
        select ${columnsOf(venueSummary)}, ${events} as events from in_view venues) pin
    ))::text as json
    where (select count(*) from in_view) <= ${sql.lit(limits.mapVenues)}`,
);

export async function getMap(
  context: UserContext,
  {query}: ParsedInput<'getMap'>,
): Promise<JsonText> {
  const {from, to} = resolveRange(query, context.now);
  const wanted = query.categories.length > 0 ? query.categories : categories;
  const values = [...viewportValues(query), from, to, wanted, context.userId];
  return (await readPins(context.db, values)) ?? readClusters(context, query);
}
