import {
  ApiError,
  getHttpStatus,
  type ErrorBody,
} from "@doorstep/contract/api-error";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { isConnectionError } from "../database/connection-error";
import { getRouteName } from "./request-log";

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;

  const issue = error.validation?.[0];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll("/", ".");

    return new ApiError("invalid_input", {
      message: issue.message,
      field: field === "" ? undefined : field,
    });
  }

  const statusCode = error.statusCode ?? 500;
  if (statusCode === 413) return new ApiError("payload_too_large");
  if (statusCode < 500) {
    return new ApiError("invalid_input", {
      message:
        "The request couldn't be read. Check its URL, and send valid JSON as application/json.",
    });
  }

  return new ApiError(
    isConnectionError(error) ? "service_unavailable" : "internal_error",
  );
}

/** Sends every failure in the one error shape, and logs those that are defects. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, field } = convertToApiError(error);
  if (code === "internal_error")
    request.log.error({ err: error }, `${getRouteName(request)} failed`);
  if (code === "service_unavailable" && isConnectionError(error))
    request.log.warn({ err: error }, "Database unavailable");

  reply
    .status(getHttpStatus(code))
    .send({ code, message, field } satisfies ErrorBody);
}
