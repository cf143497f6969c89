export const staffNotes = /* sql */ `
  create table staff_notes (
    id uuid primary key,
    repair_id uuid not null references repairs,
    position integer not null,
    body text not null,
    by_user_id uuid not null references users,
    by_name text not null,
    at timestamptz not null,
    unique (repair_id, position)
  );

  create trigger keep_record before insert or update or delete on staff_notes
    for each row execute function guard_record_part('by_user_id', '{by_name,body}', 'true');
  create trigger keep_records before truncate on staff_notes execute function guard_truncate();
`;
