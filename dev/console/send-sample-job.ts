import { randomBytes } from "node:crypto";
import { sample } from "es-toolkit/array";
import { createApiClient, readBody } from "../api-client";
import { OTHER_HOMEOWNERS } from "../demo/data/homeowners";
import { JOB_DESCRIPTIONS } from "../demo/data/job-descriptions";
import { getJobPicture, getJobTypeTrade } from "../demo/data/job-pictures";
import { uploadPicture } from "../demo/pictures";
import { signUpHomeowner } from "../demo/sign-in";
import type { DevServer } from "../dev-server";
import { VALID_CARD_TOKEN } from "../fakes/fake-payment-provider";
import { planSampleJob } from "./plan-sample-job";
import type { SampleJob, SampleJobInput } from "./tool-contract";

type Backend = Pick<DevServer, "url" | "context" | "fakes">;

async function createHomeownerToken(backend: Backend): Promise<string> {
  const session = await signUpHomeowner(backend, {
    email: `homeowner-${randomBytes(3).toString("hex")}@example.com`,
    firstName: sample(OTHER_HOMEOWNERS).firstName,
  });

  return session.token;
}

/** Posts a request that matches the business, through the client API. */
export async function sendSampleJob(
  backend: Backend,
  input: SampleJobInput,
): Promise<SampleJob> {
  const { jobType, areaSqm, addressText, location, window } =
    await planSampleJob(backend.context, input.businessId);
  const token = input.token ?? (await createHomeownerToken(backend));
  const api = createApiClient(backend.url, () => token);

  const request = await readBody(
    api.POST("/v1/client/requests", {
      body: {
        description: JOB_DESCRIPTIONS[jobType],
        photoIds: [await uploadPicture(api, getJobPicture(jobType))],
        selectedTrade: getJobTypeTrade(jobType),
        areaSqm,
        addressText,
        addressLat: location.lat,
        addressLng: location.lng,
        windowStart: new Date(window.startMs).toISOString(),
        windowEnd: new Date(window.endMs).toISOString(),
        cardToken: VALID_CARD_TOKEN,
      },
    }),
  );

  return { requestId: request.id, token };
}
