import { chunk } from "es-toolkit";
import type { ExpressionOrFactory, SqlBool } from "kysely";
import type { Context } from "../../platform/context";
import { BATCH_SIZE } from "../../platform/database/batches";
import { matchAny } from "../../platform/database/expressions";
import type { DB } from "../../platform/database/tables.generated";
import type { Transaction } from "../../platform/database/transaction";
import { applyPortTimeout } from "../../platform/port-timeout";
import { getPhotoKey } from "./photos";

/** Records the photos that `tx` is about to delete, so that their files are deleted after it commits. */
export async function queueFileDeletions(
  { db }: Transaction,
  filter: ExpressionOrFactory<DB, "photos", SqlBool>,
): Promise<void> {
  await db
    .insertInto("discardedPhotos")
    .columns(["id", "accountId"])
    .expression(
      db.selectFrom("photos").select(["id", "accountId"]).where(filter),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Returns false, after logging the error, if a file may remain. */
async function deletePhotoFiles(
  context: Context,
  photoId: string,
): Promise<boolean> {
  const { fileStore } = context.ports;

  try {
    await applyPortTimeout(
      context,
      Promise.all([
        fileStore.deleteFile(getPhotoKey(photoId, "full")),
        fileStore.deleteFile(getPhotoKey(photoId, "thumbnail")),
      ]),
    );

    return true;
  } catch (error) {
    context.logger.error({ err: error, photoId }, "File deletion failed");

    return false;
  }
}

/** Deletes the files of discarded photos. A photo whose deletion fails is tried again on the next run. */
export async function deleteDiscardedFiles(context: Context): Promise<void> {
  const { db } = context;
  const photos = await db.selectFrom("discardedPhotos").select("id").execute();

  for (const photoIds of chunk(
    photos.map(({ id }) => id),
    BATCH_SIZE,
  )) {
    const outcomes = await Promise.all(
      photoIds.map((photoId) => deletePhotoFiles(context, photoId)),
    );
    const deletedIds = photoIds.filter((_photoId, index) => outcomes[index]);

    // The file store is down, and each further batch would wait for its own timeout.
    if (deletedIds.length === 0) return;

    await db
      .deleteFrom("discardedPhotos")
      .where("id", "=", matchAny(deletedIds))
      .execute();
  }
}
