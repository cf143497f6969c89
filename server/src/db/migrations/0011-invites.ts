export const invites = /* sql */ `
  create table invites (
    id uuid primary key default gen_random_uuid(),
    shop_id uuid not null references shops,
    email text not null,
    sent_by uuid not null references users,
    sent_at timestamptz not null,
    expires_at timestamptz not null,
    unique (shop_id, email)
  );
  create index on invites (email);
  create index on invites (expires_at);
`;
