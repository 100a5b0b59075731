import type { NotificationSettings } from "@doorstep/contract/notifications";
import type { NotificationKind } from "@doorstep/domain/notifications";
import type { Database } from "../../platform/database/connection";
import type { Transaction } from "../../platform/database/transaction";

export async function getNotificationSettings(
  db: Database,
  accountId: string,
): Promise<NotificationSettings> {
  const mutedKinds = await db
    .selectFrom("mutedNotificationKinds")
    .select("kind")
    .where("accountId", "=", accountId)
    .execute();

  const settings = {
    offer: true,
    message: true,
    job: true,
    reminder: true,
    payment: true,
    rating: true,
  };
  for (const { kind } of mutedKinds) settings[kind] = false;

  return settings;
}

export async function setPushEnabled(
  tx: Transaction,
  accountId: string,
  kind: NotificationKind,
  isEnabled: boolean,
): Promise<NotificationSettings> {
  if (isEnabled) {
    await tx.db
      .deleteFrom("mutedNotificationKinds")
      .where("accountId", "=", accountId)
      .where("kind", "=", kind)
      .execute();
  } else {
    await tx.db
      .insertInto("mutedNotificationKinds")
      .values({ accountId, kind })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  tx.announceChange({ topic: "account", id: accountId });

  return getNotificationSettings(tx.db, accountId);
}
