import { ApiError } from "@doorstep/contract/api-error";
import type { FastifyInstance } from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import { z } from "zod";
import type { DevServer } from "../dev-server";
import {
  DECLINED_CARD_TOKEN,
  VALID_CARD_TOKEN,
} from "../fakes/fake-payment-provider";
import { announceClockChange } from "./announce-clock-change";
import { sendSampleJob } from "./send-sample-job";
import {
  clockInputSchema,
  paymentOutcomeInputSchema,
  sampleJobInputSchema,
  type ConsoleSettings,
} from "./tool-contract";
import { getToolState } from "./tool-state";

export type ConsoleBackend = Pick<
  DevServer,
  "url" | "context" | "fakes" | "advanceClock"
>;

const attachmentParamsSchema = z.object({
  sequence: z.coerce.number(),
  index: z.coerce.number(),
});

export function registerToolRoutes(
  fastify: FastifyInstance,
  backend: ConsoleBackend,
): void {
  const app = fastify.withTypeProvider<ZodTypeProvider>();
  const { context, fakes } = backend;

  app.get("/dev/settings", (): ConsoleSettings => ({
    apiUrl: context.settings.publicUrl,
    testCards: [
      { token: VALID_CARD_TOKEN, label: "Test card that works" },
      { token: DECLINED_CARD_TOKEN, label: "Test card that is declined" },
    ],
  }));

  app.get("/dev/state", () => getToolState(context.db, fakes));

  app.get(
    "/dev/mails/:sequence/attachments/:index",
    { schema: { params: attachmentParamsSchema } },
    ({ params }, reply) => {
      const attachment = fakes.mailer.findMessage(params.sequence)
        ?.attachments?.[params.index];
      if (!attachment) throw new ApiError("not_found");

      return reply
        .type(attachment.contentType)
        .header("content-disposition", "attachment")
        .send(attachment.content);
    },
  );

  app.post(
    "/dev/sample-jobs",
    { schema: { body: sampleJobInputSchema } },
    ({ body }) => sendSampleJob(backend, body),
  );

  app.post(
    "/dev/clock/advance",
    { schema: { body: clockInputSchema } },
    async ({ body }) => {
      await backend.advanceClock(body.durationMs);
      await announceClockChange(context);

      return {};
    },
  );

  app.post(
    "/dev/payments/next-outcome",
    { schema: { body: paymentOutcomeInputSchema } },
    ({ body }) => {
      fakes.paymentProvider.nextOutcome = body.outcome;

      return {};
    },
  );

  app.post("/dev/payments/confirm", { schema: { body: z.object({}) } }, () => {
    for (const attemptId of fakes.paymentProvider.listPendingAttemptIds())
      fakes.paymentProvider.completeClientAction(attemptId);

    return {};
  });
}
