import { DELETION_STATUSES } from "@doorstep/domain/deletion";
import { z } from "zod";

export const deletionRequestSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    requestedAt: z.date(),
    status: z.enum(DELETION_STATUSES),
  })
  .meta({ id: "DeletionRequest" });
export type DeletionRequest = z.output<typeof deletionRequestSchema>;

const businessClosureSchema = z
  .object({
    pendingOfferCount: z.number(),
    cancelledJobCount: z.number(),
    /** Jobs in progress, and completed ones without a payment or a pending approval. */
    unbilledJobCount: z.number(),
    seriesCount: z.number(),
    memberCount: z.number(),
    invitationCount: z.number(),
    unpaidCents: z.number(),
  })
  .meta({ id: "BusinessClosure" });
export type BusinessClosure = z.output<typeof businessClosureSchema>;

export const deletionPreviewSchema = z
  .object({
    /** Null unless the user owns a business. */
    businessClosure: businessClosureSchema.nullable(),
    /** Null unless the user is a team member. */
    teamRemoval: z.object({ openJobCount: z.number() }).nullable(),
  })
  .meta({ id: "DeletionPreview" });
export type DeletionPreview = z.output<typeof deletionPreviewSchema>;

export const PERSONAL_DATA_FILENAME = "doorstep-data.json";
