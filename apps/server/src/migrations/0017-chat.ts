export default /* sql */ `
  -- A row is created with the thread's first message or job event.
  create table chat_threads (
    id uuid primary key default gen_random_uuid(),
    offer_id uuid not null unique references offers,
    business_id uuid not null references businesses,
    client_id uuid not null references clients,
    -- Derived from offer_id. A second unique index would make racing upserts fail.
    channel_url text not null,
    last_sequence integer not null default 0,
    last_message_at timestamptz not null
  );
  create index on chat_threads (business_id, last_message_at, id);
  create index on chat_threads (client_id, last_message_at, id);

  -- A row has either a sender or a job event.
  create table messages (
    id uuid primary key,
    thread_id uuid not null references chat_threads on delete cascade,
    sequence integer not null,
    sender_id uuid,
    text text not null,
    photo_id uuid references photos on delete set null,
    job_event_id bigint references job_events on delete cascade,
    created_at timestamptz not null,
    unique (thread_id, sequence)
  );
  create unique index on messages (job_event_id) where job_event_id is not null;
  create index on messages (photo_id) where photo_id is not null;
  create index on messages (sender_id) where sender_id is not null;

  create table chat_read_states (
    thread_id uuid not null references chat_threads on delete cascade,
    account_id uuid not null,
    last_read_sequence integer not null default 0,
    unread_count integer not null,
    primary key (thread_id, account_id)
  );
  create index on chat_read_states (account_id) where unread_count > 0;
`;
