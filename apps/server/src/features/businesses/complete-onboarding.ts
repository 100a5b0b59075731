import type { Account } from "@doorstep/contract/businesses";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import { runTransaction } from "../../platform/database/transaction";
import { getBusinessRow, saveBusiness } from "./businesses";
import { getAccount } from "./get-account";
import { requireServiceArea } from "./service-area";

export function completeOnboarding(
  context: Context,
  actor: ProfessionalActor,
): Promise<Account> {
  return runTransaction(context, async (tx) => {
    const business = await getBusinessRow(tx.db, actor.businessId);
    requireServiceArea(business);

    await saveBusiness(tx, business.id, {
      onboardedAt: business.onboardedAt ?? tx.now,
    });

    return getAccount(tx.db, actor);
  });
}
