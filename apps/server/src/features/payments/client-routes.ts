import { idParamsSchema } from "@doorstep/contract/fields";
import {
  approvalAnswerSchema,
  approvalParamsSchema,
  billSchema,
  cardInputSchema,
} from "@doorstep/contract/payments";
import { defineRoute, type Route } from "../../platform/http/route";
import { answerApproval } from "./answer-approval";
import { getBill } from "./get-bill";
import { payJob, setJobCard } from "./pay-job";

export const clientRoutes: Route[] = [
  defineRoute({
    method: "GET",
    url: "/v1/client/jobs/:id/bill",
    summary: "Get the line items, approvals and payment of the client's job",
    access: "client",
    params: idParamsSchema,
    response: billSchema,
    handle: ({ context, actor, params }) =>
      getBill(context.db, actor, params.id),
  }),
  defineRoute({
    method: "POST",
    url: "/v1/client/jobs/:id/approvals/:approvalId",
    summary: "Approve or decline a total. Approving requests its payment",
    access: "client",
    params: approvalParamsSchema,
    body: approvalAnswerSchema,
    response: billSchema,
    handle: ({ context, actor, params, body }) =>
      answerApproval(context, actor, {
        ...body,
        jobId: params.id,
        approvalId: params.approvalId,
      }),
  }),
  defineRoute({
    method: "PUT",
    url: "/v1/client/jobs/:id/card",
    summary: "Give or replace the card token that the job is charged to",
    access: "client",
    params: idParamsSchema,
    body: cardInputSchema,
    response: billSchema,
    handle: ({ context, actor, params, body }) =>
      setJobCard(context, actor, params.id, body.cardToken),
  }),
  defineRoute({
    method: "POST",
    url: "/v1/client/jobs/:id/pay",
    summary: "Pay a requested or failed payment with a card token",
    access: "client",
    params: idParamsSchema,
    body: cardInputSchema,
    response: billSchema,
    handle: ({ context, actor, params, body }) =>
      payJob(context, actor, params.id, body.cardToken),
  }),
];
