import { ApiError } from "@doorstep/contract/api-error";
import type { Invitation, InvitationInput } from "@doorstep/contract/teams";
import {
  isOwnerOf,
  type ProfessionalActor,
} from "@doorstep/domain/permissions";
import { DAY_MS } from "@doorstep/domain/time";
import type { Context } from "../../platform/context";
import type { Database } from "../../platform/database/connection";
import { createNotFoundError, type Row } from "../../platform/database/rows";
import {
  runTransaction,
  type Transaction,
} from "../../platform/database/transaction";
import { consumeRateLimit, type RateLimit } from "../../platform/rate-limit";
import { lockUsers } from "../accounts/users";
import { lockBusinessForShare } from "../businesses/businesses";
import { getTeam } from "./get-team";

/** Counts members and open invitations. It bounds the team and calendar responses, which have no paging. */
const MAX_TEAM_SIZE = 50;

const BUSINESS_SEND_LIMIT: RateLimit = {
  name: "invitations_by_business",
  maxCount: 60,
  windowMs: DAY_MS,
};

const RECIPIENT_SEND_LIMIT: RateLimit = {
  name: "invitations_by_recipient",
  maxCount: 3,
  windowMs: DAY_MS,
};

async function assertCanInvite(
  tx: Transaction,
  actor: ProfessionalActor,
  email: string,
): Promise<void> {
  // The owner's lock serializes invitations, so that concurrent ones cannot exceed MAX_TEAM_SIZE.
  const owners = await lockUsers(tx, [actor.id]);
  const { members, invitations } = await getTeam(tx.db, actor.businessId);
  if ([...owners, ...members].some((person) => person.email === email))
    throw new ApiError("already_in_team", { field: "email" });

  const otherInvitations = invitations.filter(
    (invitation) => invitation.email !== email,
  );
  if (members.length + otherInvitations.length >= MAX_TEAM_SIZE)
    throw new ApiError("team_full");
}

/** Creates or replaces the invitation for `email`. The response does not reveal whether `email` has an account. */
export async function sendInvitation(
  context: Context,
  actor: ProfessionalActor,
  { email, trades }: InvitationInput,
): Promise<Invitation> {
  const { businessId } = actor;
  await consumeRateLimit(
    context,
    RECIPIENT_SEND_LIMIT,
    `${businessId}:${email}`,
  );
  await consumeRateLimit(context, BUSINESS_SEND_LIMIT, businessId);

  return runTransaction(context, async (tx) => {
    await lockBusinessForShare(tx, businessId);
    await assertCanInvite(tx, actor, email);

    const values = { trades, sentAt: tx.now, emailedAt: null };
    const invitation = await tx.db
      .insertInto("invitations")
      .values({ ...values, businessId, email })
      .onConflict((conflict) =>
        conflict.columns(["businessId", "email"]).doUpdateSet(values),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    tx.publishEvent("invitation.sent", { invitationId: invitation.id });
    tx.announceChange({ topic: "business", id: businessId });

    return invitation;
  });
}

async function getSentInvitation(
  db: Database,
  actor: ProfessionalActor,
  invitationId: string,
): Promise<Row<"invitations">> {
  const invitation = await db
    .selectFrom("invitations")
    .selectAll()
    .where("id", "=", invitationId)
    .executeTakeFirstOrThrow(createNotFoundError);
  if (!isOwnerOf(actor, invitation.businessId))
    throw new ApiError("access_denied");

  return invitation;
}

export async function resendInvitation(
  context: Context,
  actor: ProfessionalActor,
  invitationId: string,
): Promise<Invitation> {
  const invitation = await getSentInvitation(context.db, actor, invitationId);

  return sendInvitation(context, actor, invitation);
}

/** Throws `not_found` when a concurrent transaction deleted the invitation first. */
export async function deleteInvitation(
  tx: Transaction,
  invitationId: string,
): Promise<void> {
  const { businessId } = await tx.db
    .deleteFrom("invitations")
    .where("id", "=", invitationId)
    .returning("businessId")
    .executeTakeFirstOrThrow(createNotFoundError);
  tx.announceChange({ topic: "business", id: businessId });
}

export async function withdrawInvitation(
  context: Context,
  actor: ProfessionalActor,
  invitationId: string,
): Promise<void> {
  const invitation = await getSentInvitation(context.db, actor, invitationId);

  await runTransaction(context, (tx) => deleteInvitation(tx, invitation.id));
}

export async function deleteSentInvitations(
  tx: Transaction,
  businessId: string,
): Promise<void> {
  await tx.db
    .deleteFrom("invitations")
    .where("businessId", "=", businessId)
    .execute();
}
