export const status = {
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
} as const;

export const outcomes = {
  repaired: 'Repaired',
  not_repairable: 'Could not be repaired',
  estimate_declined: 'Estimate declined',
  no_fault_found: 'No fault found',
  unknown: 'Other outcome',
} as const;

export const eventKinds = {
  reschedule: 'Rescheduled',
  estimate: 'Estimate sent',
  ready_by: 'Ready-by date',
  estimate_approved: 'Estimate approved',
  estimate_declined: 'Estimate declined',
  decision_withdrawn: 'Decision taken back',
  address_changed: 'New shop address',
  drop_off_stranded: 'Drop-off needs a new time',
  drop_off_restored: 'Drop-off stands after all',
  shop_closed: 'The shop has closed',
  payment: 'Payment noted',
  refund: 'Refund noted',
  payment_removed: 'Payment entry removed',
  intake_corrected: 'Check-in corrected',
  work_corrected: 'Work or bill corrected',
  parts_awaited: 'Waiting for parts',
  parts_wait_ended: 'No longer waiting for parts',
  unknown: 'Repair updated',
} as const;

export const eventDetails = { noShow: 'Marked as a no-show' } as const;

export const chargeKinds = { part: 'Part', labour: 'Labour' } as const;

export const messageKinds = {
  question: 'Question',
  recorded_answer: 'Answer recorded by staff',
  unreachable: 'Could not be reached',
  unknown: 'Message',
} as const;

export const deviceKinds = {
  smartphone: 'Phone',
  tablet: 'Tablet',
  laptop: 'Laptop',
  desktop: 'Desktop',
  smartwatch: 'Watch',
  console: 'Console',
  macbook: 'MacBook',
  other: 'Other',
  unknown: 'Another kind',
} as const;

export const services = {
  screen: 'Screen',
  battery: 'Battery',
  charging: 'Charging',
  power: 'Power',
  liquid: 'Liquid damage',
  camera: 'Camera',
  sound: 'Sound',
  keyboard: 'Keyboard',
  heat: 'Overheating',
  slow: 'Tune-up',
  picture: 'Video output',
  controller: 'Controller',
  games: 'Game reader',
  buttons: 'Buttons',
  data_recovery: 'Data recovery',
  diagnosis: 'Diagnosis',
  other: 'Other',
  unknown: 'Another service',
} as const;
