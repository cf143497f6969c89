import type { Closure, DeviceKind, Hours, ShopRole } from '@mendlane/domain';
import type { Generated, JSONColumnType } from 'kysely';

export interface ShopTables {
  shops: {
    id: Generated<string>;
    name: string;
    addressText: string;
    country: string;
    lat: number;
    lng: number;
    townId: number | null;
    phone: string | null;
    hours: JSONColumnType<Hours>;
    closures: JSONColumnType<Closure[], string | undefined>;
    timezone: string;
    currency: string;
    deviceKinds: DeviceKind[];
    turnaroundDays: number | null;
    turnaroundNote: string | null;
    approved: Generated<boolean>;
  };
  shopStaff: {
    shopId: string;
    userId: string;
    role: ShopRole;
    joinedAt: Generated<Date>;
  };
}
