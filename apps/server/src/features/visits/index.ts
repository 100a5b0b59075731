import { idParamsSchema } from "@doorstep/contract/fields";
import { jobDetailSchema } from "@doorstep/contract/jobs";
import {
  assigneeOptionsSchema,
  jobSlotQuerySchema,
  moveJobSchema,
  reassignJobSchema,
  visitInputSchema,
  visitParamsSchema,
} from "@doorstep/contract/visits";
import { weekSlotOptionsSchema } from "@doorstep/contract/week-slots";
import type { Feature } from "../../platform/feature";
import { defineRoute } from "../../platform/http/route";
import { removeFurtherVisit, saveFurtherVisit } from "./further-visits";
import { listJobSlots } from "./list-job-slots";
import { moveJob } from "./move-job";
import { getAssigneeOptions, reassignJob } from "./reassign-job";

export const visitsFeature: Feature = {
  routes: [
    defineRoute({
      method: "GET",
      url: "/v1/jobs/:id/slots",
      summary:
        "List a week's free slots for moving a job or for a further visit",
      access: "professional",
      params: idParamsSchema,
      query: jobSlotQuerySchema,
      response: weekSlotOptionsSchema,
      handle: ({ context, actor, params, query }) =>
        listJobSlots(context, actor, params.id, query),
    }),
    defineRoute({
      method: "POST",
      url: "/v1/jobs/:id/move",
      summary: "Move a booked job to another free slot",
      access: "professional",
      params: idParamsSchema,
      body: moveJobSchema,
      response: jobDetailSchema,
      handle: ({ context, actor, params, body }) =>
        moveJob(context, actor, params.id, body),
    }),
    defineRoute({
      method: "GET",
      url: "/v1/jobs/:id/assignees",
      summary: "List who has the job's trade, and whether they are free for it",
      access: "owner",
      params: idParamsSchema,
      response: assigneeOptionsSchema,
      handle: ({ context, actor, params }) =>
        getAssigneeOptions(context, actor, params.id),
    }),
    defineRoute({
      method: "POST",
      url: "/v1/jobs/:id/reassign",
      summary: "Assign an open job to someone else",
      access: "owner",
      params: idParamsSchema,
      body: reassignJobSchema,
      response: jobDetailSchema,
      handle: ({ context, actor, params, body }) =>
        reassignJob(context, actor, params.id, body.assigneeId),
    }),
    defineRoute({
      method: "PUT",
      url: "/v1/jobs/:id/visits/:visitId",
      summary: "Add or move a further visit, under an id that the sender makes",
      access: "professional",
      params: visitParamsSchema,
      body: visitInputSchema,
      response: jobDetailSchema,
      handle: ({ context, actor, params: { id: jobId, visitId }, body }) =>
        saveFurtherVisit(context, actor, { jobId, visitId }, body),
    }),
    defineRoute({
      method: "DELETE",
      url: "/v1/jobs/:id/visits/:visitId",
      summary: "Remove a further visit",
      access: "professional",
      params: visitParamsSchema,
      response: jobDetailSchema,
      handle: ({ context, actor, params: { id: jobId, visitId } }) =>
        removeFurtherVisit(context, actor, { jobId, visitId }),
    }),
  ],
};
