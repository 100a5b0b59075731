export default /* sql */ `
  create type device_platform as enum ('ios', 'android');

  create table devices (
    token text primary key,
    platform device_platform not null,
    account_id uuid not null,
    session_id uuid not null references sessions on delete cascade
  );
  create index on devices (account_id);
  create index on devices (session_id);

  create type notification_kind as enum ('offer', 'message', 'job', 'reminder', 'payment', 'rating');

  create table notifications (
    id uuid primary key default gen_random_uuid(),
    position bigint not null generated always as identity,
    account_id uuid not null,
    -- The event or row that caused the notification. It makes a retried task a no-op.
    source_id uuid not null,
    kind notification_kind not null,
    title text not null,
    body text not null,
    path text not null,
    job_id uuid references jobs on delete cascade,
    -- True for a chat message once a later one of its thread is listed instead.
    is_superseded boolean not null default false,
    created_at timestamptz not null,
    pushed_at timestamptz,
    read_at timestamptz,
    unique (source_id, account_id)
  );
  create index on notifications (account_id, position) where not is_superseded;
  create index on notifications (account_id) where read_at is null and not is_superseded;
  create index on notifications (account_id, path) where kind = 'message' and not is_superseded;
  create index on notifications (job_id) where job_id is not null;
  create index on notifications (created_at);

  create table muted_notification_kinds (
    account_id uuid not null,
    kind notification_kind not null,
    primary key (account_id, kind)
  );
`;
