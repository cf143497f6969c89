import type {
  EstimateAnswer,
  Move,
  NewMessage,
  RecordLink,
  Role,
  TypedDevice,
} from '@mendlane/domain';
import type { CUSTOMERS } from '../people';

export type SampleDevice = Omit<TypedDevice, 'id'>;

/** A move, a message or an answer to an estimate, in the API's own words, or an addendum. */
export type Step = (Move | Omit<NewMessage, 'id'> | EstimateAnswer | { addendum: string }) & {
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
  follows?: { story: Story; reason: RecordLink['reason'] };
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
