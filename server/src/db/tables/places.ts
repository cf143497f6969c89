import type { Generated } from 'kysely';

export interface PlaceTables {
  /** Regions, and the counties within them. The box holds all of one's towns. */
  regions: {
    country: string;
    /** A county's is its region's, a dot and its own. */
    code: string;
    largestTownId: number;
    south: number;
    west: number;
    north: number;
    east: number;
    name: string;
  };
  regionNames: { key: string; country: string; code: string };
  towns: {
    /** Its GeoNames id, which stays the same in newer data. */
    id: number;
    country: string;
    regionCode: string;
    name: string;
    lat: number;
    lng: number;
    population: number;
    timezone: string;
    /** Part of a larger town. */
    district: boolean;
    /** Named only where it tells the town from a namesake in its region. */
    county: string;
  };
  townNames: {
    key: string;
    townId: number;
    /** Not the name that the town is shown by. */
    alias: boolean;
    country: string;
    population: number;
  };
  postcodes: {
    key: string;
    country: string;
    code: string;
    name: string;
    region: string;
    lat: number;
    lng: number;
    /** Its position is only its town's. */
    rough: boolean;
    /** From an operator's file, so newer bundled data leaves it alone. */
    imported: Generated<boolean>;
  };
  /** One row, which identifies the bundled files that were last loaded. */
  placeBundle: { digest: string };
}
