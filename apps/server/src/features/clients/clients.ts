import type { Context } from "../../platform/context";
import type { Database } from "../../platform/database/connection";
import type { Row, RowUpdate } from "../../platform/database/rows";

// Businesses see the first name, so it is never derived from the e-mail address.
const DEFAULT_FIRST_NAME = "Homeowner";

/** The no-op update makes the statement return an existing row. */
export function upsertClient(
  { db, ports }: Context,
  email: string,
): Promise<Row<"clients">> {
  return db
    .insertInto("clients")
    .values({
      email,
      firstName: DEFAULT_FIRST_NAME,
      createdAt: ports.clock.getNow(),
    })
    .onConflict((conflict) => conflict.column("email").doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function getClient(
  db: Database,
  clientId: string,
): Promise<Row<"clients">> {
  return db
    .selectFrom("clients")
    .selectAll()
    .where("id", "=", clientId)
    .executeTakeFirstOrThrow();
}

export function updateClient(
  db: Database,
  clientId: string,
  changes: RowUpdate<"clients">,
): Promise<Row<"clients">> {
  return db
    .updateTable("clients")
    .set(changes)
    .where("id", "=", clientId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
