export const NOTIFICATION_KINDS = [
  "offer",
  "message",
  "job",
  "reminder",
  "payment",
  "rating",
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** Per business, for e-mails to its own clients. It keeps the platform from being used to send spam. */
export const MAX_CLIENT_EMAILS_PER_DAY = 300;
