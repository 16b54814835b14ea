/** Values of `class` in the tiles' `landuse` and `road` layers. */
export const PARKS = ['park', 'pitch', 'grass', 'wood', 'cemetery'];
export const MAIN_ROADS = ['motorway', 'trunk', 'primary', 'secondary'];
export const STREETS = [
  'tertiary',
  'street',
  'street_limited',
  'link',
  'motorway_link',
];
export const ALLEYS = ['service', 'pedestrian'];
