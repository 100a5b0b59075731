import { UNPREPARED } from "@doorstep/server/platform/database/preparing-pool";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

function runOnOneConnection(work) {
  return system.server.context.db.connection().execute(work);
}

test("a repeated query is prepared once", () =>
  runOnOneConnection(async (db) => {
    for (const value of [1, 2])
      await sql`select ${value}::int as repeated`.execute(db);

    const { rows } =
      await sql`select name from pg_prepared_statements where statement like '%as repeated'`.execute(
        db,
      );
    expect(rows).toHaveLength(1);
  }));

test("a query that ends with UNPREPARED is not prepared", () =>
  runOnOneConnection(async (db) => {
    await db
      .selectNoFrom(sql`${1}::int`.as("planned"))
      .modifyEnd(UNPREPARED)
      .execute();

    const { rows } =
      await sql`select name from pg_prepared_statements where statement like '%"planned"%'`.execute(
        db,
      );
    expect(rows).toEqual([]);
  }));

test("a prepared query works again after a migration adds a column", () =>
  runOnOneConnection(async (db) => {
    const selectRow = () =>
      sql`select * from migrated where id = ${1}`.execute(db);
    await sql`create table migrated as select 1 as id`.execute(db);
    await selectRow();

    await sql`alter table migrated add column added_count int`.execute(db);

    await expect(selectRow()).rejects.toMatchObject({ code: "0A000" });
    expect((await selectRow()).rows).toEqual([{ id: 1, addedCount: null }]);
  }));
