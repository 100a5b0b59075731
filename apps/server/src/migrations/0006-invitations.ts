export default /* sql */ `
  create table invitations (
    id uuid primary key default gen_random_uuid(),
    business_id uuid not null references businesses,
    email text not null,
    trades trade_list not null,
    sent_at timestamptz not null,
    -- Null while the e-mail for the latest send is still queued.
    emailed_at timestamptz,
    unique (business_id, email)
  );
  create index on invitations (email);
`;
