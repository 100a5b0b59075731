import { ApiError } from "@doorstep/contract/api-error";
import type { Account } from "@doorstep/contract/businesses";
import type { UserActor } from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import {
  runTransaction,
  type Transaction,
} from "../../platform/database/transaction";
import { lockUsers, updateUser } from "../accounts/users";
import { lockBusinessForShare, saveBusiness } from "../businesses/businesses";
import { getAccount } from "../businesses/get-account";
import { getReceivedInvitation } from "./received-invitations";
import { deleteInvitation } from "./sent-invitations";

/**
 * Closes and blanks the business of a user who began Onboarding before their invitation arrived.
 * Throws `already_in_business` if the business is onboarded or otherwise in use.
 */
async function discardDraftBusiness(
  tx: Transaction,
  businessId: string,
): Promise<void> {
  const jobs = tx.db
    .selectFrom("jobs")
    .select("id")
    .where("businessId", "=", businessId);
  const members = tx.db
    .selectFrom("users")
    .select("id")
    .where("businessId", "=", businessId)
    .where("role", "=", "member");
  await tx.db
    .selectFrom("businesses")
    .select("id")
    .where("id", "=", businessId)
    .where("onboardedAt", "is", null)
    .where("payoutAccountId", "is", null)
    .where((eb) => eb.not(eb.or([eb.exists(jobs), eb.exists(members)])))
    .forUpdate()
    .executeTakeFirstOrThrow(() => new ApiError("already_in_business"));

  await saveBusiness(tx, businessId, {
    name: "",
    slug: businessId,
    bio: "",
    logoPhotoId: null,
    coverPhotoId: null,
    centerLat: null,
    centerLng: null,
    placeName: null,
    closedAt: tx.now,
  });
}

export async function acceptInvitation(
  context: Context,
  actor: UserActor,
  invitationId: string,
  displayName: string,
): Promise<Account> {
  const { businessId, trades } = await getReceivedInvitation(
    context.db,
    actor,
    invitationId,
  );

  await runTransaction(context, async (tx) => {
    await lockBusinessForShare(tx, businessId);
    if (actor.businessId) await discardDraftBusiness(tx, actor.businessId);

    // A concurrent request may have created or joined a business since authentication.
    const [user] = await lockUsers(tx, [actor.id]);
    if (user?.businessId !== actor.businessId)
      throw new ApiError("already_in_business");

    await deleteInvitation(tx, invitationId);
    await updateUser(tx, actor.id, {
      businessId,
      role: "member",
      trades,
      displayName,
    });
    tx.publishEvent("business.matching_changed", { businessId });
  });

  return getAccount(context.db, actor);
}
