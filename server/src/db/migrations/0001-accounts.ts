export const accounts = /* sql */ `
  create table users (
    id uuid primary key default gen_random_uuid(),
    auth_id text not null unique,
    role text check (role in ('customer', 'staff')),
    name text not null default '',
    phone text,
    email text not null unique,
    push_token text,
    notify_enabled boolean not null default true,
    created_at timestamptz not null
  );

  create table sessions (
    token_hash bytea primary key,
    id uuid not null default gen_random_uuid(),
    kind text not null default 'browser' check (kind in ('app', 'browser')),
    device_name text,
    user_id uuid not null references users,
    created_at timestamptz not null,
    last_used_at timestamptz not null
  );
  create index on sessions (user_id);

  create table sign_in_codes (
    asker_hash bytea primary key,
    email text not null,
    request_id uuid not null unique,
    requested_at timestamptz not null,
    code_hash bytea,
    tries integer not null
  );
  create index on sign_in_codes (requested_at);

  create table rate_counts (
    key bytea primary key,
    uses integer not null,
    ends_at timestamptz not null
  );
  create index on rate_counts (ends_at);

  create table deletion_requests (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null unique references users,
    requested_at timestamptz not null,
    shop_ids uuid[] not null default '{}',
    state text not null default 'pending' check (state in ('pending', 'done'))
  );
`;
