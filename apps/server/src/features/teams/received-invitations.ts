import { ApiError } from "@doorstep/contract/api-error";
import type { ReceivedInvitations } from "@doorstep/contract/teams";
import type { UserActor } from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import type { Database } from "../../platform/database/connection";
import type { Row } from "../../platform/database/rows";
import { runTransaction } from "../../platform/database/transaction";
import { getUser } from "../accounts/users";
import { getPublicPhotoUrl } from "../media/photo-urls";
import { deleteInvitation } from "./sent-invitations";

const MAX_LISTED_INVITATIONS = 20;

/** Selects the invitations of businesses that are still open, each with its sender. */
export function selectOpenInvitations(db: Database) {
  return db
    .selectFrom("invitations")
    .innerJoin("businesses", "businesses.id", "invitations.businessId")
    .innerJoin("users as owners", "owners.businessId", "businesses.id")
    .selectAll("invitations")
    .select([
      "businesses.name as businessName",
      "businesses.logoPhotoId",
      "owners.displayName as ownerName",
      "owners.email as ownerEmail",
    ])
    .where("owners.role", "=", "owner")
    .where("businesses.closedAt", "is", null);
}

/** Lists the latest invitations to the actor's address, newest first. */
export async function listReceivedInvitations(
  db: Database,
  actor: UserActor,
): Promise<ReceivedInvitations> {
  const { email } = await getUser(db, actor.id);
  const invitations = await selectOpenInvitations(db)
    .where("invitations.email", "=", email)
    .orderBy("invitations.sentAt", "desc")
    .limit(MAX_LISTED_INVITATIONS)
    .execute();

  return {
    items: invitations.map((invitation) => ({
      ...invitation,
      logoUrl: getPublicPhotoUrl(invitation.logoPhotoId),
    })),
  };
}

export async function getReceivedInvitation(
  db: Database,
  actor: UserActor,
  invitationId: string,
): Promise<Row<"invitations">> {
  const { email } = await getUser(db, actor.id);

  return selectOpenInvitations(db)
    .where("invitations.id", "=", invitationId)
    .where("invitations.email", "=", email)
    .executeTakeFirstOrThrow(
      () =>
        new ApiError("not_found", {
          message: "This invitation is no longer open.",
        }),
    );
}

export async function declineInvitation(
  context: Context,
  actor: UserActor,
  invitationId: string,
): Promise<void> {
  const invitation = await getReceivedInvitation(
    context.db,
    actor,
    invitationId,
  );

  await runTransaction(context, (tx) => deleteInvitation(tx, invitation.id));
}
