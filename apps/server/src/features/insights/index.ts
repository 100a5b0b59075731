import {
  insightsQuerySchema,
  insightsSchema,
  missedWorkSchema,
} from "@doorstep/contract/insights";
import type { Feature } from "../../platform/feature";
import { defineRoute } from "../../platform/http/route";
import { loadBusinessSnapshot } from "./business-snapshot";
import { getInsights } from "./get-insights";
import { getMissedWork } from "./get-missed-work";

export const insightsFeature: Feature = {
  routes: [
    defineRoute({
      method: "GET",
      url: "/v1/insights",
      summary:
        "Get the business's figures and its market's demand for a period and the period before",
      access: "owner",
      query: insightsQuerySchema,
      response: insightsSchema,
      handle: async ({ context, actor, query }) =>
        getInsights(
          context.db,
          await loadBusinessSnapshot(context, actor),
          query,
        ),
    }),
    defineRoute({
      method: "GET",
      url: "/v1/insights/missed-work",
      summary:
        "Count the last 30 days' nearby requests that did not reach the business",
      access: "owner",
      response: missedWorkSchema,
      handle: async ({ context, actor }) =>
        getMissedWork(context.db, await loadBusinessSnapshot(context, actor)),
    }),
  ],
};
