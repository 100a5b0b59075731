import { memoize } from "es-toolkit/function";
import { join } from "node:path";
import sharp from "sharp";
import { uploadPhoto, type ApiClient } from "../api-client";
import type { JobPictureName } from "./data/job-pictures";

/** The name of an SVG file in the illustrations directory. */
export type PictureName = JobPictureName | "cover" | `logo-${string}`;

/** Renders the illustration as a JPEG image, since the API accepts no SVG. */
export const renderPicture = memoize((name: PictureName) =>
  sharp(join(import.meta.dirname, "illustrations", `${name}.svg`))
    .jpeg({ quality: 92 })
    .toBuffer(),
);

/** Returns the id of the uploaded photo. */
export async function uploadPicture(
  api: ApiClient,
  name: PictureName,
): Promise<string> {
  const content = new Uint8Array(await renderPicture(name));
  const photo = await uploadPhoto(api, new Blob([content]));

  return photo.id;
}
