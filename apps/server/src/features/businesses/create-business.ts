import { ApiError } from "@doorstep/contract/api-error";
import type {
  Account,
  BusinessProfileInput,
} from "@doorstep/contract/businesses";
import { isProfessional, type UserActor } from "@doorstep/domain/permissions";
import slugify from "@sindresorhus/slugify";
import { randomInt } from "node:crypto";
import type { Context } from "../../platform/context";
import type { NewRow } from "../../platform/database/rows";
import {
  runTransaction,
  type Transaction,
} from "../../platform/database/transaction";
import { lockUsers, updateUser } from "../accounts/users";
import { assertOwnPhotos } from "../media/photos";
import { saveBusiness } from "./businesses";
import { getAccount } from "./get-account";
import { updateBusiness } from "./update-business";

/** Inserts the business under a slug of its name, with a numeric suffix where that slug is taken. */
async function insertBusiness(
  tx: Transaction,
  values: Omit<NewRow<"businesses">, "slug">,
): Promise<string> {
  const baseSlug =
    slugify(values.name, { decamelize: false }).slice(0, 60) || "business";

  for (
    let slug = baseSlug;
    ;
    slug = `${baseSlug}-${randomInt(1000, 1_000_000)}`
  ) {
    const business = await tx.db
      .insertInto("businesses")
      .values({ ...values, slug })
      .onConflict((conflict) => conflict.column("slug").doNothing())
      .returning("id")
      .executeTakeFirst();
    if (business) return business.id;
  }
}

/** Creates the actor's business. A repeated call updates it, so a lost response is harmless. */
export async function createBusiness(
  context: Context,
  actor: UserActor,
  profile: BusinessProfileInput,
): Promise<Account> {
  // The transaction below locks the user first, which could deadlock with a booking of an existing business.
  if (isProfessional(actor) && actor.role === "owner")
    return updateBusiness(context, actor, profile);

  if (profile.logoPhotoId)
    await assertOwnPhotos(
      context.db,
      actor,
      [profile.logoPhotoId],
      "logoPhotoId",
    );

  await runTransaction(context, async (tx) => {
    const [user] = await lockUsers(tx, [actor.id]);
    if (user?.businessId && user.role === "member")
      throw new ApiError("already_in_business");
    if (user?.businessId) return saveBusiness(tx, user.businessId, profile);

    const businessId = await insertBusiness(tx, {
      ...profile,
      currency: context.settings.currency,
      createdAt: tx.now,
    });
    await updateUser(tx, actor.id, { businessId, role: "owner" });
  });

  return getAccount(context.db, actor);
}
