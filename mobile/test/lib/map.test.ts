import { boundsAround } from '@/lib/discovery/mapBounds';
import { boundsOf, cameraFor, toScreen } from '@/lib/discovery/mapCamera';
import { clearOf, layOutLabels } from '@/lib/discovery/mapLabels';
import { tilesInView } from '@/lib/discovery/mapTiles';

const size = { width: 360, height: 240 };
const fiji = [179.5, 179.95, -179.95].map((lng) => ({ lat: -16.8, lng }));
const newYork = { lat: 40.7, lng: -74 };

test('bounds take the short way across 180°', () => {
  expect(boundsAround(fiji)).toEqual({ west: 179.5, south: -16.8, east: -179.95, north: -16.8 });
  expect(boundsAround([newYork, { lat: 52, lng: 13 }])).toMatchObject({ west: -74, east: 13 });
});

test.each([[fiji], [[newYork]], [[newYork, { lat: -23, lng: -46 }]], [[{ lat: 90, lng: 0 }]]])(
  'a fitted camera shows every point whole: %j',
  (points) => {
    const camera = cameraFor(boundsAround(points), size);
    for (const point of points) {
      const { x, y } = toScreen(point, camera);
      expect(Math.min(x, y, size.width - x, size.height - y)).toBeGreaterThan(22);
    }
  },
);

test('a view wider than the world reports all of it', () => {
  expect(boundsOf({ width: 1200, height: 800, centre: newYork, zoom: 1 })).toMatchObject({
    west: -180,
    east: 180,
  });
});

test('a view across 180° takes tiles from both ends of the world', () => {
  const tiles = tilesInView({ ...size, centre: { lat: -20, lng: 180 }, zoom: 4 });
  expect(tiles).toEqual([
    { z: 3, x: 7, y: 4 },
    { z: 3, x: 0, y: 4 },
  ]);
});

describe('place labels', () => {
  const camera = { ...size, centre: newYork, zoom: 12 };
  const city = { ...newYork, name: 'New York', population: 8_000_000 };

  test('give way to a larger place, and are never cut by the edge', () => {
    const beside = { lat: 40.701, lng: -74.001, name: 'Seaport', population: 900 };
    const onEdge = { lat: 40.7, lng: -73.94, name: 'Bushwick', population: 900 };
    expect(layOutLabels([beside, city, onEdge], camera, clearOf([], camera))).toMatchObject([
      { place: city, shift: { x: 0, y: 0 } },
      { place: onEdge, shift: { x: -28, y: 0 } },
    ]);
  });

  test('step aside for a pin', () => {
    expect(layOutLabels([city], camera, clearOf([newYork], camera))).toMatchObject([
      { shift: { x: 0, y: 28 } },
    ]);
  });
});
