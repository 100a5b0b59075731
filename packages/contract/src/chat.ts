import { READ_ONLY_REASONS, type ReadOnlyReason } from "@doorstep/domain/chat";
import { JOB_EVENT_TYPES } from "@doorstep/domain/job-events";
import { JOB_SIDES } from "@doorstep/domain/permissions";
import { z } from "zod";
import { ApiError } from "./api-error";
import { channelUrlSchema } from "./channel-url";
import { createTextSchema, idSchema, tradeSchema } from "./fields";
import { photoSchema } from "./media";
import { pageQuerySchema } from "./pagination";

export const MAX_MESSAGE_LENGTH = 2000;

const sequenceSchema = z.int32().min(1);

export const channelParamsSchema = z.object({ channelUrl: channelUrlSchema });

export const messageSchema = z
  .object({
    id: z.string(),
    channelUrl: z.string(),
    sequence: z
      .int()
      .describe("The position in the thread, from 1. The server sets it."),
    sender: z
      .object({ id: z.string(), name: z.string(), side: z.enum(JOB_SIDES) })
      .nullable()
      .describe("Null for a job event."),
    text: z.string(),
    photo: photoSchema.nullable(),
    jobEvent: z
      .object({ id: z.int(), jobId: z.string(), type: z.enum(JOB_EVENT_TYPES) })
      .nullable(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: "Message" });
export type Message = z.output<typeof messageSchema>;

export const chatThreadSchema = z
  .object({
    id: z
      .string()
      .describe("Equals offerId, so it is known before the first message."),
    offerId: z.string(),
    jobId: z.string().nullable().describe("Null until the offer is accepted."),
    channelUrl: z.string(),
    title: z.string(),
    trade: tradeSchema,
    clientName: z.string(),
    businessName: z.string(),
    readOnlyReason: z.enum(READ_ONLY_REASONS).nullable(),
    lastMessageAt: z.date().nullable(),
    lastMessage: messageSchema.nullable(),
    unreadCount: z.int().describe("Job events are not counted."),
    lastReadSequence: z.int().describe("The caller's read receipt, or 0."),
    otherSideReadSequence: z
      .int()
      .describe("The highest read receipt of the other side, or 0."),
  })
  .meta({ id: "ChatThread" });
export type ChatThread = z.output<typeof chatThreadSchema>;

export const messageListQuerySchema = pageQuerySchema.extend({
  cursor: z.coerce
    .number()
    .pipe(sequenceSchema)
    .optional()
    .describe(
      "Lists the messages before this sequence. The nextCursor of a page is one.",
    ),
});
export type MessageListQuery = z.output<typeof messageListQuerySchema>;

export const newMessageSchema = z
  .object({
    /** Made by the sender, so that sending again stores nothing new. */
    id: idSchema,
    channelUrl: channelUrlSchema,
    text: createTextSchema(MAX_MESSAGE_LENGTH).default(""),
    photoId: idSchema.optional(),
  })
  .refine((message) => message.text !== "" || message.photoId !== undefined, {
    path: ["text"],
    error: "Write a message or add a photo.",
  });
export type NewMessage = z.output<typeof newMessageSchema>;

/** Covers the messages up to and including `sequence`. */
export const readPositionSchema = z.object({
  channelUrl: channelUrlSchema,
  sequence: sequenceSchema,
});
export type ReadPosition = z.output<typeof readPositionSchema>;

export const readReceiptSchema = readPositionSchema.extend({
  readerId: z.string(),
  readerSide: z.enum(JOB_SIDES),
});

export function createReadOnlyError(reason: ReadOnlyReason): ApiError {
  return new ApiError(
    reason === "offer_ended" ? "thread_read_only" : "thread_account_closed",
  );
}
