import { ApiError } from "@doorstep/contract/api-error";
import type { Context } from "../../platform/context";
import { applyPortTimeout } from "../../platform/port-timeout";
import type { PaymentProvider } from "../../ports/payment-provider";

export function getPaymentProvider({ ports }: Context): PaymentProvider {
  if (!ports.paymentProvider) throw new ApiError("payments_not_configured");

  return ports.paymentProvider;
}

/** Calls the provider from background work. After an error or a timeout the outcome is unknown, and polling finds it. */
export async function callProvider<Reply>(
  context: Context,
  sendRequest: (provider: PaymentProvider) => Promise<Reply>,
): Promise<Reply | "no_reply"> {
  try {
    return await applyPortTimeout(
      context,
      sendRequest(getPaymentProvider(context)),
    );
  } catch (error) {
    context.logger.warn({ err: error }, "Payment provider call failed");

    return "no_reply";
  }
}
