import {metresBetween, phaseOf, type MapVenue} from '@turnout/contract';
import type {MapCamera} from '../../../device/map';
import {metresPerPoint} from '../geometry';

/** Pins nearer to each other than this many points would cover each other. */
export const PIN_SPACING = 46;
const STREET_ZOOM = 16;
const MOST_VENUES_IN_A_PIN = 3;
/** How far from the middle a cluster's venues land once it has been opened. */
const OPENED_REACH = 130;

/** Venues that share a pin, which stands at the first of them. */
export type Spot = [MapVenue, ...MapVenue[]];

function importance({events}: MapVenue, now: Date): number {
  const hasAhead = events.some(event => phaseOf(event, now) !== 'ended');
  return Number(hasAhead) + Number(events.length > 0);
}

export function toSpots(venues: MapVenue[], zoom: number, now: Date): Spot[] {
  // A fixed order keeps pins from regrouping as the map is panned.
  const ranked = venues
    .map(venue => ({venue, rank: importance(venue, now)}))
    .sort((a, b) => b.rank - a.rank || (a.venue.id < b.venue.id ? -1 : 1));

  const spots: Spot[] = [];
  for (const {venue} of ranked) {
    const reach = PIN_SPACING * metresPerPoint(venue.lat, zoom);
    const taken = spots.find(([lead]) => metresBetween(lead, venue) < reach);
    if (taken) {
      taken.push(venue);
    } else {
      spots.push([venue]);
    }
  }
  return spots;
}

/** Whether a spot is too crowded to choose from, and zooming in can still help. */
export function isCluster(spot: Spot, zoom: number): boolean {
  return spot.length > MOST_VENUES_IN_A_PIN && zoom < STREET_ZOOM;
}

/** A closer view, in which the spot's venues spread out. */
export function cameraInto(spot: Spot, zoom: number): MapCamera {
  const middle = (values: number[]): number =>
    (Math.min(...values) + Math.max(...values)) / 2;
  const center = {
    lat: middle(spot.map(({lat}) => lat)),
    lng: middle(spot.map(({lng}) => lng)),
  };
  const reach = Math.max(...spot.map(venue => metresBetween(center, venue)));
  const fitting = Math.log2(
    (OPENED_REACH * metresPerPoint(center.lat, 0)) / reach,
  );
  return {center, zoom: Math.max(zoom + 1, Math.min(fitting, STREET_ZOOM))};
}
