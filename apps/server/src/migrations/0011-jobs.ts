export default /* sql */ `
  create type job_status as enum ('booked', 'en_route', 'in_progress', 'completed', 'paid', 'cancelled', 'no_show');
  create type job_side as enum ('pro', 'client');
  create type no_show_mark as enum ('counted', 'waived', 'disputed');
  create type confirmation_state as enum ('not_required', 'pending', 'assumed', 'confirmed', 'missed');

  create table jobs (
    id uuid primary key default gen_random_uuid(),
    offer_id uuid unique references offers,
    business_id uuid not null references businesses,
    assignee_id uuid not null references users,
    client_id uuid references clients,
    contact_id uuid references contacts on delete set null,
    -- On an own-client job, the contact's client_id. It outlives the contact for erasure, and grants no access.
    contact_client_id uuid references clients,
    series_id uuid references job_series on delete set null,
    status job_status not null default 'booked',
    slot_start timestamptz not null,
    slot_end timestamptz not null check (slot_end > slot_start),
    -- True while the job has a row in unreserved_visits.
    needs_rescheduling boolean not null default false,
    reminder_sent boolean not null default false,
    confirmation confirmation_state not null default 'not_required',
    cancelled_by job_side,
    no_show_at timestamptz,
    no_show_mark no_show_mark,
    trade trade not null,
    job_type job_type not null,
    title text not null,
    description text not null default '',
    photo_ids uuid[] not null default '{}',
    client_name text not null,
    distance_km integer,
    address_text text not null,
    address_lat double precision,
    address_lng double precision,
    window_start timestamptz,
    window_end timestamptz,
    quote_min_cents bigint not null,
    quote_max_cents bigint not null,
    -- False when the professional entered the range, so the client booked without it.
    is_quote_from_offer boolean not null default false,
    tax_rate_ppm integer not null,
    created_at timestamptz not null
  );
  -- Without status here, a query for it would prefer an index-only scan of all of the business's jobs.
  create index jobs_open_by_business on jobs (business_id, slot_start, id) include (status)
    where status in ('booked', 'en_route', 'in_progress');
  create index jobs_done_by_business on jobs (business_id, (status = 'completed'), slot_start, id)
    where status in ('completed', 'paid', 'cancelled', 'no_show');
  create index jobs_by_business_and_status on jobs (business_id, status, slot_start);
  create index jobs_paid_with_quote on jobs (business_id, slot_start)
    where status = 'paid' and is_quote_from_offer;
  create index jobs_open_by_assignee on jobs (assignee_id, business_id, slot_start, id)
    where status in ('booked', 'en_route', 'in_progress');
  create index jobs_by_assignee on jobs (assignee_id, business_id, (status = 'completed'), slot_start, id);
  create index jobs_by_no_show_deadline on jobs (slot_start)
    where status = 'booked' and offer_id is not null;
  create index jobs_by_confirmation_deadline on jobs (slot_start)
    where status = 'booked' and confirmation = 'pending';
  create index jobs_open_by_client on jobs (client_id, slot_start, id)
    where client_id is not null and status in ('booked', 'en_route', 'in_progress');
  create index jobs_by_client on jobs (client_id, (status = 'completed'), slot_start, id) where client_id is not null;
  create index on jobs (contact_id, slot_start, id) where contact_id is not null;
  create index on jobs (contact_client_id) where contact_client_id is not null;
  create index on jobs (series_id, slot_start) where series_id is not null;

  create table job_events (
    id bigint primary key generated always as identity,
    job_id uuid not null references jobs on delete cascade,
    type job_event_type not null,
    -- The user or client who caused the event, or null for the system.
    actor_id uuid,
    occurred_at timestamptz not null
  );
  create index on job_events (job_id, id);
`;
