import type { Feature } from "../../platform/feature";
import { keepRawBody, rawBodySchema } from "../../platform/http/raw-body";
import { defineRoute } from "../../platform/http/route";
import { defineSubscription } from "../../platform/tasks/subscription";
import { sendAttempt } from "./attempts";
import { clientRoutes } from "./client-routes";
import { deleteObsoleteCardTokens } from "./delete-card-tokens";
import { grantDueApprovals } from "./grant-due-approvals";
import { pollDueAttempts } from "./poll-attempts";
import { professionalRoutes } from "./professional-routes";
import { receiveProviderEvent } from "./receive-provider-event";
import { sendRefund } from "./refund-payment";

export const paymentsFeature: Feature = {
  routes: [
    ...professionalRoutes,
    ...clientRoutes,
    keepRawBody(
      defineRoute({
        method: "POST",
        url: "/v1/payment-events",
        summary: "Receive a signed event from the payment provider",
        access: "public",
        body: rawBodySchema,
        handle: ({ context, body, request }) =>
          receiveProviderEvent(context, body, request.headers),
      }),
    ),
  ],
  subscriptions: [
    defineSubscription({
      eventName: "payment.attempt_created",
      taskName: "send_payment_attempt",
      port: "paymentProvider",
      handle: (context, event) => sendAttempt(context, event.attemptId),
    }),
    defineSubscription({
      eventName: "payment.refund_requested",
      taskName: "send_refund",
      port: "paymentProvider",
      handle: (context, event) => sendRefund(context, event.paymentId),
    }),
  ],
  deadlineProcessors: [
    grantDueApprovals,
    pollDueAttempts,
    deleteObsoleteCardTokens,
  ],
};
