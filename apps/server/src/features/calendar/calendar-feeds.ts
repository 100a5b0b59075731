import type { CalendarFeed } from "@doorstep/contract/calendar";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import { randomBytes } from "node:crypto";
import type { Context } from "../../platform/context";
import {
  runTransaction,
  type Transaction,
} from "../../platform/database/transaction";
import { lockCalendarFor } from "../schedule/calendar-access";

export const CALENDAR_FEED_PATH = "/v1/public/calendar-feed.ics";

const TOKEN_BYTES = 24;

export async function getCalendarFeed(
  { db, settings }: Context,
  userId: string,
): Promise<CalendarFeed> {
  const feed = await db
    .selectFrom("calendarFeeds")
    .select("token")
    .where("userId", "=", userId)
    .executeTakeFirst();

  return {
    url: feed
      ? `${settings.publicUrl}${CALENDAR_FEED_PATH}?token=${feed.token}`
      : null,
  };
}

/** A repeated call keeps the existing token, so a lost response breaks no subscription. */
export async function createCalendarFeed(
  context: Context,
  actor: ProfessionalActor,
): Promise<CalendarFeed> {
  await runTransaction(context, async (tx) => {
    await lockCalendarFor(tx, actor, actor.id);
    await tx.db
      .insertInto("calendarFeeds")
      .values({
        userId: actor.id,
        token: randomBytes(TOKEN_BYTES).toString("base64url"),
      })
      .onConflict((conflict) => conflict.column("userId").doNothing())
      .execute();
  });

  return getCalendarFeed(context, actor.id);
}

export async function deleteCalendarFeed(
  tx: Transaction,
  userId: string,
): Promise<void> {
  await tx.db
    .deleteFrom("calendarFeeds")
    .where("userId", "=", userId)
    .execute();
}
