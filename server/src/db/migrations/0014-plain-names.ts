/** "Owner" is left to mean a shop's or a device's, and "position" a place. */
export const plainNames = /* sql */ `
  alter table repair_sides rename owner_id to party_id;
  alter table repair_sides rename position to sequence;
  alter table record_index rename owner_id to party_id;
  alter table feed_positions rename to feed_sequences;
  alter table feed_sequences rename owner_id to party_id;
  alter table feed_sequences rename position to sequence;
`;
