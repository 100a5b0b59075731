export default /* sql */ `
  create type deletion_status as enum ('open', 'done');

  create table deletion_requests (
    id uuid primary key default gen_random_uuid(),
    account_kind account_kind not null,
    -- The id of a user or of a client, as account_kind says.
    user_id uuid not null unique,
    requested_at timestamptz not null,
    status deletion_status not null default 'open',
    rechecked_at timestamptz,
    -- The request stays open after this time until the account's files are deleted too.
    rows_erased_at timestamptz
  );
  create index on deletion_requests (requested_at) where status = 'open';
`;
