export default /* sql */ `
  -- Here and in later tables, account_id is the id of a user or of a client.
  create table photos (
    id uuid primary key,
    account_id uuid not null,
    width integer not null,
    height integer not null,
    created_at timestamptz not null,
    -- The last time at which the cleanup found a reference to the photo.
    referenced_at timestamptz
  );
  create index on photos (account_id);
  create index photos_by_last_use on photos (coalesce(referenced_at, created_at));

  -- Photos whose row is deleted and whose files may still exist.
  create table discarded_photos (
    id uuid primary key,
    account_id uuid not null
  );
`;
