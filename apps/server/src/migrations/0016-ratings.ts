export default /* sql */ `
  create table ratings (
    id uuid primary key default gen_random_uuid(),
    job_id uuid not null references jobs,
    from_role job_side not null,
    -- The business or client that is rated.
    subject_id uuid not null,
    stars integer not null check (stars between 1 and 5),
    comment text,
    created_at timestamptz not null,
    window_closes_at timestamptz not null,
    revealed_at timestamptz,
    unique (job_id, from_role)
  );
  create index on ratings (subject_id, created_at, id) where revealed_at is not null;
  create index on ratings (window_closes_at) where revealed_at is null;

  -- Sums of revealed ratings only.
  create table rating_totals (
    subject_id uuid primary key,
    star_sum integer not null default 0,
    rating_count integer not null default 0,
    -- Element N is the number of ratings with N stars.
    star_counts integer[] not null default '{0,0,0,0,0}',
    rating_avg double precision generated always as (star_sum::float8 / nullif(rating_count, 0)) stored
  );
`;
