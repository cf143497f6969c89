import { haversineKm } from '@mendlane/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chordOf, Globe } from '../../src/features/discovery/globe';

const degrees = (most: number) =>
  fc.integer({ min: -most * 1e4, max: most * 1e4 }).map((steps) => steps / 1e4);
const anyPoint = fc.noBias(fc.record({ lat: degrees(85), lng: degrees(175) }));

// Twenty towns of 150 points each, so that some patches are small and some span an ocean.
const inTowns = fc
  .sample(anyPoint, { seed: 1, numRuns: 20 })
  .flatMap(({ lat, lng }) =>
    Array.from({ length: 150 }, (_, at) => ({ lat: lat + Math.sin(at), lng: lng + at / 100 })),
  );
const anyIndex = fc.nat(inTowns.length - 1);
const anyOrigin = fc.oneof(
  anyPoint,
  anyIndex.map((at) => inTowns[at]),
);

test('a visit misses no point within reach, as points move and as the reach shrinks', () => {
  const moves = fc.array(fc.tuple(anyIndex, anyOrigin));
  const reachKm = fc.constantFrom(0.001, 50, 200, 5000);

  fc.assert(
    fc.property(moves, anyIndex, anyOrigin, reachKm, (moved, arriving, origin, km) => {
      const points = [];
      const globe = new Globe(inTowns.length);
      for (const [at, point] of [...inTowns.entries(), ...moved, [arriving, origin]]) {
        points[at] = point;
        globe.place(at, point);
      }
      const within = [...points.keys()].filter((at) => haversineKm(origin, points[at]) <= km);

      for (const firstReach of [chordOf(km), Infinity]) {
        const visited: number[] = [];
        globe.visit(origin, firstReach, (at, distance) => {
          if (distance <= chordOf(km)) visited.push(at);
          return chordOf(km);
        });
        expect(visited.sort((a, b) => a - b)).toEqual(within);
      }
    }),
    { seed: 7, numRuns: 200 },
  );
});
