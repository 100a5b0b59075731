export default /* sql */ `
  create table businesses (
    id uuid primary key default gen_random_uuid(),
    name text not null,
    slug text not null unique,
    bio text not null default '',
    logo_photo_id uuid references photos on delete set null,
    cover_photo_id uuid references photos on delete set null,
    brand_color text not null default '#0B45A8',
    trades trade_list not null default '{}',
    center_lat double precision,
    center_lng double precision,
    radius_km integer not null default 25 check (radius_km between 5 and 100),
    place_name text,
    time_zone text not null default 'UTC',
    currency text not null,
    tax_rate_ppm integer not null default 0,
    payout_account_id text unique,
    payouts_enabled boolean not null default false,
    -- The provider's time of the payout state, so that a late event cannot overwrite a newer one.
    payouts_changed_at timestamptz,
    offers_paused boolean not null default false,
    created_at timestamptz not null,
    onboarded_at timestamptz,
    closed_at timestamptz
  );
  create index on businesses (logo_photo_id) where logo_photo_id is not null;
  create index on businesses (cover_photo_id) where cover_photo_id is not null;

  -- The search index of matching: one row per trade and bounding box, with x as longitude.
  create table service_areas (
    business_id uuid not null references businesses,
    trade trade not null,
    bounds box not null
  );
  create index on service_areas using gist (trade, bounds);
  create index on service_areas (business_id);
`;
