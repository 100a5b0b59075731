/** The WebSocket protocol. Each frame is one JSON text, and the client's first frame is `authenticate`. */
import { z } from "zod";
import { errorBodySchema } from "./api-error";
import {
  messageSchema,
  newMessageSchema,
  readPositionSchema,
  readReceiptSchema,
} from "./chat";

export const LIVE_PATH = "/v1/live";

export const MAX_FRAME_BYTES = 16 * 1024;

export const AUTHENTICATION_TIMEOUT_MS = 8000;

/** Applies per account and server process. */
export const FRAME_RATE_LIMIT = { maxCount: 300, windowMs: 10_000 };

/**
 * Names a changed record by id only. The topic determines who is told:
 * - `request`: its client, and the owner of each business with an offer on it
 * - `offer`: the business's owner and the client
 * - `job`: the business's owner, the assignee and the client
 * - `business`: everyone in the business
 * - `account`: that user or client, whose sessions and access are also checked again
 */
export const changeSchema = z.object({
  topic: z.enum(["request", "offer", "job", "business", "account"]),
  id: z.string(),
});
export type Change = z.output<typeof changeSchema>;

export const clientFrameSchema = z.discriminatedUnion(
  "type",
  [
    z.object({ type: z.literal("authenticate"), token: z.string() }),
    z.object({ type: z.literal("ping") }),
    newMessageSchema.safeExtend({ type: z.literal("send_message") }),
    readPositionSchema.extend({ type: z.literal("mark_read") }),
  ],
  "Send a JSON object whose type is authenticate, ping, send_message or mark_read.",
);
export type ClientFrame = z.output<typeof clientFrameSchema>;

export const serverFrameSchema = z.discriminatedUnion("type", [
  // Answers `authenticate`. Earlier events are not replayed, so the client refetches.
  z.object({ type: z.literal("ready") }),
  // The server may have missed events, so the client refetches.
  z.object({ type: z.literal("resync") }),
  z.object({ type: z.literal("pong") }),
  z.object({ type: z.literal("changed"), changes: z.array(changeSchema) }),
  // Goes to every member of the thread, the sender included, in sequence order.
  z.object({ type: z.literal("message"), message: messageSchema }),
  // Answers `send_message`, also when the message was stored before.
  z.object({ type: z.literal("message_ack"), message: messageSchema }),
  z.object({ type: z.literal("read_receipt"), receipt: readReceiptSchema }),
  errorBodySchema.extend({
    type: z.literal("error"),
    /** Set when the error answers `send_message`. */
    messageId: z.string().optional(),
  }),
]);
export type ServerFrame = z.output<typeof serverFrameSchema>;
