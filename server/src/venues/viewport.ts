import type {Bounds} from '@turnout/contract';
import {sql} from 'kysely';

/** Venues in view; takes `viewportValues` as $1 to $6. */
export const inViewport = sql`not archived
  and lat between $1::float8 and $2::float8 and lng between $3::float8 and $4::float8
  and (lng >= $5::float8 or lng <= $6::float8)`;

/** Across the antimeridian, the view is every longitude less a gap. */
export function viewportValues({south, north, west, east}: Bounds): number[] {
  const span = west <= east ? [west, east] : [-180, 180];
  return [south, north, ...span, west, east];
}
