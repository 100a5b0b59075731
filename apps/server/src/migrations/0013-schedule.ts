export default /* sql */ `
  -- A user without a row works the default hours with no buffer.
  create table weekly_hours (
    user_id uuid primary key references users,
    working_ranges working_range_list not null,
    buffer_minutes integer not null check (buffer_minutes between 0 and 120)
  );

  create table time_off (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users,
    start_at timestamptz not null,
    end_at timestamptz not null check (end_at > start_at),
    note text
  );
  create index on time_off (user_id, end_at) include (start_at);

  -- One row per visit. Moving a visit keeps its id, and freeing a slot deletes the row.
  create table reservations (
    id uuid primary key default gen_random_uuid(),
    job_id uuid not null references jobs on delete cascade,
    user_id uuid not null references users,
    start_at timestamptz not null,
    end_at timestamptz not null check (end_at > start_at),
    -- False for a further visit. The first visit's time is also the job's slot.
    is_first_visit boolean not null default true,
    -- Counts moves; the calendar feed publishes it as SEQUENCE.
    revision integer not null default 0,
    -- Null when no reminder remains for this time.
    next_reminder_at timestamptz,
    exclude using gist (user_id with =, tstzrange(start_at, end_at) with &&)
  );
  create index on reservations (user_id, end_at) include (start_at);
  create index on reservations (job_id);
  create index on reservations (job_id, start_at) where not is_first_visit;
  create index on reservations (next_reminder_at) where next_reminder_at is not null;

  -- Visits that hold no slot and need a new time or person. Each returns to reservations under its id.
  create table unreserved_visits (
    id uuid primary key default gen_random_uuid(),
    job_id uuid not null references jobs on delete cascade,
    start_at timestamptz not null,
    end_at timestamptz not null check (end_at > start_at),
    is_first_visit boolean not null default true,
    revision integer not null default 0
  );
  create index on unreserved_visits (job_id);
`;
