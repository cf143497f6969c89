export const eventKinds = /* sql */ `
  alter table status_events drop constraint status_events_kind_check,
    add constraint status_events_kind_check check (kind in (
      'move', 'reschedule', 'estimate', 'estimate_approved', 'estimate_declined',
      'decision_withdrawn', 'ready_by', 'address_changed', 'drop_off_stranded',
      'drop_off_restored', 'shop_closed',
      'payment', 'refund', 'payment_removed', 'intake_corrected', 'work_corrected',
      'parts_awaited', 'parts_wait_ended'));
`;
