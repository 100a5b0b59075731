import { idParamsSchema } from "@doorstep/contract/fields";
import { jobDetailSchema } from "@doorstep/contract/jobs";
import {
  ownJobInputSchema,
  ownJobSlotQuerySchema,
  seriesConflictsSchema,
} from "@doorstep/contract/own-jobs";
import { weekSlotOptionsSchema } from "@doorstep/contract/week-slots";
import { DEFAULT_EST_HOURS } from "@doorstep/domain/quotes";
import type { Feature } from "../../platform/feature";
import { defineRoute } from "../../platform/http/route";
import { getWeekSlotOptions } from "../schedule/week-slot-options";
import { createOwnJob } from "./create-own-job";
import { endSeries } from "./end-series";
import { extendDueSeries } from "./extend-series";
import { listSeriesConflicts } from "./list-series-conflicts";

export const ownJobsFeature: Feature = {
  routes: [
    defineRoute({
      method: "GET",
      url: "/v1/slots",
      summary:
        "List one week's free slots for a new job, by default one hour long",
      access: "owner",
      query: ownJobSlotQuerySchema,
      response: weekSlotOptionsSchema,
      handle: ({ context, actor, query }) =>
        getWeekSlotOptions(context, {
          ...query,
          businessId: actor.businessId,
          estHours: DEFAULT_EST_HOURS,
        }),
    }),
    defineRoute({
      method: "POST",
      url: "/v1/jobs",
      summary: "Book a single or repeating job with the business's own client",
      access: "owner",
      body: ownJobInputSchema,
      response: jobDetailSchema,
      handle: ({ context, actor, body }) => createOwnJob(context, actor, body),
    }),
    defineRoute({
      method: "GET",
      url: "/v1/jobs/:id/series-conflicts",
      summary:
        "List the series' other upcoming jobs that need a new time or person",
      access: "owner",
      params: idParamsSchema,
      response: seriesConflictsSchema,
      handle: ({ context, actor, params }) =>
        listSeriesConflicts(context, actor, params.id),
    }),
    defineRoute({
      method: "POST",
      url: "/v1/jobs/:id/end-series",
      summary: "Stop a job from repeating, and remove the booked jobs after it",
      access: "owner",
      params: idParamsSchema,
      response: jobDetailSchema,
      handle: ({ context, actor, params }) =>
        endSeries(context, actor, params.id),
    }),
  ],
  deadlineProcessors: [extendDueSeries],
};
