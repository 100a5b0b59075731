import { idParamsSchema } from "@doorstep/contract/fields";
import {
  jobRatingsSchema,
  ratingInputSchema,
  ratingSummarySchema,
} from "@doorstep/contract/ratings";
import type { Feature } from "../../platform/feature";
import { defineRoute } from "../../platform/http/route";
import { getJobRatings } from "./job-ratings";
import { rateJob } from "./rate-job";
import { getRatingSummary } from "./rating-totals";
import { revealDueRatings } from "./reveal-ratings";

export const ratingsFeature: Feature = {
  routes: [
    defineRoute({
      method: "GET",
      url: "/v1/jobs/:id/ratings",
      summary: "Get a job's ratings as the business may see them",
      access: "professional",
      params: idParamsSchema,
      response: jobRatingsSchema,
      handle: ({ context, actor, params }) =>
        getJobRatings(context, actor, params.id),
    }),
    defineRoute({
      method: "POST",
      url: "/v1/jobs/:id/ratings",
      summary: "Rate the client of a paid job",
      access: "professional",
      params: idParamsSchema,
      body: ratingInputSchema,
      response: jobRatingsSchema,
      handle: ({ context, actor, params, body }) =>
        rateJob(context, actor, params.id, body),
    }),
    defineRoute({
      method: "GET",
      url: "/v1/client/jobs/:id/ratings",
      summary: "Get a job's ratings as the client may see them",
      access: "client",
      params: idParamsSchema,
      response: jobRatingsSchema,
      handle: ({ context, actor, params }) =>
        getJobRatings(context, actor, params.id),
    }),
    defineRoute({
      method: "POST",
      url: "/v1/client/jobs/:id/ratings",
      summary: "Rate the business that did a paid job",
      access: "client",
      params: idParamsSchema,
      body: ratingInputSchema,
      response: jobRatingsSchema,
      handle: ({ context, actor, params, body }) =>
        rateJob(context, actor, params.id, body),
    }),
    defineRoute({
      method: "GET",
      url: "/v1/client/rating-summary",
      summary:
        "Get the summary of the revealed ratings that the client has received",
      access: "client",
      response: ratingSummarySchema,
      handle: ({ context, actor }) => getRatingSummary(context.db, actor.id),
    }),
  ],
  deadlineProcessors: [revealDueRatings],
};
