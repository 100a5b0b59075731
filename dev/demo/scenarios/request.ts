import { ApiError } from "@doorstep/contract/api-error";
import { HOUR_MS, MINUTE_MS } from "@doorstep/domain/time";
import { linkMarketplaceClient } from "@doorstep/server/features/contacts/link-marketplace-client";
import { buildIdParams, readBody, type Schemas } from "../../api-client";
import { VALID_CARD_TOKEN } from "../../fakes/fake-payment-provider";
import type { DemoAccount } from "../accounts";
import { DEMO_CENTER, DEMO_OWNER, type Professional } from "../data/businesses";
import type { Homeowner } from "../data/homeowners";
import { JOB_DESCRIPTIONS, type SampleJobType } from "../data/job-descriptions";
import {
  getJobPicture,
  getJobTypeTrade,
  type JobPictureName,
} from "../data/job-pictures";
import { getNearbyPoint } from "../nearby-point";
import type { Scenario, Simulation } from "../simulation";

export interface RequestPlan {
  homeowner: Homeowner;
  jobType: SampleJobType;
  postedMs: number;
  windowStartMs: number;
  windowHours: number;
  extraPicture?: JobPictureName;
  /** Replaces the homeowner's distance from DEMO_CENTER. */
  distanceKm?: number;
  /** Defaults to a valid card. Null posts without one. */
  cardToken?: string | null;
  /** The owner who is to get an offer. Defaults to DEMO_OWNER. */
  owner?: Professional;
}

export interface BookingPlan extends RequestPlan {
  assignee: Professional;
  durationMinutes?: number;
}

export interface BookedJob {
  job: Schemas["Job"];
  assignee: DemoAccount;
  client: DemoAccount;
}

interface PostedRequest {
  requestId: string;
  client: DemoAccount;
}

interface ReceivedOffer extends PostedRequest {
  offerId: string;
  owner: DemoAccount;
}

const RESPONSE_DELAY_MS = 18 * MINUTE_MS;

export async function* postRequest(
  { accounts }: Simulation,
  { homeowner, jobType, cardToken = VALID_CARD_TOKEN, ...plan }: RequestPlan,
): Scenario<PostedRequest> {
  yield plan.postedMs;

  const client = await accounts.getHomeowner(homeowner);
  const pictures = [getJobPicture(jobType)].concat(plan.extraPicture ?? []);
  const windowEndMs = plan.windowStartMs + plan.windowHours * HOUR_MS;
  const { lat, lng } = getNearbyPoint(
    DEMO_CENTER,
    plan.distanceKm ?? homeowner.distanceKm,
    homeowner.bearingRadians,
  );

  const request = await readBody(
    client.api.POST("/v1/client/requests", {
      body: {
        description: JOB_DESCRIPTIONS[jobType],
        photoIds: await Promise.all(
          pictures.map((picture) => client.getPhotoId(picture)),
        ),
        selectedTrade: getJobTypeTrade(jobType),
        addressText: homeowner.addressText,
        addressLat: lat,
        addressLng: lng,
        windowStart: new Date(plan.windowStartMs).toISOString(),
        windowEnd: new Date(windowEndMs).toISOString(),
        cardToken: cardToken ?? undefined,
      },
    }),
  );

  return { requestId: request.id, client };
}

/** Withdraws the request of a scenario that cannot continue, so that restarts do not pile up open requests. */
async function abortRequest(
  { client, requestId }: PostedRequest,
  error: unknown,
): Promise<never> {
  await client.api.POST(
    "/v1/client/requests/{id}/withdraw",
    buildIdParams(requestId),
  );

  throw error;
}

export async function* receiveOffer(
  simulation: Simulation,
  plan: RequestPlan,
): Scenario<ReceivedOffer> {
  const { accounts, server } = simulation;
  const owner = await accounts.getProfessional(plan.owner ?? DEMO_OWNER);
  const request = yield* postRequest(simulation, plan);

  const offer = await server.context.db
    .selectFrom("offers")
    .innerJoin("users", "users.businessId", "offers.businessId")
    .select("offers.id")
    .where("offers.jobRequestId", "=", request.requestId)
    .where("users.id", "=", owner.actor.id)
    .executeTakeFirst();
  if (!offer) {
    const message = `Request ${request.requestId} did not match the business of user ${owner.actor.id}`;

    return abortRequest(request, new ApiError("not_found", { message }));
  }

  return { ...request, offerId: offer.id, owner };
}

export async function* declineOffer(
  simulation: Simulation,
  plan: RequestPlan,
): Scenario {
  const { owner, offerId } = yield* receiveOffer(simulation, plan);

  yield plan.postedMs + RESPONSE_DELAY_MS;
  await owner.api.POST("/v1/offers/{id}/decline", {
    ...buildIdParams(offerId),
    body: { declineReason: "Too busy" },
  });
}

async function acceptFirstSlot(
  { owner, offerId }: ReceivedOffer,
  query: { assigneeId: string; durationMinutes?: number },
): Promise<Schemas["Job"]> {
  const path = { id: offerId };
  const { slots } = await readBody(
    owner.api.GET("/v1/offers/{id}/slots", { params: { path, query } }),
  );
  const slot = slots.find(({ startsBeforeWindow }) => !startsBeforeWindow);
  if (!slot) throw new ApiError("slot_unavailable");

  return readBody(
    owner.api.POST("/v1/offers/{id}/accept", {
      params: { path },
      body: { ...query, slotStart: slot.start },
    }),
  );
}

/** Posts the request and books the assignee's first free slot in its window. */
export async function* bookJob(
  simulation: Simulation,
  plan: BookingPlan,
): Scenario<BookedJob & { offerId: string }> {
  const assignee = await simulation.accounts.getProfessional(plan.assignee);
  const offer = yield* receiveOffer(simulation, plan);

  yield plan.postedMs + RESPONSE_DELAY_MS;
  const job = await acceptFirstSlot(offer, {
    assigneeId: assignee.actor.id,
    durationMinutes: plan.durationMinutes,
  }).catch((error: unknown) => abortRequest(offer, error));

  // The background task that does this is off for older jobs.
  await linkMarketplaceClient(simulation.server.context, job.id);

  return { job, assignee, client: offer.client, offerId: offer.offerId };
}
