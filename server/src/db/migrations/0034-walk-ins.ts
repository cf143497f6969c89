const contacts = /* sql */ `
  alter table repairs add walk_in boolean not null default false;
  -- On both sides. The record keeps its contact as customer_id, and a claim moves only the side.
  alter table repair_sides add claimed_by uuid;
  alter table status_events drop constraint status_events_cause_check,
    add constraint status_events_cause_check
      check (cause in ('account_deleted', 'shop_closed', 'entered_by_mistake'));

  create table contacts (
    -- An empty row that nobody can sign in to, for locks, mail and erasure to treat like a customer.
    id uuid primary key references users,
    repair_id uuid not null unique references repairs on delete cascade,
    token text not null unique,
    email text,
    -- The address gets the events after this one. Null while it gets no mail.
    mailed_after integer,
    offered_to uuid references users,
    offer_declined boolean not null default false
  );
  create index on contacts (email) where email is not null;
  create index on contacts (offered_to) where offered_to is not null;
`;

const CAPITALS =
  'ÆŒØŁĐÐÞẞΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩАБВГДЕЖЗИКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯЂЄЅІЈЉЊЋЏҐӘҒҚҢӨҰҮҺ' +
  'ԱԲԳԴԵԶԷԸԹԺԻԼԽԾԿՀՁՂՃՄՅՆՇՈՉՊՋՌՍՎՏՐՑՒՓՔՕՖ';

const customerIndex = /* sql */ `
  -- The name as the domain's foldText gives it. Under the C locale, lower() knows only A to Z.
  create function customer_words(customer json) returns text language sql immutable parallel safe
    return ' ' || coalesce(customer ->> 'phone', '') || ' ' || replace(replace(replace(replace(
      translate(translate(
        lower(regexp_replace(left(normalize(customer ->> 'name', nfkd), 400),
          '[[:punct:]’·・\\u0300-\\u036f\\u200b-\\u2015]', '', 'g')),
        '${CAPITALS}', '${CAPITALS.toLowerCase()}'), 'øłđðıς', 'olddiσ'),
      'ß', 'ss'), 'æ', 'ae'), 'œ', 'oe'), 'þ', 'th');

  -- One row a repair: whom its shop knows it under, and what the counter finds them by.
  create table customer_index (
    repair_id uuid primary key references repairs on delete cascade,
    shop_id uuid not null,
    person_id uuid not null,
    created_at timestamptz not null,
    words text collate "C" not null
  ) with (autovacuum_vacuum_insert_scale_factor = 0.01);
  insert into customer_index
    select id, shop_id, customer_id, created_at, customer_words(customer) from repairs
    where not exists (select from deletion_requests where user_id = customer_id);
  create index on customer_index (shop_id, created_at) include (person_id, words);
  create index on customer_index (shop_id, person_id, created_at);
  create index on customer_index using hash (words);

  create function index_customers() returns trigger
    language plpgsql security definer set search_path from current as $$
    begin
      if tg_op = 'INSERT' then
        insert into customer_index
          select id, shop_id, customer_id, created_at, customer_words(customer) from added;
      else
        update customer_index set words = customer_words(new.customer) where repair_id = new.id;
      end if;
      return null;
    end $$;
  create trigger index_customers after insert on repairs referencing new table as added
    execute function index_customers();
  create trigger reindex_customer after update of customer on repairs
    for each row execute function index_customers();
`;

const erasureFollowsClaims = /* sql */ `
  create function holder_of(repair uuid) returns uuid language sql stable
    return (select party_id from repair_sides where repair_id = repair and role = 'customer');

  create or replace view repair_customers as
    select reference, party_id as customer_id
    from repairs join repair_sides on repair_id = id and role = 'customer';

  create or replace function erasure_due_at(request deletion_requests) returns timestamptz
    language sql stable security definer set search_path from current
    return case when exists (
      select from repair_sides
      where active and party_id in ((request).user_id, (request).closed_shop_id)
    ) then (request).erase_by else (request).erase_from end;

  -- Both as before, with whoever holds the repair now in the place of its customer_id.
  create or replace function guard_record() returns trigger
    language plpgsql set search_path from current as $$
    declare
      was constant jsonb := to_jsonb(old);
      becomes constant jsonb := to_jsonb(new);
      person constant uuid := nullif(split_part(current_setting('mendlane.erasure', true), ' ', 2), '');
    begin
      if tg_op = 'UPDATE' and being_erased(person) and (case
        when person = holder_of(old.id)
          then lasting_facts(becomes) = lasting_facts(was) and becomes -> 'shop' = was -> 'shop'
        else becomes = jsonb_set(was, '{shop,phone}', 'null')
          and took_part_as_owner(person, old.shop_id, old.id)
      end) then return new; end if;
      perform refuse_record_change();
    end $$;

  create or replace function guard_record_part() returns trigger
    language plpgsql set search_path from current as $$
    declare
      erasable constant text[] := tg_argv[1];
      deletable constant boolean := tg_argv[2];
      repair record;
    begin
      -- The lock waits for a closing that is under way, and holds off one that is not.
      for repair in
        select id, closed_at from repairs where id in (old.repair_id, new.repair_id) for share
      loop
        continue when repair.closed_at is null;
        continue when tg_op = 'DELETE' and deletable and being_erased(holder_of(repair.id));
        if tg_op = 'UPDATE' then
          declare
            was constant jsonb := to_jsonb(old);
            becomes constant jsonb := to_jsonb(new);
          begin
            continue when becomes - erasable[:1] = was - erasable[:1]
              and being_erased((was ->> tg_argv[0])::uuid);
            continue when becomes - erasable = was - erasable and being_erased(holder_of(repair.id));
          end;
        end if;
        perform refuse_record_change();
      end loop;
      return coalesce(new, old);
    end $$;
`;

/** A shop enters repairs for people with no account, who may claim them later. */
export const walkIns = contacts + customerIndex + erasureFollowsClaims;
