export default /* sql */ `
  create type support_flag_reason as enum ('payment_failed', 'no_show_disputed', 'refund_unconfirmed');

  create table support_flags (
    id uuid primary key default gen_random_uuid(),
    job_id uuid not null references jobs,
    reason support_flag_reason not null,
    created_at timestamptz not null,
    emailed_at timestamptz,
    closed_at timestamptz,
    unique (job_id, reason)
  );
`;
