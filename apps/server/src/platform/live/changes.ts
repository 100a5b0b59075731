import { readReceiptSchema } from "@doorstep/contract/chat";
import { changeSchema, type Change } from "@doorstep/contract/live";
import { chunk, uniqBy } from "es-toolkit";
import { sql, type RawBuilder } from "kysely";
import { z } from "zod";
import type { Database } from "../database/connection";

/** The payload that server processes exchange through NOTIFY. It holds ids and no personal data. */
const announcementSchema = z.discriminatedUnion("topic", [
  changeSchema,
  z.object({
    topic: z.literal("message"),
    messageId: z.string(),
    memberIds: z.array(z.string()),
  }),
  z.object({
    topic: z.literal("read_receipt"),
    receipt: readReceiptSchema,
    memberIds: z.array(z.string()),
  }),
]);
export type Announcement = z.output<typeof announcementSchema>;

const payloadSchema = z.array(announcementSchema);

export const CHANGE_CHANNEL = "doorstep_changes";

/** Keeps a payload below the 8,000-byte limit of NOTIFY. */
const MAX_CHANGES_PER_NOTIFICATION = 100;

export function parseAnnouncements(payload: string): Announcement[] {
  return payloadSchema.parse(JSON.parse(payload));
}

export function serializeAnnouncements(
  announcements: readonly Announcement[],
): string {
  return JSON.stringify(announcements);
}

/** Returns an SQL expression that sends the serialized announcements when its transaction commits. */
export function buildNotifyExpression(
  payload: string | RawBuilder<string>,
): RawBuilder<unknown> {
  return sql`pg_notify(${CHANGE_CHANNEL}, ${payload})`;
}

export async function sendAnnouncements(
  db: Database,
  announcements: readonly Announcement[],
): Promise<void> {
  const payload = serializeAnnouncements(announcements);

  await sql`select ${buildNotifyExpression(payload)}`.execute(db);
}

export async function notifyChanges(
  db: Database,
  changes: readonly Change[],
): Promise<void> {
  const uniqueChanges = uniqBy(changes, (change) => change.topic + change.id);

  for (const batch of chunk(uniqueChanges, MAX_CHANGES_PER_NOTIFICATION))
    await sendAnnouncements(db, batch);
}
