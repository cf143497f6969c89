import { EARTH_RADIUS_KM, toRadians, type Point } from '@mendlane/domain';

/** The straight line through a globe of radius 1, which ranks as the distance over it does. */
export const chordOf = (km: number): number => 2 * Math.sin(km / EARTH_RADIUS_KM / 2);

type Vector = [x: number, y: number, z: number];

function toVector({ lat, lng }: Point): Vector {
  const fromAxis = Math.cos(toRadians(lat));
  const east = toRadians(lng);
  return [fromAxis * Math.cos(east), fromAxis * Math.sin(east), Math.sin(toRadians(lat))];
}

function chordTo(from: Vector, x = 0, y = 0, z = 0): number {
  const dx = x - from[0];
  const dy = y - from[1];
  const dz = z - from[2];
  return Math.sqrt(dx * dx + dy * dy + dz * dz);
}

const PATCH_POINTS = 128;
/** Far more than rounding can take from a distance. */
const MARGIN = 1e-9;

/** Points that were given one after another, and a ball that holds them all. */
interface Patch {
  centre: Vector;
  radius: number;
  /** Along the axis. A long, thin patch has a wide ball, and these rule out most of that. */
  lowest: number;
  highest: number;
}

/** Points on that globe. Give neighbours together, and a visit passes over whole patches of them. */
export class Globe {
  private readonly vectors: Float64Array;
  private readonly patches: Patch[] = [];
  private count = 0;

  constructor(capacity: number) {
    this.vectors = new Float64Array(capacity * 3);
  }

  /** Moves a point, or adds the next. */
  place(at: number, point: Point): void {
    this.count = Math.max(this.count, at + 1);
    const vector = toVector(point);
    this.vectors.set(vector, at * 3);
    const patch = (this.patches[Math.floor(at / PATCH_POINTS)] ??= {
      centre: vector,
      radius: 0,
      lowest: 1,
      highest: -1,
    });
    patch.radius = Math.max(patch.radius, chordTo(patch.centre, ...vector) + MARGIN);
    patch.lowest = Math.min(patch.lowest, vector[2] - MARGIN);
    patch.highest = Math.max(patch.highest, vector[2] + MARGIN);
  }

  dropLast(): void {
    this.count -= 1;
  }

  /** Visits each point within the chord. A visit answers how far to look from then on. */
  visit(origin: Point, chord: number, visitor: (at: number, distance: number) => number): void {
    const { vectors, count } = this;
    const from = toVector(origin);
    const outwards: { first: number; nearest: number }[] = [];
    this.patches.forEach(({ centre, radius, lowest, highest }, at) => {
      const toBall = chordTo(from, centre[0], centre[1], centre[2]) - radius;
      const nearest = Math.max(toBall, lowest - from[2], from[2] - highest);
      if (nearest <= chord) outwards.push({ first: at * PATCH_POINTS, nearest });
    });
    outwards.sort((a, b) => a.nearest - b.nearest);

    let reach = chord;
    for (const { first, nearest } of outwards) {
      if (nearest > reach) return;
      for (let at = first; at < first + PATCH_POINTS && at < count; at++) {
        const distance = chordTo(from, vectors[at * 3], vectors[at * 3 + 1], vectors[at * 3 + 2]);
        if (distance <= reach) reach = visitor(at, distance);
      }
    }
  }
}
