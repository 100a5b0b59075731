import { ApiError } from "@doorstep/contract/api-error";
import type { Photo, PhotoSize } from "@doorstep/contract/media";
import type { Actor } from "@doorstep/domain/permissions";
import { HOUR_MS } from "@doorstep/domain/time";
import { randomUUID } from "node:crypto";
import type { Context } from "../../platform/context";
import type { Database } from "../../platform/database/connection";
import { matchAny } from "../../platform/database/expressions";
import { awaitPort } from "../../platform/port-timeout";
import { consumeRateLimit, type RateLimit } from "../../platform/rate-limit";
import { getPhotoUrl } from "./photo-urls";
import { processPhoto } from "./process-photo";

const UPLOAD_LIMIT: RateLimit = {
  name: "photo_uploads",
  maxCount: 200,
  windowMs: HOUR_MS,
};

export function getPhotoKey(photoId: string, size: PhotoSize): string {
  return `photos/${photoId.slice(0, 2)}/${photoId}-${size}.jpg`;
}

export async function storePhoto(
  context: Context,
  actor: Actor,
  content: Buffer,
): Promise<Photo> {
  await consumeRateLimit(context, UPLOAD_LIMIT, actor.id);

  const { clock, fileStore } = context.ports;
  const { full, thumbnail, width, height } = await processPhoto(content);
  const id = randomUUID();

  // The row comes first, so that deletion finds the files even if a write is interrupted.
  await context.db
    .insertInto("photos")
    .values({
      id,
      accountId: actor.id,
      width,
      height,
      createdAt: clock.getNow(),
    })
    .execute();

  const writes = Promise.all([
    fileStore.writeFile(getPhotoKey(id, "full"), full),
    fileStore.writeFile(getPhotoKey(id, "thumbnail"), thumbnail),
  ]);
  await awaitPort(context, writes, "service_unavailable");

  return { id, url: getPhotoUrl(id), width, height };
}

export async function readPhoto(
  context: Context,
  photoId: string,
  size: PhotoSize,
): Promise<Buffer> {
  const content = await awaitPort(
    context,
    context.ports.fileStore.readFile(getPhotoKey(photoId, size)),
    "service_unavailable",
  );
  if (!content) throw new ApiError("not_found");

  return content;
}

/** Throws `photo_unknown` for `field` unless `actor` uploaded every one of `photoIds`. */
export async function assertOwnPhotos(
  db: Database,
  actor: Actor,
  photoIds: readonly string[],
  field: string,
): Promise<void> {
  const photos = await db
    .selectFrom("photos")
    .select("id")
    .where("id", "=", matchAny(photoIds))
    .where("accountId", "=", actor.id)
    .execute();

  if (photos.length < new Set(photoIds).size)
    throw new ApiError("photo_unknown", { field });
}
