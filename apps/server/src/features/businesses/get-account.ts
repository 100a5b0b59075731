import type { Account, Business } from "@doorstep/contract/businesses";
import type { UserActor, UserRole } from "@doorstep/domain/permissions";
import type { Database } from "../../platform/database/connection";
import { getUser } from "../accounts/users";
import { getPublicPhotoUrl } from "../media/photo-urls";

async function getBusiness(
  db: Database,
  businessId: string,
  viewerRole: UserRole,
): Promise<Business> {
  const business = await db
    .selectFrom("businesses")
    .leftJoin("ratingTotals", "ratingTotals.subjectId", "businesses.id")
    .selectAll("businesses")
    .select(["ratingAvg", "ratingCount"])
    .where("businesses.id", "=", businessId)
    .executeTakeFirstOrThrow();

  return {
    ...business,
    logoUrl: getPublicPhotoUrl(business.logoPhotoId),
    coverUrl: getPublicPhotoUrl(business.coverPhotoId),
    ratingAvg: business.ratingAvg ?? 0,
    ratingCount: business.ratingCount ?? 0,
    ...(viewerRole === "member" && {
      payoutAccountId: null,
      payoutsEnabled: false,
    }),
  };
}

export async function getAccount(
  db: Database,
  actor: UserActor,
): Promise<Account> {
  const user = await getUser(db, actor.id);

  return {
    user,
    business: user.businessId
      ? await getBusiness(db, user.businessId, user.role)
      : null,
  };
}
