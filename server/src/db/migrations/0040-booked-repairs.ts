export const bookedRepairs = /* sql */ `
  -- The repairs that a shop's turnaround is measured on, however many walk-ins lie between them.
  create index repairs_booked_closed on repairs (shop_id, closed_at)
    where closed_at is not null and not walk_in;
`;
