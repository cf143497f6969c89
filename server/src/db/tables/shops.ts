import type {
  Closure,
  DeviceKind,
  Hours,
  PinPrecision,
  Price,
  Service,
  Rating,
  ShopRole,
  Tax,
} from '@mendlane/domain';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export interface ShopTables {
  shops: {
    id: Generated<string>;
    name: string;
    addressText: string;
    country: string;
    lat: number;
    lng: number;
    pinPrecision: Generated<PinPrecision>;
    townId: number | null;
    phone: string | null;
    hours: JSONColumnType<Hours>;
    closures: JSONColumnType<Closure[], string | undefined>;
    timezone: string;
    currency: string;
    deviceKinds: DeviceKind[];
    turnaroundDays: number | null;
    turnaroundNote: string | null;
    about: string | null;
    website: string | null;
    logoPath: string | null;
    photoPaths: Generated<string[]>;
    warrantyDays: Generated<number>;
    warrantyMonths: number | null;
    tax: Tax | null;
    taxNumber: string | null;
    terms: string | null;
    language: Generated<string>;
    collectedCount: Generated<number>;
    measuredTurnaroundHours: number | null;
    /** Kept by a trigger on `reviews`, with the counts of one to five stars. */
    rating: Generated<Rating>;
    ratingSpread: Generated<number[]>;
    ratingAverage: GeneratedAlways<number | null>;
    ratingScore: GeneratedAlways<number>;
    approved: Generated<boolean>;
    /** Kept by a trigger on `approved`. */
    suspended: Generated<boolean>;
    /** When its last member deleted their account. */
    closedAt: Date | null;
    nameKey: Generated<string>;
    nameWords: Generated<string>;
    /** As read from the address. */
    postcode: string | null;
    typicalDays: number | null;
    openWeekends: Generated<boolean>;
    /** Coming openings and closings by turns, in minutes since 1970. */
    openMinutes: Generated<number[]>;
    /** Likewise the first and last slot of each unbroken run of slots. */
    slotMinutes: Generated<number[]>;
    /** Likewise the start of each of the shop's days. */
    dayMinutes: Generated<number[]>;
    derivedAt: Generated<Date>;
  };
  shopPhotos: { id: string; shopId: string; image: Buffer; thumbnail: Buffer };
  shopPrices: {
    shopId: string;
    /** Its place in the shop's list, which also settles equal prices. */
    position: number;
    kind: DeviceKind;
    service: Service;
    model: string | null;
    modelKey: string;
    brandKey: string;
    fromMinor: number;
    minutes: number | null;
    currency: string;
  };
  /** The rows, as they were, of each model that a change to a list touched, by its key. */
  replacedPrices: {
    shopId: string;
    position: Generated<string>;
    replacedAt: Date;
    byModel: JSONColumnType<Record<string, (Price & { currency: string })[]>>;
  };
  shopStaff: {
    shopId: string;
    userId: string;
    role: ShopRole;
    joinedAt: Generated<Date>;
  };
}
