export default /* sql */ `
  create table calendar_feeds (
    user_id uuid primary key references users,
    token text not null unique
  );
`;
