/** A person can change their address, and sign in for a short while on a borrowed computer. */
export const emailChange = /* sql */ `
  alter table sessions add borrowed boolean not null default false;
  alter table sign_in_codes add for_user_id uuid references users;

  create table email_changes (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users,
    old_email text not null,
    new_email text not null,
    changed_at timestamptz not null
  );
  create index on email_changes (user_id);
`;
