import type { DeviceKind, Language } from '@mendlane/domain';

/** An invented business on a real street. */
interface SampleShop {
  name: string;
  owner: string;
  address: string;
  /** Its door, unless the owner has left the pin where the address put it. */
  at?: [lat: number, lng: number];
  /** Only where the country sets numbers aside for fiction. */
  phone?: string;
  hours: string;
  kinds: DeviceKind[];
  turnaround?: [days: number, note?: string];
}

export interface City {
  country: string;
  timezone: string;
  language?: Language;
  shops: SampleShop[];
}
