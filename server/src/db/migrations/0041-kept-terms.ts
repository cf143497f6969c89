const slipTerms = /* sql */ `
  -- Part of the record, in a table of its own so that no read or move of a repair carries it.
  create table slip_terms (
    repair_id uuid primary key references repairs on delete cascade,
    terms text not null
  );
  -- It has no author, and nothing that erasure may rewrite or delete.
  create trigger keep_record before insert or update or delete on slip_terms
    for each row execute function guard_record_part('', '{}', 'false');
  create trigger keep_records before truncate on slip_terms execute function guard_truncate();
`;

const turnedDown = /* sql */ `
  create or replace function note_approval() returns trigger
    language plpgsql security definer set search_path from current as $$
    declare
      untold jsonb;
      known text;
      news text;
    begin
      if old.approved <> new.approved then new.suspended := not new.approved; end if;
      delete from jobs
        where queue = 'approval-mail' and data->>'shopId' = new.id::text and data->>'kind' <> 'review'
        returning case when tries = 0 then data end into untold;
      -- News is whatever differs from the standing that the owner last heard of.
      known := case
        when untold ? 'known' then untold->>'known'
        when untold->>'kind' = 'approved' then 'suspended'
        when untold->>'kind' = 'suspended' or old.approved then 'approved'
        when old.suspended then 'suspended'
        else 'waiting' end;
      news := case
        when new.approved then nullif('approved', known)
        when known = 'approved' then 'suspended'
        when known = 'waiting' and new.suspended then 'turnedDown' end;
      if news is not null then
        perform add_job('approval-mail',
          jsonb_build_object('shopId', new.id, 'kind', news, 'known', known), 'epoch');
      end if;
      return new;
    end $$;
  drop trigger note_approval on shops;
  create trigger note_approval before update of approved, suspended on shops for each row
    when (old.approved <> new.approved or old.suspended <> new.suspended)
    execute function note_approval();
`;

const keptInvites = /* sql */ `
  alter table invites add kept_by uuid references users;
  create index on invites (kept_by) where kept_by is not null;
`;

/** A repair keeps its slip's terms, an account its invites, and a turned-down owner is told. */
export const keptTerms = slipTerms + turnedDown + keptInvites;
