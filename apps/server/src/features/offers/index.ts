import { idParamsSchema } from "@doorstep/contract/fields";
import { jobDetailSchema } from "@doorstep/contract/jobs";
import {
  acceptOfferSchema,
  declineOfferSchema,
  offerSchema,
} from "@doorstep/contract/offers";
import {
  createPageSchema,
  pageQuerySchema,
} from "@doorstep/contract/pagination";
import {
  clientJobRequestSchema,
  postRequestSchema,
} from "@doorstep/contract/requests";
import {
  slotOptionsSchema,
  slotQuerySchema,
} from "@doorstep/contract/schedule";
import type { Feature } from "../../platform/feature";
import { defineRoute } from "../../platform/http/route";
import { defineSubscription } from "../../platform/tasks/subscription";
import { acceptOffer } from "./accept-offer";
import { declineOffer } from "./decline-offer";
import { expireDueOffers } from "./expire-offers";
import { listOfferSlots } from "./list-offer-slots";
import { listOffers } from "./list-offers";
import { getOffer } from "./offer-view";
import { postRequest } from "./post-request";
import { rematchBusiness } from "./rematch-business";
import { withdrawRequest } from "./withdraw-request";

export const offersFeature: Feature = {
  routes: [
    defineRoute({
      method: "POST",
      url: "/v1/client/requests",
      summary:
        "Post a job request, which makes an offer to each matching business",
      access: "client",
      body: postRequestSchema,
      response: clientJobRequestSchema,
      handle: ({ context, actor, body }) => postRequest(context, actor, body),
    }),
    defineRoute({
      method: "POST",
      url: "/v1/client/requests/:id/withdraw",
      summary: "Withdraw a job request that nobody has accepted",
      access: "client",
      params: idParamsSchema,
      response: clientJobRequestSchema,
      handle: ({ context, actor, params }) =>
        withdrawRequest(context, actor, params.id),
    }),
    defineRoute({
      method: "GET",
      url: "/v1/offers",
      summary: "List pending offers, newest first",
      access: "owner",
      query: pageQuerySchema,
      response: createPageSchema(offerSchema),
      handle: ({ context, actor, query }) => listOffers(context, actor, query),
    }),
    defineRoute({
      method: "GET",
      url: "/v1/offers/:id",
      summary: "Get an offer in any status",
      access: "owner",
      params: idParamsSchema,
      response: offerSchema,
      handle: ({ context, actor, params }) =>
        getOffer(context, actor, params.id),
    }),
    defineRoute({
      method: "GET",
      url: "/v1/offers/:id/slots",
      summary: "List the slots in which an offer can be accepted",
      access: "owner",
      params: idParamsSchema,
      query: slotQuerySchema,
      response: slotOptionsSchema,
      handle: ({ context, actor, params, query }) =>
        listOfferSlots(context, actor, params.id, query),
    }),
    defineRoute({
      method: "POST",
      url: "/v1/offers/:id/accept",
      summary:
        "Accept an offer, by default for the owner and for the estimated hours",
      access: "owner",
      params: idParamsSchema,
      body: acceptOfferSchema,
      response: jobDetailSchema,
      handle: ({ context, actor, params, body }) =>
        acceptOffer(context, actor, params.id, body),
    }),
    defineRoute({
      method: "POST",
      url: "/v1/offers/:id/decline",
      summary: "Decline an offer",
      access: "owner",
      params: idParamsSchema,
      body: declineOfferSchema,
      response: offerSchema,
      handle: ({ context, actor, params, body }) =>
        declineOffer(context, actor, params.id, body.declineReason),
    }),
  ],
  subscriptions: [
    defineSubscription({
      eventName: "business.matching_changed",
      taskName: "match_open_requests",
      handle: (context, event) => rematchBusiness(context, event.businessId),
    }),
  ],
  deadlineProcessors: [expireDueOffers],
};
