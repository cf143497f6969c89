import type { DeviceKind } from '@mendlane/domain';

/** An invented business on a real street. */
interface SampleShop {
  name: string;
  owner: string;
  address: string;
  at: [lat: number, lng: number];
  /** Only where the country sets numbers aside for fiction. */
  phone?: string;
  hours: string;
  kinds: DeviceKind[];
  turnaround?: [days: number, note?: string];
}

export interface City {
  country: string;
  timezone: string;
  shops: SampleShop[];
}
