import { idParamsSchema } from "@doorstep/contract/fields";
import { confirmJobSchema, jobDetailSchema } from "@doorstep/contract/jobs";
import type { Feature } from "../../platform/feature";
import { defineRoute } from "../../platform/http/route";
import { confirmJob } from "./confirm-job";
import { markMissedConfirmations } from "./mark-missed-confirmations";
import { publishDueReminders } from "./publish-reminders";

export const remindersFeature: Feature = {
  routes: [
    defineRoute({
      method: "POST",
      url: "/v1/client/jobs/:id/confirm",
      summary: "Confirm the time of a booked job",
      access: "client",
      params: idParamsSchema,
      body: confirmJobSchema,
      response: jobDetailSchema,
      handle: ({ context, actor, params, body }) =>
        confirmJob(context, actor, params.id, body.slotStart),
    }),
  ],
  deadlineProcessors: [publishDueReminders, markMissedConfirmations],
};
