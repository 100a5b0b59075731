import type { Transaction } from "../../platform/database/transaction";

/** Deletes a person's weekly hours, buffer and time off. */
export async function deleteAvailability(
  tx: Transaction,
  userId: string,
): Promise<void> {
  await tx.db.deleteFrom("weeklyHours").where("userId", "=", userId).execute();
  await tx.db.deleteFrom("timeOff").where("userId", "=", userId).execute();
}
