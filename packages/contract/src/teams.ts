import { z } from "zod";
import { emailSchema, tradeListSchema, tradeSchema } from "./fields";

const teamMemberSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    displayName: z.string(),
    trades: z.array(tradeSchema),
  })
  .meta({ id: "TeamMember" });

export const invitationSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    trades: z.array(tradeSchema),
    sentAt: z.date(),
  })
  .meta({ id: "Invitation" });
export type Invitation = z.output<typeof invitationSchema>;

export const teamSchema = z
  .object({
    members: z.array(teamMemberSchema).describe("Everyone but the owner."),
    invitations: z.array(invitationSchema),
  })
  .meta({ id: "Team" });
export type Team = z.output<typeof teamSchema>;

export const memberTradesSchema = z.object({ trades: tradeListSchema });

export const invitationInputSchema = memberTradesSchema.extend({
  email: emailSchema,
});
export type InvitationInput = z.output<typeof invitationInputSchema>;

const receivedInvitationSchema = z
  .object({
    id: z.string(),
    businessName: z.string(),
    logoUrl: z.string().nullable(),
    ownerName: z.string(),
    trades: z.array(tradeSchema),
  })
  .meta({ id: "ReceivedInvitation" });

export const receivedInvitationsSchema = z.object({
  items: z.array(receivedInvitationSchema),
});
export type ReceivedInvitations = z.output<typeof receivedInvitationsSchema>;
