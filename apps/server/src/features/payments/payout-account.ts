import type { PayoutLink } from "@doorstep/contract/payments";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import { runTransaction } from "../../platform/database/transaction";
import { awaitPort } from "../../platform/port-timeout";
import type { PayoutAccountState } from "../../ports/payment-provider";
import { getBusinessRow, saveBusiness } from "../businesses/businesses";
import { getPaymentProvider } from "./provider";

const PAYOUT_SETUP_DEEP_LINK = "doorstep://payouts";

/** Stores `account` unless a newer state is already stored. */
export function savePayoutAccount(
  context: Context,
  account: PayoutAccountState,
): Promise<void> {
  return runTransaction(context, async (tx) => {
    const business = await tx.db
      .selectFrom("businesses")
      .select(["id", "payoutsChangedAt"])
      .where("id", "=", account.businessId)
      .where("closedAt", "is", null)
      .forUpdate()
      .executeTakeFirst();
    if (
      !business ||
      (business.payoutsChangedAt &&
        business.payoutsChangedAt > account.changedAt)
    )
      return;

    await saveBusiness(tx, business.id, {
      payoutAccountId: account.accountId,
      payoutsEnabled: account.payoutsEnabled,
      payoutsChangedAt: account.changedAt,
    });
  });
}

export async function linkPayoutAccount(
  context: Context,
  actor: ProfessionalActor,
): Promise<PayoutLink> {
  const business = await getBusinessRow(context.db, actor.businessId);
  const pendingAccount = getPaymentProvider(context).linkAccount({
    businessId: business.id,
    businessName: business.name,
    returnUrl: PAYOUT_SETUP_DEEP_LINK,
  });

  const account = await awaitPort(
    context,
    pendingAccount,
    "provider_unavailable",
  );
  await savePayoutAccount(context, account);

  return account;
}
