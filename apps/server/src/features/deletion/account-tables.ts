export const TABLE_BY_ACCOUNT_KIND = {
  user: "users",
  client: "clients",
} as const;
