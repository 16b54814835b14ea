import {VectorTile} from '@mapbox/vector-tile';
import {PbfReader} from 'pbf';
import {venues} from '../../dev/demo/venues';
import {DEMO_TILES} from '../../dev/map/demoMapBounds';
import {readTile} from '../../dev/map/demoTiles';

/** In tiles: the whole part names one, and the rest is the place on it. */
function project({lat, lng}) {
  const tiles = 2 ** DEMO_TILES.zoom;
  const mercator = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return {
    x: (tiles * (lng + 180)) / 360,
    y: (tiles * (1 - mercator / Math.PI)) / 2,
  };
}

/** A ray from a point inside a shape crosses its outline an odd number of times. */
function covers(rings, {x, y}) {
  const crossings = rings.flatMap(ring =>
    ring.slice(1).filter((to, index) => {
      const from = ring[index];
      const along = (y - from.y) / (to.y - from.y);
      return along >= 0 && along < 1 && x < from.x + along * (to.x - from.x);
    }),
  );
  return crossings.length % 2 === 1;
}

/** Rejects for a place outside the demo map. */
async function isUnderWater(place) {
  const {x, y} = project(place);
  const tile = await readTile(Math.floor(x), Math.floor(y));
  const {water} = new VectorTile(new PbfReader(tile)).layers;
  return Array.from({length: water?.length ?? 0}, (_, i) =>
    water.feature(i),
  ).some(lake =>
    covers(lake.loadGeometry(), {
      x: (x % 1) * lake.extent,
      y: (y % 1) * lake.extent,
    }),
  );
}

it('tells Lake Michigan from land', async () => {
  expect(await isUnderWater({lat: 41.92, lng: -87.61})).toBe(true);
});

it.each(venues)('$name is on the demo map, on land', async venue => {
  expect(await isUnderWater(venue)).toBe(false);
});
