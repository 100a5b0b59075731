import { updateUserSchema } from "@doorstep/contract/accounts";
import { accountSchema } from "@doorstep/contract/businesses";
import { idParamsSchema } from "@doorstep/contract/fields";
import {
  invitationInputSchema,
  invitationSchema,
  memberTradesSchema,
  receivedInvitationsSchema,
  teamSchema,
} from "@doorstep/contract/teams";
import { runTransaction } from "../../platform/database/transaction";
import type { Feature } from "../../platform/feature";
import { defineRoute } from "../../platform/http/route";
import { defineSubscription } from "../../platform/tasks/subscription";
import { acceptInvitation } from "./accept-invitation";
import { emailInvitation } from "./email-invitation";
import { getTeam } from "./get-team";
import {
  declineInvitation,
  listReceivedInvitations,
} from "./received-invitations";
import { releaseMember } from "./release-member";
import {
  resendInvitation,
  sendInvitation,
  withdrawInvitation,
} from "./sent-invitations";
import { setMemberTrades } from "./set-member-trades";

export const teamsFeature: Feature = {
  routes: [
    defineRoute({
      method: "GET",
      url: "/v1/team",
      summary: "Get the business's members and open invitations",
      access: "owner",
      response: teamSchema,
      handle: ({ context, actor }) => getTeam(context.db, actor.businessId),
    }),
    defineRoute({
      method: "POST",
      url: "/v1/team/invitations",
      summary: "Invite an e-mail address to the team",
      access: "owner",
      body: invitationInputSchema,
      response: invitationSchema,
      handle: ({ context, actor, body }) =>
        sendInvitation(context, actor, body),
    }),
    defineRoute({
      method: "POST",
      url: "/v1/team/invitations/:id/resend",
      summary: "Send an invitation's e-mail again",
      access: "owner",
      params: idParamsSchema,
      response: invitationSchema,
      handle: ({ context, actor, params }) =>
        resendInvitation(context, actor, params.id),
    }),
    defineRoute({
      method: "DELETE",
      url: "/v1/team/invitations/:id",
      summary: "Withdraw an invitation",
      access: "owner",
      params: idParamsSchema,
      handle: ({ context, actor, params }) =>
        withdrawInvitation(context, actor, params.id),
    }),
    defineRoute({
      method: "PATCH",
      url: "/v1/team/members/:id",
      summary: "Set a member's trades",
      access: "owner",
      params: idParamsSchema,
      body: memberTradesSchema,
      handle: ({ context, actor, params, body }) =>
        setMemberTrades(context, actor, params.id, body.trades),
    }),
    defineRoute({
      method: "DELETE",
      url: "/v1/team/members/:id",
      summary: "Remove a member and hand their open jobs to the owner",
      access: "owner",
      params: idParamsSchema,
      handle: ({ context, actor, params }) =>
        runTransaction(context, (tx) =>
          releaseMember(tx, {
            businessId: actor.businessId,
            memberId: params.id,
            actorId: actor.id,
          }),
        ),
    }),
    defineRoute({
      method: "GET",
      url: "/v1/me/invitations",
      summary: "List the open invitations to the user's address",
      access: "user",
      response: receivedInvitationsSchema,
      handle: ({ context, actor }) =>
        listReceivedInvitations(context.db, actor),
    }),
    defineRoute({
      method: "POST",
      url: "/v1/me/invitations/:id/accept",
      summary: "Join the team that sent an invitation",
      access: "user",
      params: idParamsSchema,
      body: updateUserSchema,
      response: accountSchema,
      handle: ({ context, actor, params, body }) =>
        acceptInvitation(context, actor, params.id, body.displayName),
    }),
    defineRoute({
      method: "POST",
      url: "/v1/me/invitations/:id/decline",
      summary: "Decline an invitation",
      access: "user",
      params: idParamsSchema,
      handle: ({ context, actor, params }) =>
        declineInvitation(context, actor, params.id),
    }),
  ],
  subscriptions: [
    defineSubscription({
      eventName: "invitation.sent",
      taskName: "email_invitation",
      port: "mailer",
      handle: emailInvitation,
    }),
  ],
};
