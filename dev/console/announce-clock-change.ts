import type { Context } from "@doorstep/server/platform/context";
import { runTransaction } from "@doorstep/server/platform/database/transaction";

/** Makes every open app refetch, because an app learns the server's time only from a response. */
export function announceClockChange(context: Context): Promise<void> {
  return runTransaction(context, async (tx) => {
    const businesses = await tx.db
      .selectFrom("businesses")
      .select("id")
      .execute();

    for (const { id } of businesses)
      tx.announceChange({ topic: "business", id });
  });
}
