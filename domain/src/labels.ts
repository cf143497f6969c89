import type { ChargeLine, Outcome } from './bench/work';
import type { DeviceKind } from './records/device-kinds';
import type { MessageKind } from './repairs/message';
import type { StatusEvent } from './repairs/repair';
import type { Status } from './repairs/statuses';

// The English words that the app and the exported files share.

export const STATUS_LABELS = {
  submitted: 'Submitted',
  accepted: 'Accepted',
  checked_in: 'Checked in',
  diagnosing: 'Diagnosing',
  info_needed: 'Info needed',
  repairing: 'Repairing',
  ready: 'Ready',
  collected: 'Collected',
  cancelled: 'Cancelled',
  declined: 'Declined',
} satisfies Record<Status, string>;

export const OUTCOME_LABELS = {
  repaired: 'Repaired',
  not_repairable: 'Could not be repaired',
  estimate_declined: 'Estimate declined',
  no_fault_found: 'No fault found',
} satisfies Record<Outcome, string>;

export const EVENT_KIND_LABELS = {
  reschedule: 'Rescheduled',
  estimate: 'Estimate sent',
  ready_by: 'Ready-by date',
  estimate_approved: 'Estimate approved',
  estimate_declined: 'Estimate declined',
} satisfies Record<Exclude<StatusEvent['kind'], 'move'>, string>;

export const CHARGE_KIND_LABELS = {
  part: 'Part',
  labour: 'Labour',
} satisfies Record<ChargeLine['kind'], string>;

export const MESSAGE_KIND_LABELS = {
  question: 'Question',
  recorded_answer: 'Answer recorded by staff',
  unreachable: 'Could not be reached',
} satisfies Record<Exclude<MessageKind, 'text'>, string>;

export const DEVICE_KIND_LABELS = {
  smartphone: 'Phone',
  tablet: 'Tablet',
  laptop: 'Laptop',
  desktop: 'Desktop',
  smartwatch: 'Watch',
  console: 'Console',
  macbook: 'MacBook',
  other: 'Other',
} satisfies Record<DeviceKind, string>;
