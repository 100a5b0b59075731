import { addMilliseconds, DAY_MS } from "@doorstep/domain/time";
import { difference } from "es-toolkit";
import { sql } from "kysely";
import type { Context } from "../../platform/context";
import { BATCH_SIZE, processInBatches } from "../../platform/database/batches";
import { matchAny } from "../../platform/database/expressions";
import type { Transaction } from "../../platform/database/transaction";
import { queueFileDeletions } from "./discarded-photos";

/** The time from an upload to its first check, and between later checks. */
const CHECK_INTERVAL_MS = 3 * DAY_MS;

/** Written as in the index photos_by_last_use, so that the planner uses it. */
const LAST_USE_TIME = sql<Date>`coalesce(referenced_at, created_at)`;

/** A job's photos are those of its request. */
const IS_REFERENCED = sql<boolean>`(
  exists (select from job_requests where photo_ids @> array[photos.id])
  or exists (select from messages where photo_id = photos.id)
  or exists (select from businesses where logo_photo_id = photos.id or cover_photo_id = photos.id)
)`;

async function lockDuePhotoIds(tx: Transaction): Promise<string[]> {
  const photos = await tx.db
    .selectFrom("photos")
    .select("id")
    .where(LAST_USE_TIME, "<=", addMilliseconds(tx.now, -CHECK_INTERVAL_MS))
    .orderBy(LAST_USE_TIME)
    .limit(BATCH_SIZE)
    .forUpdate()
    .skipLocked()
    .execute();

  return photos.map((photo) => photo.id);
}

/** Returns the ids of the photos that it marked. */
async function markReferencedPhotos(
  tx: Transaction,
  photoIds: readonly string[],
): Promise<string[]> {
  const photos = await tx.db
    .updateTable("photos")
    .set({ referencedAt: tx.now })
    .where("id", "=", matchAny(photoIds))
    .where(IS_REFERENCED)
    .returning("id")
    .execute();

  return photos.map((photo) => photo.id);
}

/** Discards photos that nothing refers to, such as abandoned uploads and replaced logos. */
export function discardUnusedPhotos(context: Context): Promise<void> {
  return processInBatches(context, async (tx) => {
    const dueIds = await lockDuePhotoIds(tx);
    if (dueIds.length === 0) return 0;

    const unusedIds = difference(
      dueIds,
      await markReferencedPhotos(tx, dueIds),
    );
    await queueFileDeletions(tx, (eb) => eb("id", "=", matchAny(unusedIds)));
    await tx.db
      .deleteFrom("photos")
      .where("id", "=", matchAny(unusedIds))
      .execute();

    return dueIds.length;
  });
}
