import { ApiError, type ErrorCode } from "@doorstep/contract/api-error";
import type { FastifyRequest } from "fastify";

/** Reads the uploaded file of a route with `isUpload`. Throws `tooLargeCode` beyond `maxBytes`. */
export async function readUpload(
  request: FastifyRequest,
  { maxBytes, tooLargeCode }: { maxBytes: number; tooLargeCode: ErrorCode },
): Promise<Buffer> {
  try {
    const file = await request.file({
      limits: { fileSize: maxBytes, files: 1 },
    });
    if (file) return await file.toBuffer();
  } catch (error) {
    if (
      error instanceof request.server.multipartErrors.RequestFileTooLargeError
    ) {
      throw new ApiError(tooLargeCode, { field: "file" });
    }
  }

  throw new ApiError("invalid_input", {
    field: "file",
    message: "Send one file as multipart/form-data.",
  });
}
