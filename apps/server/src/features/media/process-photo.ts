import { ApiError } from "@doorstep/contract/api-error";
import { PHOTO_EDGE_PIXELS, type PhotoSize } from "@doorstep/contract/media";
import sharp, { type Sharp } from "sharp";

const MAX_PHOTO_PIXELS = 50_000_000;
const ACCEPTED_FORMATS = ["jpeg", "png", "webp"];

interface ProcessedPhoto extends Record<PhotoSize, Buffer> {
  width: number;
  height: number;
}

function rejectUnsupportedPhoto(): never {
  throw new ApiError("photo_unsupported", { field: "file" });
}

/** Inspects the header only, so that an oversized image is rejected before it is decoded. */
async function validatePhoto(content: Buffer): Promise<void> {
  // An HEIC file starts with an `ftyp` box that names one of these brands.
  if (/^ftyp(hei[cxms]|hev[cx]|mif1)/.test(content.toString("latin1", 4, 12))) {
    throw new ApiError("photo_heic", { field: "file" });
  }
  if (content.length === 0) rejectUnsupportedPhoto();

  const { format, width, height } = await sharp(content, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(rejectUnsupportedPhoto);
  if (!ACCEPTED_FORMATS.includes(format)) rejectUnsupportedPhoto();
  if (width * height > MAX_PHOTO_PIXELS)
    throw new ApiError("photo_too_large", { field: "file" });
}

function encodeJpeg(content: Buffer, size: PhotoSize): Sharp {
  const edgePixels = PHOTO_EDGE_PIXELS[size];

  return sharp(content, { autoOrient: true, failOn: "truncated" })
    .resize(edgePixels, edgePixels, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg();
}

/** Re-encodes `content` as upright JPEG images. sharp writes no metadata, which removes GPS tags. */
export async function processPhoto(content: Buffer): Promise<ProcessedPhoto> {
  await validatePhoto(content);

  const { data: full, info } = await encodeJpeg(content, "full")
    .toBuffer({ resolveWithObject: true })
    .catch(rejectUnsupportedPhoto);
  const thumbnail = await encodeJpeg(full, "thumbnail").toBuffer();

  return { full, thumbnail, width: info.width, height: info.height };
}
