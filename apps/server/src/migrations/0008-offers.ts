export default /* sql */ `
  create type offer_status as enum ('pending', 'accepted', 'declined', 'expired', 'taken');
  create type offer_expiry_cause as enum ('timeout', 'window_passed', 'request_withdrawn', 'business_closed');

  create table offers (
    id uuid primary key default gen_random_uuid(),
    job_request_id uuid not null references job_requests,
    business_id uuid not null references businesses,
    status offer_status not null default 'pending',
    trade trade not null,
    job_type job_type not null,
    distance_km integer not null,
    quote_min_cents bigint,
    quote_max_cents bigint,
    sqm_rate_min_cents bigint,
    sqm_rate_max_cents bigint,
    tax_rate_ppm integer not null,
    decline_reason text,
    created_at timestamptz not null,
    expires_at timestamptz not null,
    -- While the offer is pending, the cause that applies at expires_at.
    expiry_cause offer_expiry_cause not null,
    -- False while a pending offer lies outside its business's area or trades. An ended offer keeps its last value.
    is_covered boolean not null default true,
    unique (job_request_id, business_id)
  );
  create unique index on offers (job_request_id) where status = 'accepted';
  create index on offers (business_id, created_at, id) where status = 'pending';
  create index on offers (expires_at) where status = 'pending';
  create index on offers (business_id, created_at);
`;
