import {clusterGrid, type Bounds} from '@turnout/contract';
import {sql} from 'kysely';
import {LRUCache} from 'lru-cache';
import type {Context} from '../context';
import type {Db} from '../db/connection';
import {preparedJson, type JsonText} from '../db/prepared';
import {inViewport, viewportValues} from './viewport';

const readGrid = preparedJson(
  'clusters',
  sql`
    select json_build_object('venues', '[]'::json, 'clusters', array(
      select json_build_object('lat', avg(lat), 'lng', avg(lng), 'count', count(*))
      from venues where ${inViewport}
      group by floor(lat / $7), floor(lng / $7)
    ))::text as json`,
);

interface GridRequest {
  db: Db;
  values: number[];
}

export const clusterCacheMs = 5000;

// Counting a country's venues is slow enough to starve the street views, and
// the answer is the same for everyone.
const recentGrids = new LRUCache<string, JsonText, GridRequest>({
  max: 1000,
  ttl: clusterCacheMs,
  fetchMethod: (_key, _stale, {context: {db, values}}) => readGrid(db, values),
});

export function readClusters(
  {db, settings}: Context,
  view: Bounds,
): Promise<JsonText> {
  const {cell, bounds} = clusterGrid(view);
  const values = [...viewportValues(bounds), cell];
  const key = [settings.DATABASE_URL, ...values].join();
  return recentGrids.forceFetch(key, {context: {db, values}});
}
