import type { Move, NewMessage, Role, TypedDevice } from '@mendlane/domain';
import type { CUSTOMERS } from '../people';

export type SampleDevice = Omit<TypedDevice, 'id'>;

/** A move or a message, in the API's own words. */
export type Step = (Move | Omit<NewMessage, 'id'>) & {
  /** Staff, unless it says otherwise. */
  by?: Role;
  /** Opening hours since the step before. One, unless it says otherwise. */
  after?: number;
};

export interface Story {
  customer: keyof typeof CUSTOMERS;
  shop: string;
  /** Stories that share this object are about the same device. */
  device: SampleDevice;
  issue: string;
  /** Booked with no preferred slot. */
  anyTime?: true;
  /** For a device still to come in: opening hours until it is due. By default, a day's or two. */
  dueIn?: number;
  steps: Step[];
  /** When the last step happened. */
  daysAgo: number;
  /** The other side has yet to see the last step. */
  unread?: true;
}
