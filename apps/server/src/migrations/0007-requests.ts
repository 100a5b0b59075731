export default /* sql */ `
  -- Keeps the interpreter's answer between the instant quote and posting.
  create table interpretations (
    client_id uuid not null references clients,
    input_hash text not null,
    trade trade not null,
    issue text not null,
    confidence double precision not null,
    est_hours double precision not null,
    job_types job_type_list not null,
    expires_at timestamptz not null,
    primary key (client_id, input_hash)
  );
  create index on interpretations (expires_at);

  create type request_status as enum ('open', 'booked', 'withdrawn', 'expired');

  create table job_requests (
    id uuid primary key default gen_random_uuid(),
    client_id uuid not null references clients,
    status request_status not null default 'open',
    description text not null,
    photo_ids uuid[] not null,
    selected_trade trade not null,
    ai_trade trade not null,
    ai_issue text not null,
    ai_confidence double precision not null,
    est_hours double precision not null,
    job_types job_type_list not null,
    area_sqm double precision,
    address_text text not null,
    address_lat double precision not null,
    address_lng double precision not null,
    -- False when the coordinates are the center of a postcode.
    has_exact_location boolean not null,
    window_start timestamptz not null,
    window_end timestamptz not null check (window_end > window_start),
    target_business_id uuid references businesses,
    card_token text,
    posted_at timestamptz not null
  );
  create index on job_requests (client_id, posted_at, id);
  create index on job_requests using gin (photo_ids);
  create index on job_requests using gist (point(address_lng, address_lat)) where status = 'open';
  create index on job_requests (window_end) where status = 'open';
  create index on job_requests (id) where card_token is not null;

  -- Requests by one-degree tile and time. It covers the market queries, so they skip the table's wide rows.
  create index job_requests_by_tile on job_requests (floor(address_lat), floor(address_lng), posted_at)
    include (id, target_business_id, address_lat, address_lng, ai_trade, selected_trade, ai_confidence,
      job_types, est_hours, window_start, window_end);
`;
