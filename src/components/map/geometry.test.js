import { getDistance } from 'geolib';
import { projection, ringsOf, scaleBar, storeRegion } from './geometry';

const store = { lat: 41.7759, lng: -72.5215 };
const home = { lat: 41.55, lng: -72.95 };

test('the delivery area and a home outside it both fit, at their true distance', () => {
  const { place, pixelsPerKm } = projection(
    storeRegion({ store, radiusKm: 20, home }),
    320,
    220,
  );
  const [storeAt, homeAt] = [store, home].map(place);
  const reach = 20 * pixelsPerKm;

  expect(Math.min(homeAt.x, storeAt.y - reach)).toBeGreaterThan(0);
  expect(storeAt.x + reach).toBeLessThan(320);
  expect(homeAt.y).toBeLessThan(220);
  const drawnKm =
    Math.hypot(storeAt.x - homeAt.x, storeAt.y - homeAt.y) / pixelsPerKm;
  expect(drawnKm).toBeCloseTo(getDistance(store, home) / 1000, 0);
});

test('a home across the country does not shrink the map', () => {
  const far = { lat: 34.05, lng: -118.24 };
  expect(storeRegion({ store, radiusKm: 20, home: far })).toEqual(
    storeRegion({ store, radiusKm: 20 }),
  );
});

test('a store that does not deliver still has a region', () => {
  expect(storeRegion({ store, radiusKm: null }).latitudeDelta).toBeGreaterThan(
    0,
  );
});

test('polygons and multipolygons give the same rings', () => {
  const ring = [
    [-72, 41],
    [-73, 42],
  ];
  const points = [
    { lat: 41, lng: -72 },
    { lat: 42, lng: -73 },
  ];
  expect([ringsOf([ring]), ringsOf([[ring]]), ringsOf([])]).toEqual([
    [points],
    [points],
    [],
  ]);
});

test('the scale is a round number of miles that fits', () => {
  expect(scaleBar(5, 64)).toEqual({ miles: 5, length: expect.closeTo(40.23) });
});
