import type { Generated } from 'kysely';

export interface PlaceTables {
  regions: {
    country: string;
    code: string;
    name: string;
    /** Empty where addresses use none. */
    abbreviation: string;
  };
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
    /** Its position is only its district's. */
    rough: boolean;
    /** From an operator's file, so newer bundled data leaves it alone. */
    imported: Generated<boolean>;
  };
  /** One row, which identifies the bundled files that were last loaded. */
  placeBundle: { digest: string };
}
