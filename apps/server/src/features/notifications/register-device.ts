import { ApiError } from "@doorstep/contract/api-error";
import type { Device } from "@doorstep/contract/notifications";
import type { Actor } from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import { runTransaction } from "../../platform/database/transaction";

/** Makes `device` the session's only device, taking the token from any account that used the phone before. */
export function registerDevice(
  context: Context,
  { id: accountId, sessionId }: Actor,
  device: Device,
): Promise<void> {
  return runTransaction(context, async ({ db }) => {
    // The lock serializes this with sign-out and with other registrations of the session.
    await db
      .selectFrom("sessions")
      .select("id")
      .where("id", "=", sessionId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new ApiError("unauthenticated"));

    const row = { ...device, accountId, sessionId };
    await db.deleteFrom("devices").where("sessionId", "=", sessionId).execute();
    await db
      .insertInto("devices")
      .values(row)
      .onConflict((conflict) => conflict.column("token").doUpdateSet(row))
      .execute();
  });
}
