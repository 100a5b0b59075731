import type { Page, PageQuery } from "@doorstep/contract/pagination";
import type {
  SavedTimeOff,
  TimeOff,
  TimeOffInput,
} from "@doorstep/contract/schedule";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import { createInterval, hasOverlap } from "@doorstep/domain/time";
import type { Context } from "../../platform/context";
import type { Database } from "../../platform/database/connection";
import {
  fetchPage,
  timeAndIdKeySchema,
} from "../../platform/database/pagination";
import { createNotFoundError } from "../../platform/database/rows";
import { listUpcomingBookings } from "./bookings";
import { assertCanManageCalendar, editCalendar } from "./calendar-access";

const TIME_OFF_COLUMNS = [
  "id",
  "userId",
  "startAt as start",
  "endAt as end",
  "note",
] as const;

export function selectTimeOff(db: Database) {
  return db.selectFrom("timeOff").select(TIME_OFF_COLUMNS);
}

/** Lists time off that has not ended, soonest first. */
export async function listTimeOff(
  { db, ports }: Context,
  actor: ProfessionalActor,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<TimeOff>> {
  await assertCanManageCalendar(db, actor, userId);

  const query = selectTimeOff(db)
    .where("userId", "=", userId)
    .where("endAt", ">", ports.clock.getNow());

  return fetchPage(query, pageQuery, {
    columns: ["startAt", "id"],
    direction: "asc",
    keySchema: timeAndIdKeySchema,
    getSortKey: ({ start, id }) => [start, id],
  });
}

/** Repeating an `id` replaces that entry. */
export function addTimeOff(
  context: Context,
  actor: ProfessionalActor,
  userId: string,
  input: TimeOffInput,
): Promise<SavedTimeOff> {
  const values = { startAt: input.start, endAt: input.end, note: input.note };

  return editCalendar(context, actor, userId, async (tx) => {
    const timeOff = await tx.db
      .insertInto("timeOff")
      .values({ ...values, id: input.id, userId })
      .onConflict((conflict) =>
        conflict
          .column("id")
          .doUpdateSet(values)
          .where("timeOff.userId", "=", userId),
      )
      .returning(TIME_OFF_COLUMNS)
      .executeTakeFirstOrThrow(createNotFoundError);

    const interval = createInterval(input.start, input.end);
    const bookings = await listUpcomingBookings(tx, actor, userId);
    const conflicts = bookings.filter(({ start, end }) =>
      hasOverlap(createInterval(start, end), interval),
    );

    return { ...timeOff, conflicts };
  });
}

export async function deleteTimeOff(
  context: Context,
  actor: ProfessionalActor,
  timeOffId: string,
): Promise<void> {
  const { userId } = await context.db
    .selectFrom("timeOff")
    .select("userId")
    .where("id", "=", timeOffId)
    .executeTakeFirstOrThrow(createNotFoundError);

  await editCalendar(context, actor, userId, (tx) =>
    tx.db.deleteFrom("timeOff").where("id", "=", timeOffId).execute(),
  );
}
