import {fromLocalTime, refuse, type Coordinates} from '@turnout/contract';

export const timeZone = 'America/Chicago';

/** A Monday. Clocks go forward on the 14th. */
const today = '2027-03-01';

/** The instant of a Chicago time: `at('18:10:20')`, `at('18:00', '2027-03-16')`. */
export function at(time: string, day = today): string {
  const minute =
    fromLocalTime(`${day}T${time.slice(0, 5)}`, timeZone) ??
    refuse('start_skipped_by_clocks');
  const seconds = Number(time.slice(6));
  return new Date(minute.getTime() + seconds * 1000).toISOString();
}

export const wickerPark = {lat: 41.9076, lng: -87.6766};

const metresPerDegree = 111_195;

/** A good position fix, so many metres north of a venue. */
export function fixNear({lat, lng}: Coordinates, metres = 0) {
  return {lat: lat + metres / metresPerDegree, lng, accuracy: 10};
}
