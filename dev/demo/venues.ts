import type {VenueType} from '@turnout/contract';
import {timeZone} from './chicago';
import {clubId, type ClubName} from './clubs';
import {demoId} from './seeded';
import type {Keyed} from './World';

type VenueOutline = [
  type: VenueType,
  lat: number,
  lng: number,
  street: string,
  club?: ClubName,
];

// prettier-ignore
const outlines = {
  'Oz Park Court':            ['street_pitch', 41.9214, -87.6476, '640 W Webster Ave'],
  'Emerald Lawn':             ['park',         41.9186, -87.6454, '2010 N Howe St'],
  'Wrightwood Hall':          ['hall',         41.9282, -87.6572, '1150 W Wrightwood Ave'],
  'Deming Street Cage':       ['street_pitch', 41.9287, -87.6452, '560 W Deming Pl'],
  'Lakeside Arena':           ['club_ground',  41.9128, -87.6532, '1720 N Sheffield Ave', 'Lakeside FBC'],
  'Old Town Futsal Ground':   ['club_ground',  41.9098, -87.6378, '1520 N Sedgwick St', 'Old Town Futsal'],
  'Clybourn Corner Pitch':    ['street_pitch', 41.9192, -87.6592, '2040 N Clybourn Ave'],
  'Larrabee Green':           ['park',         41.9094, -87.6444, '1500 N Larrabee St'],
  'Conservatory Meadow':      ['park',         41.9232, -87.6356, '2300 N Stockton Dr'],
  'Lakeside Training Hall':   ['hall',         41.9266, -87.6702, '2470 N Paulina St', 'Lakeside FBC'],
  'Lakefront Sand Courts':    ['park',         41.9146, -87.6282, '1750 N Lake Shore Dr'],
  'Diversey Fieldhouse':      ['hall',         41.9378, -87.6412, '430 W Barry Ave'],
  'Belmont Volley Dome':      ['club_ground',  41.9412, -87.6508, '860 W Aldine Ave', 'Belmont Volley'],
  'Southport Schoolyard':     ['street_pitch', 41.9448, -87.6642, '3480 N Southport Ave'],
  'Waveland Fields':          ['park',         41.9508, -87.6436, '3700 N Recreation Dr'],
  'Buena Park Gym':           ['hall',         41.9588, -87.6548, '1020 W Buena Ave'],
  'Roscoe Village Rink':      ['street_pitch', 41.9428, -87.6812, '2110 W Roscoe St'],
  'Ravenswood Commons':       ['park',         41.9618, -87.6862, '2300 W Montrose Ave'],
  'Avondale Sports Loft':     ['hall',         41.9388, -87.7108, '3320 W Belmont Ave'],
  'Boulevard Gym':            ['club_ground',  41.9272, -87.7041, '2520 N Albany Ave', 'Logan Square Hoops'],
  'Palmer Oval':              ['park',         41.9211, -87.7052, '3100 W Palmer Blvd'],
  'Bucktown Underpass Court': ['street_pitch', 41.9198, -87.6782, '2020 W Dickens Ave'],
  'Wicker Park Rink':         ['street_pitch', 41.9122, -87.6722, '1680 N Wood St'],
  'Runners’ Clubhouse':       ['club_ground',  41.9078, -87.6765, '1420 N Damen Ave', 'Wicker Runners'],
  'Boathouse Meadow':         ['park',         41.9088, -87.6985, '1500 N California Ave'],
  'Noble Square Hall':        ['hall',         41.8998, -87.6628, '1400 W Augusta Blvd'],
  'Smith Yard Pitch':         ['street_pitch', 41.8932, -87.6892, '2520 W Grand Ave'],
  'Foundry Hall':             ['club_ground',  41.8948, -87.6372, '340 W Huron St', 'River North Floorball'],
  'Gold Coast Racquet Hall':  ['hall',         41.9032, -87.6302, '50 W Elm St'],
  'Fulton Rooftop Pitch':     ['street_pitch', 41.8868, -87.6522, '1000 W Fulton Market'],
  'Skyline Lawn':             ['park',         41.8788, -87.6192, '300 E Jackson Dr'],
  'Garfield Palm Field':      ['park',         41.8852, -87.7152, '250 N Central Park Ave'],
  'Taylor Street Court':      ['street_pitch', 41.8694, -87.6602, '1300 W Taylor St'],
  'Printers Row Gym':         ['hall',         41.8718, -87.6292, '800 S Dearborn St'],
  'Campo Dieciocho':          ['club_ground',  41.8563, -87.6612, '1380 W 19th St', 'Pilsen Atlético'],
  'Little Village Cancha':    ['street_pitch', 41.8442, -87.7078, '3300 W 26th St'],
  'Wentworth Paddle Hall':    ['hall',         41.8508, -87.6322, '2310 S Wentworth Ave'],
  'Quarry Hill':              ['park',         41.8412, -87.6472, '2850 S Halsted St'],
  'Bronzeville Oval':         ['club_ground',  41.8268, -87.6162, '3720 S King Dr', 'Bronzeville Track Club'],
  'Midway Green':             ['park',         41.7872, -87.6002, '1100 E Midway Plaisance'],
} satisfies Record<string, VenueOutline>;

export type VenueName = keyof typeof outlines;

export function venueId(name: string): string {
  return demoId('venue', name);
}

export const venues: Keyed<'venues'>[] = Object.entries<VenueOutline>(
  outlines,
).map(([name, [type, lat, lng, street, club]]) => ({
  id: venueId(name),
  name,
  type,
  lat,
  lng,
  addressText: `${street}, Chicago`,
  allowsUserEvents: !club,
  timeZone,
  clubId: club ? clubId(club) : null,
}));
