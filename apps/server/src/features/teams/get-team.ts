import type { Team } from "@doorstep/contract/teams";
import type { Database } from "../../platform/database/connection";

export async function getTeam(db: Database, businessId: string): Promise<Team> {
  const members = await db
    .selectFrom("users")
    .select(["id", "email", "displayName", "trades"])
    .where("businessId", "=", businessId)
    .where("role", "=", "member")
    .orderBy("displayName")
    .execute();
  const invitations = await db
    .selectFrom("invitations")
    .select(["id", "email", "trades", "sentAt"])
    .where("businessId", "=", businessId)
    .orderBy("email")
    .execute();

  return { members, invitations };
}
