import { addWeeks, advanceSeries } from "@doorstep/domain/series";
import {
  addMilliseconds,
  createInterval,
  MINUTE_MS,
} from "@doorstep/domain/time";
import { listConflictingVisits } from "@doorstep/domain/visit-conflicts";
import {
  convertToInstant,
  convertToWallTime,
} from "@doorstep/domain/wall-clock";
import type { ExpressionOrFactory, SqlBool } from "kysely";
import type { Row, RowUpdate } from "../../platform/database/rows";
import type { DB } from "../../platform/database/tables.generated";
import type { Transaction } from "../../platform/database/transaction";
import type { ClaimedSlot } from "../schedule/claim-slot";
import { loadPeople } from "../schedule/load-people";
import { bookOwnJob, buildOwnJobDetails, type OwnWork } from "./book-own-job";

/** Inserts a series that continues after `firstSlot`, with that slot's person and length. */
export function insertSeries(
  tx: Transaction,
  business: Row<"businesses">,
  firstSlot: ClaimedSlot,
  template: OwnWork &
    Pick<Row<"jobSeries">, "contactId" | "contactClientId" | "intervalWeeks">,
): Promise<Row<"jobSeries">> {
  const startMs = firstSlot.slotStart.getTime();
  const wallTimeMs = convertToWallTime(startMs, business.timeZone);

  return tx.db
    .insertInto("jobSeries")
    .values({
      ...template,
      businessId: business.id,
      assigneeId: firstSlot.assigneeId,
      durationMinutes: (firstSlot.slotEnd.getTime() - startMs) / MINUTE_MS,
      nextWallTimeMs: addWeeks(wallTimeMs, template.intervalWeeks),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function lockSeries(
  tx: Transaction,
  seriesId: string,
): Promise<Row<"jobSeries">> {
  return tx.db
    .selectFrom("jobSeries")
    .selectAll()
    .where("id", "=", seriesId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export async function updateSeries(
  tx: Transaction,
  seriesId: string,
  changes: RowUpdate<"jobSeries">,
): Promise<void> {
  await tx.db
    .updateTable("jobSeries")
    .set(changes)
    .where("id", "=", seriesId)
    .execute();
}

/**
 * Ends the series that still repeat or still have a booked job.
 * `endedAt` makes the jobs of a series that `tx` cancels give one e-mail, and one notification per person.
 */
export async function endRunningSeries(
  tx: Transaction,
  filter: ExpressionOrFactory<DB, "jobSeries", SqlBool>,
): Promise<void> {
  await tx.db
    .updateTable("jobSeries")
    .set({ endedAt: tx.now })
    .where(filter)
    .where((eb) =>
      eb.or([
        eb("endedAt", "is", null),
        eb.exists(
          eb
            .selectFrom("jobs")
            .select("jobs.id")
            .whereRef("jobs.seriesId", "=", "jobSeries.id")
            .where("jobs.status", "=", "booked"),
        ),
      ]),
    )
    .execute();
}

/** False when the time has passed or conflicts with a booking, time off or the working hours. The assignee must be locked. */
async function isOccurrenceFree(
  tx: Transaction,
  series: Row<"jobSeries">,
  startAt: Date,
  endAt: Date,
): Promise<boolean> {
  const people = await loadPeople(tx.db, {
    businessIds: [series.businessId],
    window: createInterval(startAt, endAt),
  });
  const assignee = people.find((person) => person.id === series.assigneeId);
  if (!assignee || startAt < tx.now) return false;

  return (
    listConflictingVisits(assignee.calendar, [{ startAt, endAt }]).length === 0
  );
}

/** Books a job for each occurrence within the horizon. One that conflicts is kept, with `needsRescheduling`. */
export async function bookDueOccurrences(
  tx: Transaction,
  business: Row<"businesses">,
  contact: Row<"contacts">,
  series: Row<"jobSeries">,
): Promise<void> {
  const { id: seriesId, assigneeId, durationMinutes } = series;
  const details = buildOwnJobDetails(business, contact, series);
  const { dueWallTimesMs, nextWallTimeMs } = advanceSeries(series, tx.now);

  for (const wallTimeMs of dueWallTimesMs) {
    const slotStart = new Date(convertToInstant(wallTimeMs, business.timeZone));
    const slotEnd = addMilliseconds(slotStart, durationMinutes * MINUTE_MS);
    const isFree = await isOccurrenceFree(tx, series, slotStart, slotEnd);

    await bookOwnJob(
      tx,
      { ...details, seriesId, needsRescheduling: !isFree },
      { assigneeId, slotStart, slotEnd },
      null,
    );
  }

  await updateSeries(tx, seriesId, { assigneeId, nextWallTimeMs });
}
