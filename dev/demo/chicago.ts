import type {Coordinates} from '@turnout/contract';
import type {Row} from './World';

export const timeZone = 'America/Chicago';

/** In Oz Park, within check-in distance of its court and its lawn. */
export const startingPosition: Coordinates = {lat: 41.92, lng: -87.6465};

export const lincolnPark = {code: '60614', lat: 41.9229, lng: -87.6483};

export const postalCodes: Row<'postalCodes'>[] = [
  lincolnPark,
  {code: '60601', lat: 41.8858, lng: -87.6181},
  {code: '60608', lat: 41.8515, lng: -87.6694},
  {code: '60610', lat: 41.9033, lng: -87.6336},
  {code: '60622', lat: 41.9019, lng: -87.6779},
  {code: '60647', lat: 41.9209, lng: -87.7043},
  {code: '60657', lat: 41.9399, lng: -87.6528},
].map(area => ({...area, place: 'Chicago'}));
