import type {Bounds} from '../schemas/map';

const cellsAcross = 6;
const smallestCell = 2 ** -16;

interface ClusterGrid {
  /** A cell's side in degrees. */
  cell: number;
  bounds: Bounds;
}

/** Snaps a view outwards to a grid, so that nearby views share their clusters. */
export function clusterGrid({south, west, north, east}: Bounds): ClusterGrid {
  const width = west <= east ? east - west : east - west + 360;
  const wanted = Math.max(width, north - south) / cellsAcross;
  const cell = Math.max(smallestCell, 2 ** Math.round(Math.log2(wanted)));
  const down = (degrees: number): number => Math.floor(degrees / cell) * cell;
  const up = (degrees: number): number => down(degrees) + cell;

  const wrapsFully = west > east && down(west) <= up(east);
  return {
    cell,
    bounds: {
      south: down(south),
      north: up(north),
      west: wrapsFully ? -180 : down(west),
      east: wrapsFully ? 180 : up(east),
    },
  };
}
