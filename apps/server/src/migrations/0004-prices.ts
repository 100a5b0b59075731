export default /* sql */ `
  create type price_unit as enum ('job', 'hour', 'sqm');

  create table price_items (
    id uuid primary key default gen_random_uuid(),
    position bigint not null generated always as identity,
    business_id uuid not null references businesses,
    trade trade not null,
    job_type job_type not null,
    name text,
    unit price_unit not null,
    min_cents integer not null check (min_cents >= 0),
    max_cents integer not null check (max_cents >= min_cents),
    callout_fee_cents integer not null check (callout_fee_cents >= 0),
    active boolean not null
  );
  create index on price_items (business_id, position);
  -- Covers the price query of matching.
  create index on price_items (business_id, job_type) include (trade, unit, min_cents, max_cents, callout_fee_cents, active);
  create index price_items_in_list_order on price_items (business_id, (job_type = 'other'), trade, job_type, position);
`;
