import { MAX_IMPORT_BYTES } from "@doorstep/contract/csv";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import { MINUTE_MS } from "@doorstep/domain/time";
import type { FastifyRequest } from "fastify";
import type { Context } from "../../platform/context";
import { readUpload } from "../../platform/http/upload";
import { consumeRateLimit, type RateLimit } from "../../platform/rate-limit";

const LARGE_FILE_BYTES = 20 * 1024;

/** Parsing a large file blocks the event loop for up to about a second. */
const LARGE_FILE_LIMIT: RateLimit = {
  name: "large_csv_upload",
  maxCount: 60,
  windowMs: 10 * MINUTE_MS,
};

export async function readCsvUpload(
  context: Context,
  actor: ProfessionalActor,
  request: FastifyRequest,
): Promise<Buffer> {
  const content = await readUpload(request, {
    maxBytes: MAX_IMPORT_BYTES,
    tooLargeCode: "import_too_large",
  });
  if (content.length > LARGE_FILE_BYTES)
    await consumeRateLimit(context, LARGE_FILE_LIMIT, actor.businessId);

  return content;
}
