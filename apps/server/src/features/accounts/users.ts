import type { Context } from "../../platform/context";
import type { Database } from "../../platform/database/connection";
import { matchAny } from "../../platform/database/expressions";
import {
  createNotFoundError,
  type Row,
  type RowUpdate,
} from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";

/** Derives an initial, editable name: "pat.lee+work@example.com" gives "Pat Lee". */
function deriveDisplayName(email: string): string {
  return email
    .replace(/(?<=.)[+@].*/, "")
    .replace(/[._-]+/g, " ")
    .replace(/\b\w/g, (letter) => letter.toUpperCase());
}

/** The no-op update makes the statement return an existing row. */
export function upsertUser(
  { db, ports }: Context,
  email: string,
): Promise<Row<"users">> {
  return db
    .insertInto("users")
    .values({
      email,
      displayName: deriveDisplayName(email),
      createdAt: ports.clock.getNow(),
    })
    .onConflict((conflict) => conflict.column("email").doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function getUser(db: Database, userId: string): Promise<Row<"users">> {
  return db
    .selectFrom("users")
    .selectAll()
    .where("id", "=", userId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function getOwnerId(
  db: Database,
  businessId: string,
): Promise<string> {
  const owner = await db
    .selectFrom("users")
    .select("id")
    .where("businessId", "=", businessId)
    .where("role", "=", "owner")
    .executeTakeFirstOrThrow();

  return owner.id;
}

/** Locks the users in id order. The lock guards a person's membership and calendar. */
export function lockUsers(
  tx: Transaction,
  userIds: readonly string[],
): Promise<Row<"users">[]> {
  return tx.db
    .selectFrom("users")
    .selectAll()
    .where("id", "=", matchAny(userIds))
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
}

export function updateUser(
  tx: Transaction,
  userId: string,
  changes: RowUpdate<"users">,
): Promise<Row<"users">> {
  tx.announceChange({ topic: "account", id: userId });

  return tx.db
    .updateTable("users")
    .set(changes)
    .where("id", "=", userId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
