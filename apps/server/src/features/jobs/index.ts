import { idParamsSchema } from "@doorstep/contract/fields";
import {
  jobActionSchema,
  jobDetailSchema,
  jobListQuerySchema,
  jobSchema,
} from "@doorstep/contract/jobs";
import { createPageSchema } from "@doorstep/contract/pagination";
import type { Feature } from "../../platform/feature";
import { defineRoute } from "../../platform/http/route";
import { getCurrentJob, listCurrentJobs } from "./current-jobs";
import { disputeNoShow } from "./dispute-no-show";
import { markAllNoShows } from "./no-show-deadline";
import { performJobAction } from "./perform-job-action";

export const jobsFeature: Feature = {
  routes: [
    defineRoute({
      method: "GET",
      url: "/v1/jobs",
      summary: "List one segment of the jobs that the user may see",
      access: "professional",
      query: jobListQuerySchema,
      response: createPageSchema(jobSchema),
      handle: ({ context, actor, query }) =>
        listCurrentJobs(context, actor, query),
    }),
    defineRoute({
      method: "GET",
      url: "/v1/jobs/:id",
      summary: "Get a job with its timeline",
      access: "professional",
      params: idParamsSchema,
      response: jobDetailSchema,
      handle: ({ context, actor, params }) =>
        getCurrentJob(context, actor, params.id),
    }),
    defineRoute({
      method: "POST",
      url: "/v1/jobs/:id/actions",
      summary: "Move a job to its next status",
      access: "professional",
      params: idParamsSchema,
      body: jobActionSchema,
      response: jobDetailSchema,
      handle: ({ context, actor, params, body }) =>
        performJobAction(context, actor, params.id, body.action),
    }),
    defineRoute({
      method: "GET",
      url: "/v1/client/jobs",
      summary: "List one segment of the client's jobs",
      access: "client",
      query: jobListQuerySchema,
      response: createPageSchema(jobSchema),
      handle: ({ context, actor, query }) =>
        listCurrentJobs(context, actor, query),
    }),
    defineRoute({
      method: "GET",
      url: "/v1/client/jobs/:id",
      summary: "Get one of the client's jobs with its timeline",
      access: "client",
      params: idParamsSchema,
      response: jobDetailSchema,
      handle: ({ context, actor, params }) =>
        getCurrentJob(context, actor, params.id),
    }),
    defineRoute({
      method: "POST",
      url: "/v1/client/jobs/:id/cancel",
      summary: "Cancel a booked job",
      access: "client",
      params: idParamsSchema,
      response: jobDetailSchema,
      handle: ({ context, actor, params }) =>
        performJobAction(context, actor, params.id, "cancel_by_client"),
    }),
    defineRoute({
      method: "POST",
      url: "/v1/client/jobs/:id/dispute-no-show",
      summary: "Dispute a no-show, which suspends its mark and flags support",
      access: "client",
      params: idParamsSchema,
      response: jobDetailSchema,
      handle: ({ context, actor, params }) =>
        disputeNoShow(context, actor, params.id),
    }),
  ],
  deadlineProcessors: [markAllNoShows],
};
