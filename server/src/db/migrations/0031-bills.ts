export const bills = /* sql */ `
  alter table shops add tax json, add tax_number text,
    add warranty_months integer check (warranty_months > 0);

  -- Adding a column fires no row trigger, so closed repairs stay frozen throughout.
  alter table repairs
    add services text[] not null default '{}',
    add summary text,
    add discount_minor numeric(14) not null default 0 check (discount_minor >= 0),
    add tax json,
    add tax_minor numeric(14) not null default 0 check (tax_minor >= 0),
    add warranty_months integer check (warranty_months > 0),
    add payments json not null default '[]',
    add paid_minor numeric(14) not null default 0 check (paid_minor >= 0),
    add receipt_number integer check (receipt_number > 0),
    add tax_number text;
  create unique index on repairs (shop_id, receipt_number) where receipt_number is not null;

  alter table status_events add detail json;

  -- What repairs.payments lists, a row each, so that a period is summed from one index.
  create table payments (
    id uuid primary key,
    repair_id uuid not null references repairs,
    shop_id uuid not null,
    day date not null,
    currency text not null,
    method text not null check (method in ('cash', 'card', 'transfer', 'other')),
    net_minor numeric(14) not null check (net_minor <> 0),
    removed boolean not null default false
  );
  create index on payments (repair_id);
  create index on payments (shop_id, day) include (currency, method, net_minor) where not removed;

  -- It names nobody, so not even erasure may change it.
  create trigger keep_record before insert or update or delete on payments
    for each row execute function guard_record_part('', '{}', 'false');
  create trigger keep_records before truncate on payments execute function guard_truncate();
`;
