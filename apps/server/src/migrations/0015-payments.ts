export default /* sql */ `
  create table line_items (
    job_id uuid not null references jobs on delete cascade,
    id uuid not null,
    position bigint not null generated always as identity,
    label text not null,
    qty numeric(8, 2) not null check (qty > 0),
    unit_cents integer not null,
    primary key (job_id, id)
  );

  create type approval_status as enum ('pending', 'approved', 'declined', 'superseded');
  create type approval_reason as enum ('above_quote', 'below_quote', 'quote_not_seen');

  create table approvals (
    id uuid primary key default gen_random_uuid(),
    job_id uuid not null references jobs on delete cascade,
    job_event_id bigint not null unique references job_events on delete cascade,
    status approval_status not null default 'pending',
    reason approval_reason not null,
    -- Includes tax_cents. It is compared with draft totals, which can exceed an integer.
    total_cents bigint not null check (total_cents > 0),
    tax_cents integer not null,
    auto_approves_at timestamptz,
    answered_at timestamptz
  );
  create index on approvals (job_id, job_event_id);
  create unique index on approvals (job_id) where status = 'pending';
  create index on approvals (auto_approves_at) where status = 'pending';

  -- A card that the client gave after posting. It replaces the request's card.
  create table job_cards (
    job_id uuid primary key references jobs on delete cascade,
    card_token text not null
  );

  -- A row and not a sequence, so that a rollback leaves no gap.
  create table invoice_counters (
    business_id uuid primary key references businesses,
    last_number integer not null
  );

  create type payment_status as enum ('requested', 'pending', 'succeeded', 'failed', 'refunded');
  create type payment_method as enum ('card', 'cash', 'check', 'bank_transfer');

  create table payments (
    id uuid primary key default gen_random_uuid(),
    job_id uuid not null references jobs,
    business_id uuid not null references businesses,
    status payment_status not null default 'requested',
    method payment_method not null default 'card',
    -- Includes tax_cents.
    amount_cents integer not null check (amount_cents > 0),
    tax_cents integer not null default 0,
    currency text not null,
    invoice_number integer,
    -- The card of the latest attempt, until the payment succeeds.
    card_token text,
    provider_payment_id text,
    client_action_url text,
    failure_count integer not null default 0,
    failure_reason text,
    requested_at timestamptz not null,
    paid_at timestamptz,
    refund_requested_at timestamptz,
    refunded_at timestamptz,
    withdrawn_at timestamptz
  );
  create index on payments (job_id);
  create unique index on payments (job_id) where withdrawn_at is null;
  create unique index on payments (business_id, invoice_number) where withdrawn_at is null;
  create index on payments (business_id, paid_at, job_id);

  create type attempt_status as enum ('pending', 'succeeded', 'failed');

  -- An attempt's id is the idempotency key that the provider receives.
  create table payment_attempts (
    id uuid primary key default gen_random_uuid(),
    payment_id uuid not null references payments,
    status attempt_status not null default 'pending',
    created_at timestamptz not null,
    -- Set while the outcome of the charge, or of its refund, is unknown.
    next_poll_at timestamptz
  );
  create index on payment_attempts (payment_id);
  create unique index on payment_attempts (payment_id) where status <> 'failed';
  create index on payment_attempts (next_poll_at) where next_poll_at is not null;
`;
