import type {Bounds} from '@turnout/contract';

/** The Chicago tiles of @mapbox/mvt-fixtures: five by six, at one zoom. */
export const DEMO_TILES = {zoom: 13, x: 2098, y: 3042, columns: 5, rows: 6};

const {zoom, x, y, columns, rows} = DEMO_TILES;

function westEdgeOf(column: number): number {
  return (column / 2 ** zoom) * 360 - 180;
}

function northEdgeOf(row: number): number {
  const mercator = Math.PI * (1 - (2 * row) / 2 ** zoom);
  return (Math.atan(Math.sinh(mercator)) * 180) / Math.PI;
}

// A hair inside the tiles, so that rounding never asks for a neighbour.
const INSET = 0.001;

export const DEMO_MAP_BOUNDS: Bounds = {
  south: northEdgeOf(y + rows - INSET),
  west: westEdgeOf(x + INSET),
  north: northEdgeOf(y + INSET),
  east: westEdgeOf(x + columns - INSET),
};
