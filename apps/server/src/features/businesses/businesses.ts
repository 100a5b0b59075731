import { ApiError } from "@doorstep/contract/api-error";
import type { Database } from "../../platform/database/connection";
import type { Row, RowUpdate } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";
import { indexServiceArea } from "./service-area";

const SERVICE_AREA_COLUMNS = [
  "trades",
  "centerLat",
  "radiusKm",
  "closedAt",
] as const;
const MATCHING_COLUMNS = [
  ...SERVICE_AREA_COLUMNS,
  "timeZone",
  "payoutsEnabled",
  "offersPaused",
] as const;

export function getBusinessRow(
  db: Database,
  businessId: string,
): Promise<Row<"businesses">> {
  return db
    .selectFrom("businesses")
    .selectAll()
    .where("id", "=", businessId)
    .executeTakeFirstOrThrow();
}

/** Keeps the business from changing or closing until `tx` ends. */
export function lockBusinessForShare(
  tx: Transaction,
  businessId: string,
): Promise<Row<"businesses">> {
  return tx.db
    .selectFrom("businesses")
    .selectAll()
    .where("id", "=", businessId)
    .where("closedAt", "is", null)
    .forShare()
    .executeTakeFirstOrThrow(() => new ApiError("access_denied"));
}

/** The only writer of an existing business. It keeps the search index and open offers up to date. */
export async function saveBusiness(
  tx: Transaction,
  businessId: string,
  changes: RowUpdate<"businesses">,
): Promise<void> {
  const business = await tx.db
    .updateTable("businesses")
    // Setting id keeps the statement valid when `changes` is empty.
    .set({ ...changes, id: businessId })
    .where("id", "=", businessId)
    .returningAll()
    .executeTakeFirstOrThrow();

  if (SERVICE_AREA_COLUMNS.some((column) => column in changes))
    await indexServiceArea(tx, business);
  if (MATCHING_COLUMNS.some((column) => column in changes))
    tx.publishEvent("business.matching_changed", { businessId });
  tx.announceChange({ topic: "business", id: businessId });
}
