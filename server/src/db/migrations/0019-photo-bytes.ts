/** A photo that is attached to several repairs has a row for each, and its bytes once. */
export const photoBytes = /* sql */ `
  -- The digest covers the uploader too, so that no two people share a row.
  create table photo_bytes (digest bytea primary key, image bytea not null, thumbnail bytea not null);
  -- A JPEG is already compressed, so Postgres need not try.
  alter table photo_bytes alter image set storage external, alter thumbnail set storage external;
  insert into photo_bytes
    select sha256(uploader_id::text::bytea || image), image, thumbnail from photos
    on conflict do nothing;

  -- Unlike an update, this passes the records' triggers and frees the old space at once.
  alter table photos drop thumbnail,
    alter image type bytea using sha256(uploader_id::text::bytea || image);
  alter table photos rename image to digest;
  alter table photos add foreign key (digest) references photo_bytes;
  create index on photos (digest);

  create function guard_photo_bytes() returns trigger
    language plpgsql set search_path from current as $$
    begin
      perform refuse_record_change();
    end $$;
  create trigger keep_record before update on photo_bytes
    for each row execute function guard_photo_bytes();

  create function drop_unused_photo_bytes() returns trigger
    language plpgsql set search_path from current as $$
    begin
      -- Waits for whoever is adding or deleting another use, which the next statement then sees.
      perform from photo_bytes where digest in (select digest from deleted) order by digest for update;
      delete from photo_bytes where digest in (select digest from deleted)
        and not exists (select from photos where photos.digest = photo_bytes.digest);
      return null;
    end $$;
  create trigger drop_unused_bytes after delete on photos
    referencing old table as deleted for each statement execute function drop_unused_photo_bytes();
`;
