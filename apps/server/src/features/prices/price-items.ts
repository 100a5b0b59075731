import type {
  NewPriceItem,
  PriceItem,
  PriceItemInput,
} from "@doorstep/contract/prices";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import type { Database } from "../../platform/database/connection";
import { createNotFoundError } from "../../platform/database/rows";
import { runTransaction } from "../../platform/database/transaction";

/** Runs `edit`, and has the business's other devices refetch. */
function editPriceList<Result>(
  context: Context,
  actor: ProfessionalActor,
  edit: (db: Database) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, (tx) => {
    tx.announceChange({ topic: "business", id: actor.businessId });

    return edit(tx.db);
  });
}

/** Repeating an `id` replaces that item. */
export function createPriceItem(
  context: Context,
  actor: ProfessionalActor,
  input: NewPriceItem,
): Promise<PriceItem> {
  return editPriceList(context, actor, (db) =>
    db
      .insertInto("priceItems")
      .values({ ...input, businessId: actor.businessId })
      .onConflict((conflict) =>
        conflict
          .column("id")
          .doUpdateSet(input)
          .where("priceItems.businessId", "=", actor.businessId),
      )
      .returningAll()
      .executeTakeFirstOrThrow(createNotFoundError),
  );
}

export function updatePriceItem(
  context: Context,
  actor: ProfessionalActor,
  itemId: string,
  input: PriceItemInput,
): Promise<PriceItem> {
  return editPriceList(context, actor, (db) =>
    db
      .updateTable("priceItems")
      .set(input)
      .where("id", "=", itemId)
      .where("businessId", "=", actor.businessId)
      .returningAll()
      .executeTakeFirstOrThrow(createNotFoundError),
  );
}

export async function deletePriceItem(
  context: Context,
  actor: ProfessionalActor,
  itemId: string,
): Promise<void> {
  await editPriceList(context, actor, (db) =>
    db
      .deleteFrom("priceItems")
      .where("id", "=", itemId)
      .where("businessId", "=", actor.businessId)
      .returning("id")
      .executeTakeFirstOrThrow(createNotFoundError),
  );
}
