import type {Bounds} from '@turnout/contract';

function wrap(lng: number): number {
  return Math.abs(lng) > 180 ? lng - 360 * Math.round(lng / 360) : lng;
}

/** Zoomed far out or over the date line, a map reports edges off the globe. */
export function onGlobe({south, west, north, east}: Bounds): Bounds {
  const showsAll = east - west >= 360;
  return {
    south: Math.max(south, -90),
    west: showsAll ? -180 : wrap(west),
    north: Math.min(north, 90),
    east: showsAll ? 180 : wrap(east),
  };
}
