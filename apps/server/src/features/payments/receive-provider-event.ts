import { ApiError } from "@doorstep/contract/api-error";
import { idSchema } from "@doorstep/contract/fields";
import type { IncomingHttpHeaders } from "node:http";
import type { Context } from "../../platform/context";
import { savePayoutAccount } from "./payout-account";
import { getPaymentProvider } from "./provider";
import { settleAttempt } from "./settle-attempt";

function isWellFormedId(id: string): boolean {
  return idSchema.safeParse(id).success;
}

/** An event for an unknown or malformed id is acknowledged, because the provider would otherwise resend it. */
export async function receiveProviderEvent(
  context: Context,
  rawBody: Buffer,
  headers: IncomingHttpHeaders,
): Promise<void> {
  const event = getPaymentProvider(context).verifyEvent(rawBody, headers);
  if (!event) throw new ApiError("signature_invalid");

  if (event.type === "payment" && isWellFormedId(event.attempt.attemptId))
    await settleAttempt(context, event.attempt);
  if (event.type === "account" && isWellFormedId(event.account.businessId))
    await savePayoutAccount(context, event.account);
}
