import { catalogSchema } from "@doorstep/contract/catalog";
import { idParamsSchema } from "@doorstep/contract/fields";
import {
  createPageSchema,
  pageQuerySchema,
} from "@doorstep/contract/pagination";
import { clientJobRequestSchema } from "@doorstep/contract/requests";
import type { Feature } from "../../platform/feature";
import { defineRoute } from "../../platform/http/route";
import { REQUESTABLE_TRADES } from "./catalog";
import { getClientRequest, listClientRequests } from "./client-requests";
import { deleteExpiredInterpretations } from "./interpret-request";

export const requestsFeature: Feature = {
  routes: [
    defineRoute({
      method: "GET",
      url: "/v1/public/catalog",
      summary: "Get the market's currency, trades and job types",
      access: "public",
      response: catalogSchema,
      handle: ({ context }) => ({
        currency: context.settings.currency,
        trades: REQUESTABLE_TRADES,
      }),
    }),
    defineRoute({
      method: "GET",
      url: "/v1/client/requests",
      summary: "List the client's job requests, newest first",
      access: "client",
      query: pageQuerySchema,
      response: createPageSchema(clientJobRequestSchema),
      handle: ({ context, actor, query }) =>
        listClientRequests(context, actor, query),
    }),
    defineRoute({
      method: "GET",
      url: "/v1/client/requests/:id",
      summary: "Get one of the client's job requests",
      access: "client",
      params: idParamsSchema,
      response: clientJobRequestSchema,
      handle: ({ context, actor, params }) =>
        getClientRequest(context, actor, params.id),
    }),
  ],
  deadlineProcessors: [deleteExpiredInterpretations],
};
