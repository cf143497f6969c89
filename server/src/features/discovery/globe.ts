import { EARTH_RADIUS_KM, toRadians, type Point } from '@mendlane/domain';

/** The straight line through a globe of radius 1, which ranks as the distance over it does. */
export const chordOf = (km: number): number => 2 * Math.sin(km / EARTH_RADIUS_KM / 2);

type Vector = [x: number, y: number, z: number];

function toVector({ lat, lng }: Point): Vector {
  const fromAxis = Math.cos(toRadians(lat));
  const east = toRadians(lng);
  return [fromAxis * Math.cos(east), fromAxis * Math.sin(east), Math.sin(toRadians(lat))];
}

const lengthOf = (x: number, y: number, z: number) => Math.sqrt(x * x + y * y + z * z);

/** How far a value lies outside a range. */
const gap = (value: number, least = 0, most = 0) =>
  value < least ? least - value : value > most ? value - most : 0;

/** A patch is this many points that were given one after another. */
const PATCH_POINTS = 128;
/** Far more than rounding can take from a distance. */
const MARGIN = 1e-9;

/** Points on that globe. Give neighbours together, and a visit passes over whole patches of them. */
export class Globe {
  private readonly vectors: Float64Array;
  /** For each patch, opposite corners of a box that holds its points. */
  private readonly lows: Float64Array;
  private readonly highs: Float64Array;
  private count = 0;

  constructor(capacity: number) {
    const patches = Math.ceil(capacity / PATCH_POINTS);
    this.vectors = new Float64Array(capacity * 3);
    this.lows = new Float64Array(patches * 3).fill(Infinity);
    this.highs = new Float64Array(patches * 3).fill(-Infinity);
  }

  /** Moves a point, or adds the next. */
  place(at: number, point: Point): void {
    const { vectors, lows, highs } = this;
    this.count = Math.max(this.count, at + 1);
    toVector(point).forEach((value, axis) => {
      const side = Math.floor(at / PATCH_POINTS) * 3 + axis;
      vectors[at * 3 + axis] = value;
      lows[side] = Math.min(lows[side] ?? 0, value - MARGIN);
      highs[side] = Math.max(highs[side] ?? 0, value + MARGIN);
    });
  }

  dropLast(): void {
    this.count -= 1;
  }

  /** Visits each point within the chord. A visit answers how far to look from then on. */
  visit(origin: Point, chord: number, visitor: (at: number, distance: number) => number): void {
    const { vectors, count } = this;
    const [x, y, z] = toVector(origin);
    let reach = chord;
    for (const { first, nearest } of this.patchesOutwards(x, y, z, chord)) {
      if (nearest > reach) return;
      const end = Math.min(first + PATCH_POINTS, count);
      for (let at = first; at < end; at++) {
        const distance = lengthOf(
          (vectors[at * 3] ?? 0) - x,
          (vectors[at * 3 + 1] ?? 0) - y,
          (vectors[at * 3 + 2] ?? 0) - z,
        );
        if (distance <= reach) reach = visitor(at, distance);
      }
    }
  }

  private patchesOutwards(x: number, y: number, z: number, chord: number) {
    const { lows, highs, count } = this;
    const patches: { first: number; nearest: number }[] = [];
    for (let first = 0, side = 0; first < count; first += PATCH_POINTS, side += 3) {
      const alongAxis = gap(z, lows[side + 2], highs[side + 2]);
      if (alongAxis > chord) continue;
      const nearest = lengthOf(
        gap(x, lows[side], highs[side]),
        gap(y, lows[side + 1], highs[side + 1]),
        alongAxis,
      );
      if (nearest <= chord) patches.push({ first, nearest });
    }
    return patches.sort((a, b) => a.nearest - b.nearest);
  }
}
