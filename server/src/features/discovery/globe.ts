import { EARTH_RADIUS_KM, toRadians, type Point } from '@mendlane/domain';

/** The straight line through a globe of radius 1, which ranks as the distance over it does. */
export const chordOf = (km: number): number => 2 * Math.sin(km / EARTH_RADIUS_KM / 2);

function toVector({ lat, lng }: Point): [number, number, number] {
  const fromAxis = Math.cos(toRadians(lat));
  const east = toRadians(lng);
  return [fromAxis * Math.cos(east), fromAxis * Math.sin(east), Math.sin(toRadians(lat))];
}

/** Points on that globe. */
export class Globe {
  private readonly vectors: Float64Array;

  constructor(points: Point[]) {
    this.vectors = new Float64Array(points.length * 3);
    for (const [at, point] of points.entries()) this.place(at, point);
  }

  place(at: number, point: Point): void {
    this.vectors.set(toVector(point), at * 3);
  }

  /** Visits each point within the chord. A visit answers how far to look from then on. */
  visit(origin: Point, chord: number, visitor: (at: number, distance: number) => number): void {
    const { vectors } = this;
    const [fromX, fromY, fromZ] = toVector(origin);
    let reach = chord;
    for (let at = 0; at * 3 < vectors.length; at++) {
      const x = (vectors[at * 3] ?? 0) - fromX;
      const y = (vectors[at * 3 + 1] ?? 0) - fromY;
      const z = (vectors[at * 3 + 2] ?? 0) - fromZ;
      const distance = Math.sqrt(x * x + y * y + z * z);
      if (distance <= reach) reach = visitor(at, distance);
    }
  }
}
