import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {VectorTile} from '@mapbox/vector-tile';
import {PbfReader} from 'pbf';
import {DEMO_MAP_BOUNDS, DEMO_TILES} from './demoMapBounds';
import {MAIN_ROADS, PARKS} from './featureClasses';

const folder = path.join(
  path.dirname(require.resolve('@mapbox/mvt-fixtures/package.json')),
  'real-world/chicago',
);

const OVERVIEW_CLASSES = new Set<unknown>([...PARKS, ...MAIN_ROADS]);

export function readTile(x: number, y: number): Promise<Buffer> {
  return readFile(path.join(folder, `${DEMO_TILES.zoom}-${x}-${y}.mvt`));
}

async function overviewOfTile(x: number, y: number): Promise<object[]> {
  const {layers} = new VectorTile(new PbfReader(await readTile(x, y)));
  return [layers.water, layers.landuse, layers.road]
    .filter(layer => layer !== undefined)
    .flatMap(layer =>
      Array.from({length: layer.length}, (_, index) => layer.feature(index))
        .filter(
          ({properties}) =>
            layer === layers.water || OVERVIEW_CLASSES.has(properties.class),
        )
        .map(feature => ({
          type: 'Feature',
          geometry: feature.toGeoJSON(x, y, DEMO_TILES.zoom).geometry,
          properties: {class: feature.properties.class ?? 'water'},
        })),
    );
}

/** Carries Lake Michigan on past the tiles' eastern edge. */
function openLake(): object {
  const {south, north, east} = DEMO_MAP_BOUNDS;
  const farShore = east + 0.8;
  const corners = [
    [east, south],
    [farShore, south],
    [farShore, north],
    [east, north],
    [east, south],
  ];
  return {
    type: 'Feature',
    geometry: {type: 'Polygon', coordinates: [corners]},
    properties: {class: 'lake'},
  };
}

/** Water, parks and main roads as GeoJSON, for zooms wider than the tiles'. */
export async function buildOverview(): Promise<string> {
  const {x, y, columns, rows} = DEMO_TILES;
  const tiles = await Promise.all(
    Array.from({length: columns * rows}, (_, index) =>
      overviewOfTile(x + (index % columns), y + Math.floor(index / columns)),
    ),
  );
  return JSON.stringify(
    {type: 'FeatureCollection', features: [openLake(), ...tiles.flat()]},
    // Five decimals are a metre, and halve the size.
    (_, value: unknown) =>
      typeof value === 'number' ? Math.round(value * 1e5) / 1e5 : value,
  );
}
