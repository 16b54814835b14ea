import type {Bounds, Coordinates} from '@turnout/contract';
import {onGlobe} from '../../device/mapBounds';

const WORLD_POINTS = 512;
const METRES_PER_DEGREE = 111_195;

const cosine = (lat: number): number => Math.cos((lat * Math.PI) / 180);

/** The map's scale at a latitude. */
export function metresPerPoint(lat: number, zoom: number): number {
  return (360 * METRES_PER_DEGREE * cosine(lat)) / (WORLD_POINTS * 2 ** zoom);
}

export function isWithin(
  {south, west, north, east}: Bounds,
  {lat, lng}: Coordinates,
): boolean {
  const isAcross =
    west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return isAcross && lat >= south && lat <= north;
}

/** A box that holds the whole circle. */
export function boundsAround({lat, lng}: Coordinates, metres: number): Bounds {
  const height = metres / METRES_PER_DEGREE;
  const width = height / cosine(Math.min(Math.abs(lat) + height, 90));
  return onGlobe({
    south: lat - height,
    west: lng - width,
    north: lat + height,
    east: lng + width,
  });
}

/** The view once so many more points of the map show below it. */
export function extendSouth(
  bounds: Bounds,
  points: number,
  zoom: number,
): Bounds {
  const metres = points * metresPerPoint(bounds.south, zoom);
  return onGlobe({...bounds, south: bounds.south - metres / METRES_PER_DEGREE});
}
