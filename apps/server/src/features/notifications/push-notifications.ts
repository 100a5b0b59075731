import type { Context } from "../../platform/context";
import { matchAny } from "../../platform/database/expressions";
import { applyPortTimeout } from "../../platform/port-timeout";
import type { PushMessage, PushOutcome } from "../../ports/push-sender";
import { IS_ACCESSIBLE_TO_RECIPIENT } from "./notification-access";

/** Marks the notifications as pushed before anything is sent, so that a retried task sends nothing again. */
async function claimPushMessages(
  { db, ports }: Context,
  notificationIds: readonly string[],
): Promise<PushMessage[]> {
  // Every update of notifications locks them in id order, so that none deadlock.
  const unpushedIds = db
    .selectFrom("notifications")
    .select("id")
    .where("id", "=", matchAny(notificationIds))
    .where("pushedAt", "is", null)
    .where(IS_ACCESSIBLE_TO_RECIPIENT)
    .orderBy("id")
    .forNoKeyUpdate();

  const rows = await db
    .with("claimed", (query) =>
      query
        .updateTable("notifications")
        .set({ pushedAt: ports.clock.getNow() })
        .where("id", "in", unpushedIds)
        .returningAll(),
    )
    .selectFrom("claimed")
    .innerJoin("devices", "devices.accountId", "claimed.accountId")
    .leftJoin("clients", "clients.id", "claimed.accountId")
    .leftJoin("mutedNotificationKinds as muted", (join) =>
      join
        .onRef("muted.accountId", "=", "claimed.accountId")
        .onRef("muted.kind", "=", "claimed.kind"),
    )
    .select([
      "claimed.id",
      "clients.id as clientId",
      "claimed.kind",
      "path",
      "title",
      "body",
      "platform",
      "token as deviceToken",
    ])
    .where("muted.kind", "is", null)
    .orderBy("position")
    .execute();

  return rows.map(({ id, clientId, kind, path, ...message }) => ({
    ...message,
    accountKind: clientId ? "client" : "user",
    data: { notificationId: id, kind, path },
  }));
}

async function sendPush(
  context: Context,
  message: PushMessage,
): Promise<PushOutcome | "failed"> {
  try {
    return await applyPortTimeout(
      context,
      context.ports.pushSender.sendPush(message),
    );
  } catch (error) {
    const { platform, data } = message;
    context.logger.warn(
      { err: error, platform, notificationId: data.notificationId },
      "Push failed",
    );

    return "failed";
  }
}

/** Pushes to each device of the recipients. A failure is logged and not retried, and an unregistered token is deleted. */
export async function pushNotifications(
  context: Context,
  notificationIds: readonly string[],
): Promise<void> {
  const messages = await claimPushMessages(context, notificationIds);
  const outcomes = await Promise.all(
    messages.map((message) => sendPush(context, message)),
  );

  const unregisteredTokens = messages
    .filter((_message, index) => outcomes[index] === "unregistered")
    .map((message) => message.deviceToken);
  if (unregisteredTokens.length === 0) return;

  await context.db
    .deleteFrom("devices")
    .where("token", "=", matchAny(unregisteredTokens))
    .execute();
}
