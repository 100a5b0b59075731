import {
  ApiError,
  getHttpStatus,
  type ErrorBody,
} from "@doorstep/contract/api-error";
import type { ConnectionError } from "fastify";
import { STATUS_CODES } from "node:http";
import type { Socket } from "node:net";

/** Answers, in the one error shape, a request that Node's HTTP parser rejected before Fastify saw it. */
export function handleClientError(
  error: ConnectionError,
  socket: Socket,
): void {
  const { code, message } =
    error.code === "HPE_HEADER_OVERFLOW"
      ? new ApiError("payload_too_large", {
          message: "The URL or the headers are too long. Shorten them.",
        })
      : new ApiError("invalid_input", {
          message: "The request was malformed or incomplete. Send it again.",
        });
  const status = getHttpStatus(code);
  const body = JSON.stringify({ code, message } satisfies ErrorBody);
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status] ?? ""}`,
    "Connection: close",
    "Content-Type: application/json",
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];

  if (socket.writable) socket.write([...head, "", body].join("\r\n"));
  socket.destroy(error);
}
