export default /* sql */ `
  create type account_kind as enum ('user', 'client');
  create type user_role as enum ('owner', 'member');

  create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    display_name text not null,
    role user_role not null default 'owner',
    business_id uuid references businesses,
    trades trade_list not null default '{}',
    created_at timestamptz not null,
    disabled_at timestamptz
  );
  create index on users (business_id);
  create unique index on users (business_id) where role = 'owner';

  create table clients (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    first_name text not null,
    created_at timestamptz not null,
    disabled_at timestamptz
  );

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    account_id uuid not null,
    expires_at timestamptz not null
  );
  create index on sessions (account_id);
  create index on sessions (expires_at);

  create table sign_in_codes (
    account_kind account_kind not null,
    email text not null,
    code_hash text not null,
    expires_at timestamptz not null
  );
  create index on sign_in_codes (email);

  -- The layout that rate-limiter-flexible requires. Keys are hashes.
  create table rate_limits (
    key varchar(255) primary key,
    points integer not null default 0,
    expire bigint
  );
`;
