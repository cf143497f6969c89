import type { Bounds, Point } from '@mendlane/domain';

interface Named extends Point {
  name: string;
  region: string;
  country: string;
}

export interface Town extends Named {
  kind: 'town';
  id: number;
  /** Empty unless it has a namesake in its region. */
  county: string;
  regionCode: string;
  population: number;
}

export interface Postcode extends Named {
  kind: 'postcode';
  code: string;
  /** Its position is only its town's. */
  rough: boolean;
}

/** A country, a region or a county. */
export interface Area {
  kind: 'area';
  country: string;
  /** Empty for a country. */
  regionCode: string;
  county: boolean;
  /** Holds all of its towns. */
  bounds?: Bounds;
  largestTown?: Town;
}

export type Known = Town | Postcode | Area;

/** With the key of the name or code that it was found by. */
export type Found<Place extends Known> = Place & { key: string; alias?: boolean };
