import {
  instantQuoteSchema,
  quoteInputSchema,
} from "@doorstep/contract/requests";
import type { Feature } from "../../platform/feature";
import { defineRoute } from "../../platform/http/route";
import { getInstantQuote } from "./get-instant-quote";

export const matchingFeature: Feature = {
  routes: [
    defineRoute({
      method: "POST",
      url: "/v1/client/quotes",
      summary: "Interpret a job and get its quote range without posting it",
      access: "client",
      body: quoteInputSchema,
      response: instantQuoteSchema,
      handle: ({ context, actor, body }) =>
        getInstantQuote(context, actor, body),
    }),
  ],
};
