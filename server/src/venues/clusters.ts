import {clusterGrid, type Bounds} from '@turnout/contract';
import {sql} from 'kysely';
import {LRUCache} from 'lru-cache';
import type {Context} from '../context';
import {preparedJson, type JsonText} from '../db/preparedJson';
import {inViewport, viewportValues} from './viewport';

const readGrid = preparedJson(
  'clusters',
  sql`
    select json_build_object('venues', '[]'::json, 'clusters', array(
      select json_build_object('lat', avg(lat), 'lng', avg(lng), 'count', count(*))
      from venues where ${inViewport}
      group by floor(lat / $7), floor(lng / $7)
    ))::text`,
);

interface GridRequest {
  context: Context;
  values: number[];
}

export const clusterCacheMs = 5000;

// Counting a country's venues is slow enough to starve the street views, and
// the answer is the same for everyone.
const recentGrids = new LRUCache<string, JsonText, GridRequest>({
  max: 1000,
  ttl: clusterCacheMs,
  fetchMethod: async (_key, _stale, {context: request}) =>
    (await readGrid(request.context, request.values)) ?? undefined,
});

export function readClusters(
  context: Context,
  view: Bounds,
): Promise<JsonText> {
  const {cell, bounds} = clusterGrid(view);
  const values = [...viewportValues(bounds), cell];
  const key = [context.settings.DATABASE_URL, ...values].join();
  return recentGrids.forceFetch(key, {context: {context, values}});
}
