import type {
  EstimateAnswer,
  Move,
  NewMessage,
  PaymentMethod,
  RecordLink,
  Role,
  TypedDevice,
  TypedReview,
} from '@mendlane/domain';
import type { CUSTOMERS } from '../people';
import type { SamplePhoto } from '../photos/upload';

export type SampleDevice = Omit<TypedDevice, 'id'>;

/** Estimates are given before tax, which is added where the shop adds it. */
type Action =
  | Move
  | Omit<NewMessage, 'id'>
  | EstimateAnswer
  | { addendum: string }
  | { review: TypedReview }
  | { reviewReply: string }
  | { depositMinor: number }
  /** Counted from today. */
  | { readyInDays: number }
  /** Moves the drop-off to the first slot that is at least this much later. */
  | { postponeHours: number; note: string };

export type Step = Action & {
  /** Goes with a message or a check-in. */
  photo?: SamplePhoto;
  /** For a deposit or a collection. A card, unless it says otherwise. */
  paidBy?: PaymentMethod;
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
  photos?: SamplePhoto[];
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
