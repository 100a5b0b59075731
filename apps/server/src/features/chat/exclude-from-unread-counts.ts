import { sql } from "kysely";
import type { Transaction } from "../../platform/database/transaction";

/** Takes the messages of `senderId` out of other people's unread counts. */
export async function excludeFromUnreadCounts(
  tx: Transaction,
  senderId: string,
): Promise<void> {
  await sql`
    update chat_read_states
    set unread_count = (
      select count(*) from messages
      where messages.thread_id = chat_read_states.thread_id
        and sequence > last_read_sequence
        and sender_id not in (account_id, ${senderId})
    )
    where unread_count > 0
      and thread_id in (select thread_id from messages where sender_id = ${senderId})
  `.execute(tx.db);
}
