import {clusterGrid, metresBetween} from '@turnout/contract';
import fc from 'fast-check';

const degrees = max =>
  fc.integer({min: -max * 1e5, max: max * 1e5}).map(units => units / 1e5);
const places = fc.record({lat: degrees(90), lng: degrees(180)});

describe('distance', () => {
  function pointOnGlobe({lat, lng}) {
    const [up, round] = [lat, lng].map(angle => (angle * Math.PI) / 180);
    const reach = Math.cos(up);
    return [reach * Math.cos(round), reach * Math.sin(round), Math.sin(up)];
  }

  test('is the arc over the straight line through the globe', () => {
    fc.assert(
      fc.property(places, places, (a, b) => {
        const [from, to] = [a, b].map(pointOnGlobe);
        const chord = Math.hypot(...from.map((value, i) => value - to[i]));
        const arc = 2 * 6_371_000 * Math.asin(Math.min(1, chord / 2));
        expect(metresBetween(a, b)).toBeCloseTo(arc, 0);
      }),
    );
  });

  test('takes the short way across the antimeridian', () => {
    expect(
      metresBetween({lat: 0, lng: 179.9995}, {lat: 0, lng: -179.9995}),
    ).toBeCloseTo(111, 0);
  });
});

describe('a cluster grid', () => {
  const views = fc.tuple(places, places).map(([a, b]) => ({
    south: Math.min(a.lat, b.lat),
    north: Math.max(a.lat, b.lat),
    west: a.lng,
    east: b.lng,
  }));

  const holds = ({south, north, west, east}, {lat, lng}) =>
    lat >= south &&
    lat <= north &&
    (west <= east ? lng >= west && lng <= east : lng >= west || lng <= east);

  test('holds all that its view holds', () => {
    fc.assert(
      fc.property(views, fc.array(places), (view, others) => {
        const corners = [
          {lat: view.south, lng: view.west},
          {lat: view.north, lng: view.east},
        ];
        const {bounds} = clusterGrid(view);
        const lost = [...corners, ...others].filter(
          place => holds(view, place) && !holds(bounds, place),
        );
        expect(lost).toEqual([]);
      }),
    );
  });

  test('is at most eleven cells each way', () => {
    fc.assert(
      fc.property(views, view => {
        const {cell, bounds} = clusterGrid(view);
        const {south, north, west, east} = bounds;
        const width = east - west + (west > east ? 360 : 0);
        expect(Math.max(width, north - south) / cell).toBeLessThanOrEqual(11);
      }),
    );
  });

  test('is shared by nearby views', () => {
    expect(clusterGrid({south: 25, north: 49, west: -125, east: -67})).toEqual(
      clusterGrid({south: 26, north: 50, west: -124, east: -66}),
    );
  });

  test('has cells with a size even for a view with none', () => {
    const {cell} = clusterGrid({south: 1, north: 1, west: 1, east: 1});
    expect(cell).toBeGreaterThan(0);
  });
});
