import { ApiError } from "@doorstep/contract/api-error";
import { idParamsSchema } from "@doorstep/contract/fields";
import { clientFrameSchema, type ClientFrame } from "@doorstep/contract/live";
import type { Actor } from "@doorstep/domain/permissions";
import { attempt } from "es-toolkit";
import { isConnectionError } from "../../platform/database/connection-error";
import { markRead } from "../chat/mark-read";
import { sendMessage } from "../chat/send-message";
import type { Connection } from "./connection";
import type { Hub } from "./hub";
import { authenticateConnection } from "./live-sessions";

export function createRateLimitError(): ApiError {
  return new ApiError("rate_limited", {
    message: "Too many messages at once. Try again in a few seconds.",
  });
}

/** Not `unauthenticated`, which tells a device that its session has ended. */
export function createMissingTokenError(): ApiError {
  return new ApiError("invalid_input", {
    message: "Send an authenticate frame with the session token first.",
  });
}

function parseFrame(json: unknown): ClientFrame {
  const result = clientFrameSchema.safeParse(json);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  throw new ApiError("invalid_input", {
    message: issue?.message,
    field: issue?.path[0]?.toString(),
  });
}

function convertToApiError({ context }: Hub, error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isConnectionError(error)) return new ApiError("service_unavailable");

  context.logger.error({ err: error }, "Frame failed");

  return new ApiError("internal_error");
}

async function answerFrame(
  { context }: Hub,
  connection: Connection,
  actor: Actor,
  frame: ClientFrame,
): Promise<void> {
  switch (frame.type) {
    case "authenticate":
      throw new ApiError("invalid_input", {
        message: "This socket is already authenticated.",
      });
    case "ping":
      connection.sendFrame({ type: "pong" });
      break;
    case "send_message":
      connection.sendFrame({
        type: "message_ack",
        message: await sendMessage(context, actor, frame),
      });
      break;
    case "mark_read":
      await markRead(context, actor, frame);
  }
}

async function handleFirstFrame(
  hub: Hub,
  connection: Connection,
  json: unknown,
): Promise<void> {
  try {
    const frame = parseFrame(json);
    if (frame.type !== "authenticate") throw createMissingTokenError();

    await authenticateConnection(hub, connection, frame.token);
  } catch (error) {
    connection.closeWithError(convertToApiError(hub, error));
  }
}

async function handleLaterFrame(
  hub: Hub,
  connection: Connection,
  actor: Actor,
  json: unknown,
): Promise<void> {
  try {
    await hub.frameLimiter.consume(actor.id).catch(() => {
      throw createRateLimitError();
    });
    await answerFrame(hub, connection, actor, parseFrame(json));
  } catch (error) {
    const messageId = idParamsSchema.safeParse(json).data?.id;
    connection.sendError(convertToApiError(hub, error), messageId);
  }
}

/** Never rejects: a failure is answered with an `error` frame, and closes a socket that has not authenticated. */
export async function handleFrame(
  hub: Hub,
  connection: Connection,
  text: string,
): Promise<void> {
  connection.closeIfExpired(hub.context.ports.clock.getNow());
  if (!connection.isOpen()) return;

  // Text that is not JSON yields null, which the frame schema rejects.
  const [, json] = attempt((): unknown => JSON.parse(text));

  await (connection.session
    ? handleLaterFrame(hub, connection, connection.session.actor, json)
    : handleFirstFrame(hub, connection, json));
}
