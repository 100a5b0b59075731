export default /* sql */ `
  -- One row per address that a business has e-mailed. It is not tied to a contact, so that
  -- an opt-out outlives editing, deleting or importing one. The id is the unsubscribe link's secret.
  create table email_recipients (
    id uuid primary key default gen_random_uuid(),
    business_id uuid not null references businesses,
    email_hash text not null,
    unsubscribed_at timestamptz,
    unique (business_id, email_hash)
  );

  -- Counts a business's e-mails to its own clients on one day of its time zone.
  create table email_quotas (
    id uuid primary key default gen_random_uuid(),
    business_id uuid not null references businesses,
    day_index integer not null,
    email_count integer not null,
    created_at timestamptz not null,
    exceeded_at timestamptz,
    unique (business_id, day_index)
  );
  create index on email_quotas (created_at);
  create index on email_quotas (exceeded_at) where exceeded_at is not null;

  create type client_email_status as enum ('pending', 'sent', 'over_limit');

  create table client_emails (
    deduplication_key text primary key,
    -- The event whose task sends this e-mail. Tasks of other events with the same key skip it.
    event_id uuid not null,
    status client_email_status not null default 'pending',
    created_at timestamptz not null
  );
  create index on client_emails (created_at);
`;
