export default /* sql */ `
  -- A business's client list. client_id is set for a client who came through the marketplace.
  create table contacts (
    id uuid primary key default gen_random_uuid(),
    business_id uuid not null references businesses,
    client_id uuid references clients,
    name text not null,
    email text,
    phone text,
    address_text text not null default '',
    postcode text,
    notes text not null default '',
    created_at timestamptz not null,
    -- Truncated so that it fits in a page cursor.
    sort_name text not null generated always as (left(fold_text(name), 100)) stored,
    search_text text not null generated always as (fold_text(
      name || ' ' || address_text || ' ' || coalesce(postcode, '') || ' ' || coalesce(email, '') || ' ' ||
      coalesce(phone || ' ' || regexp_replace(phone, '[^0-9]', '', 'g'), '')
    )) stored,
    unique (client_id, business_id)
  );
  create index on contacts (business_id, sort_name, id);
  create index on contacts using gin (business_id, search_text gin_trgm_ops);
`;
