import { idParamsSchema } from "@doorstep/contract/fields";
import { pageQuerySchema } from "@doorstep/contract/pagination";
import {
  billSchema,
  lineItemInputSchema,
  lineItemParamsSchema,
  paymentListSchema,
  payoutLinkSchema,
  recordPaymentSchema,
  requestPaymentQuerySchema,
} from "@doorstep/contract/payments";
import { defineRoute, type Route } from "../../platform/http/route";
import { getBill } from "./get-bill";
import { deleteLineItem, saveLineItem } from "./line-items";
import { listPayments } from "./list-payments";
import { linkPayoutAccount } from "./payout-account";
import { recordPayment } from "./record-payment";
import { refundPayment } from "./refund-payment";
import { requestPayment } from "./request-payment";
import { retryPayment } from "./retry-payment";
import { withdrawPayment } from "./withdraw-payment";

export const professionalRoutes: Route[] = [
  defineRoute({
    method: "POST",
    url: "/v1/business/payout-account",
    summary: "Link the business's payout account",
    access: "owner",
    response: payoutLinkSchema,
    handle: ({ context, actor }) => linkPayoutAccount(context, actor),
  }),
  defineRoute({
    method: "GET",
    url: "/v1/payments",
    summary: "List the business's unpaid jobs, then its payments",
    access: "owner",
    query: pageQuerySchema,
    response: paymentListSchema,
    handle: ({ context, actor, query }) =>
      listPayments(context.db, actor, query),
  }),
  defineRoute({
    method: "GET",
    url: "/v1/jobs/:id/bill",
    summary: "Get a job's line items, approvals and payment",
    access: "professional",
    params: idParamsSchema,
    response: billSchema,
    handle: ({ context, actor, params }) =>
      getBill(context.db, actor, params.id),
  }),
  defineRoute({
    method: "PUT",
    url: "/v1/jobs/:id/line-items/:lineItemId",
    summary: "Add or replace a line item, under an id that the sender makes",
    access: "professional",
    params: lineItemParamsSchema,
    body: lineItemInputSchema,
    response: billSchema,
    handle: ({ context, actor, params, body }) =>
      saveLineItem(context, actor, {
        ...body,
        id: params.lineItemId,
        jobId: params.id,
      }),
  }),
  defineRoute({
    method: "DELETE",
    url: "/v1/jobs/:id/line-items/:lineItemId",
    summary: "Delete a line item",
    access: "professional",
    params: lineItemParamsSchema,
    response: billSchema,
    handle: ({ context, actor, params }) =>
      deleteLineItem(context, actor, params.id, params.lineItemId),
  }),
  defineRoute({
    method: "POST",
    url: "/v1/jobs/:id/complete",
    summary:
      "Complete a job and request payment, or first the client's approval",
    access: "professional",
    params: idParamsSchema,
    query: requestPaymentQuerySchema,
    response: billSchema,
    handle: ({ context, actor, params, query }) =>
      requestPayment(context, actor, params.id, query.expectedTotalCents),
  }),
  defineRoute({
    method: "POST",
    url: "/v1/jobs/:id/payment/retry",
    summary: "Retry a failed payment",
    access: "professional",
    params: idParamsSchema,
    response: billSchema,
    handle: ({ context, actor, params }) =>
      retryPayment(context, actor, params.id),
  }),
  defineRoute({
    method: "POST",
    url: "/v1/jobs/:id/payment/withdraw",
    summary:
      "Withdraw a requested or failed payment, to correct its line items",
    access: "professional",
    params: idParamsSchema,
    response: billSchema,
    handle: ({ context, actor, params }) =>
      withdrawPayment(context, actor, params.id),
  }),
  defineRoute({
    method: "POST",
    url: "/v1/jobs/:id/payment/record",
    summary: "Record an own client's cash, check or bank transfer",
    access: "professional",
    params: idParamsSchema,
    body: recordPaymentSchema,
    response: billSchema,
    handle: ({ context, actor, params, body }) =>
      recordPayment(context, actor, params.id, body),
  }),
  defineRoute({
    method: "POST",
    url: "/v1/jobs/:id/payment/refund",
    summary: "Refund a payment in full",
    access: "owner",
    params: idParamsSchema,
    response: billSchema,
    handle: ({ context, actor, params }) =>
      refundPayment(context, actor, params.id),
  }),
];
