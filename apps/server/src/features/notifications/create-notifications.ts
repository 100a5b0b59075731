import {
  truncateNotificationText,
  type NotificationText,
} from "@doorstep/domain/notification-text";
import type { NotificationKind } from "@doorstep/domain/notifications";
import { chunk } from "es-toolkit";
import { sql } from "kysely";
import type { Transaction } from "../../platform/database/transaction";

interface NotificationDraft extends NotificationText {
  accountId: string;
  /** An account gets one notification per `sourceId`. */
  sourceId: string;
  kind: NotificationKind;
  path: string;
  jobId: string | null;
}

interface CreatedNotification {
  id: string;
  accountId: string;
}

/** The number of notifications that one task pushes concurrently. */
const PUSH_BATCH_SIZE = 100;

/** Stores `drafts` in one statement and queues their pushes. Returns those that did not exist yet. */
export async function createNotifications(
  tx: Transaction,
  drafts: readonly NotificationDraft[],
): Promise<CreatedNotification[]> {
  if (drafts.length === 0) return [];

  const records = drafts.map((draft) => ({
    ...truncateNotificationText(draft),
    account_id: draft.accountId,
    source_id: draft.sourceId,
    kind: draft.kind,
    path: draft.path,
    job_id: draft.jobId,
  }));
  const { rows } = await sql<CreatedNotification>`
    insert into notifications (created_at, account_id, source_id, kind, title, body, path, job_id)
    select ${tx.now}, account_id, source_id, kind, title, body, path, job_id
    from json_populate_recordset(null::notifications, ${JSON.stringify(records)})
    on conflict (source_id, account_id) do nothing
    returning id, account_id
  `.execute(tx.db);

  for (const batch of chunk(rows, PUSH_BATCH_SIZE))
    tx.publishEvent("notifications.created", {
      notificationIds: batch.map((notification) => notification.id),
    });
  for (const { accountId } of rows)
    tx.announceChange({ topic: "account", id: accountId });

  return rows;
}
