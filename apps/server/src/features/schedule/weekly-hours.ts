import type {
  SavedWeeklyHours,
  WeeklyHours,
  WeeklyHoursInput,
} from "@doorstep/contract/schedule";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import { isWithinWorkingHours } from "@doorstep/domain/slots";
import { createInterval } from "@doorstep/domain/time";
import {
  DEFAULT_WORKING_RANGES,
  mergeWorkingRanges,
} from "@doorstep/domain/working-hours";
import type { Context } from "../../platform/context";
import type { Database } from "../../platform/database/connection";
import { getBusinessRow } from "../businesses/businesses";
import { listUpcomingBookings } from "./bookings";
import { assertCanManageCalendar, editCalendar } from "./calendar-access";

export async function getWeeklyHours(
  db: Database,
  actor: ProfessionalActor,
  userId: string,
): Promise<WeeklyHours> {
  await assertCanManageCalendar(db, actor, userId);

  const stored = await db
    .selectFrom("weeklyHours")
    .selectAll()
    .where("userId", "=", userId)
    .executeTakeFirst();
  const { workingRanges = DEFAULT_WORKING_RANGES, bufferMinutes = 0 } =
    stored ?? {};

  return {
    bufferMinutes,
    availability: workingRanges.map((range) => ({
      ...range,
      id: [userId, range.weekday, range.startMinute].join(":"),
      userId,
      bufferMinutes,
    })),
  };
}

export function setWeeklyHours(
  context: Context,
  actor: ProfessionalActor,
  userId: string,
  input: WeeklyHoursInput,
): Promise<SavedWeeklyHours> {
  const workingRanges = mergeWorkingRanges(input.availability);
  const values = {
    bufferMinutes: input.bufferMinutes,
    workingRanges: JSON.stringify(workingRanges),
  };

  return editCalendar(context, actor, userId, async (tx) => {
    await tx.db
      .insertInto("weeklyHours")
      .values({ ...values, userId })
      .onConflict((conflict) => conflict.column("userId").doUpdateSet(values))
      .execute();

    const { timeZone } = await getBusinessRow(tx.db, actor.businessId);
    const bookings = await listUpcomingBookings(tx, actor, userId);
    const conflicts = bookings.filter(
      ({ start, end }) =>
        !isWithinWorkingHours(
          { timeZone, workingRanges },
          createInterval(start, end),
        ),
    );

    return { ...(await getWeeklyHours(tx.db, actor, userId)), conflicts };
  });
}
