export default /* sql */ `
  -- The template of a repeating own-client job. Each occurrence is an ordinary row of jobs.
  create table job_series (
    id uuid primary key default gen_random_uuid(),
    business_id uuid not null references businesses,
    contact_id uuid references contacts on delete set null,
    -- As in jobs.
    contact_client_id uuid references clients,
    assignee_id uuid not null references users,
    trade trade not null,
    job_type job_type not null,
    title text not null,
    description text not null,
    price_cents integer not null check (price_cents >= 0),
    duration_minutes integer not null check (duration_minutes > 0),
    interval_weeks integer not null check (interval_weeks in (1, 2, 4)),
    -- The first occurrence that has no job yet, in milliseconds since 1970-01-01T00:00 in the business's zone.
    next_wall_time_ms bigint not null,
    ended_at timestamptz
  );
  create index on job_series (next_wall_time_ms) where ended_at is null;
  create index on job_series (business_id);
  create index on job_series (contact_id);
  create index on job_series (contact_client_id) where contact_client_id is not null;
`;
