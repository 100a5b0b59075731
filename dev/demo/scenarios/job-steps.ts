/** The steps of a job after booking. `variant` varies amounts and texts from job to job. */
import { getJobTypeLabel } from "@doorstep/domain/catalog";
import { HOUR_MS, MINUTE_MS } from "@doorstep/domain/time";
import { buildIdParams } from "../../api-client";
import { getCyclicItem } from "../cycle";
import { BUSINESS_RATINGS, CLIENT_RATINGS } from "../data/reviews";
import type { Scenario } from "../simulation";
import type { BookedJob } from "./request";

export type AssignedJob = Omit<BookedJob, "client">;

/** Where a total lies between the quote's minimum (0) and maximum (1). */
const QUOTE_POSITIONS = [0.4, 0.8, 0.2, 0.6, 1, 0.5, 0.3, 1.2, 0.7, 0.1, 0.9];
const MATERIALS_SHARE = 0.2;

function roundToDollars(cents: number): number {
  return Math.round(cents / 100) * 100;
}

export async function addLineItem(
  { job, assignee }: AssignedJob,
  label: string,
  unitCents: number,
): Promise<void> {
  await assignee.api.PUT("/v1/jobs/{id}/line-items/{lineItemId}", {
    params: { path: { id: job.id, lineItemId: crypto.randomUUID() } },
    body: { label, qty: 1, unitCents },
  });
}

async function* confirmJob({ job, client }: BookedJob): Scenario {
  if (job.status !== "booked" || job.confirmation !== "pending") return;

  yield Date.parse(job.slotStart) - 23 * HOUR_MS;
  await client.api.POST("/v1/client/jobs/{id}/confirm", {
    ...buildIdParams(job.id),
    body: { slotStart: job.slotStart },
  });
}

export async function* startJob({ job, assignee }: AssignedJob): Scenario {
  yield Date.parse(job.slotStart) + 4 * MINUTE_MS;
  await assignee.api.POST("/v1/jobs/{id}/actions", {
    ...buildIdParams(job.id),
    body: { action: "start" },
  });
}

/** Takes a marketplace job from booked to a requested payment. */
export async function* workJob(booking: BookedJob, variant: number): Scenario {
  const { job, assignee } = booking;
  yield* confirmJob(booking);
  yield* startJob(booking);

  const totalCents = roundToDollars(
    job.quoteMinCents +
      (job.quoteMaxCents - job.quoteMinCents) *
        getCyclicItem(QUOTE_POSITIONS, variant),
  );
  const materialsCents = roundToDollars(totalCents * MATERIALS_SHARE);
  const laborLabel = `${getJobTypeLabel(job.jobType)}: callout and labor`;

  yield Date.parse(job.slotEnd) - 7 * MINUTE_MS;
  await addLineItem(booking, laborLabel, totalCents - materialsCents);
  await addLineItem(booking, "Parts and materials", materialsCents);
  await assignee.api.POST("/v1/jobs/{id}/complete", buildIdParams(job.id));
}

export async function* rateBusiness(
  { job, client }: BookedJob,
  variant: number,
): Scenario {
  yield Date.parse(job.slotEnd) + 3 * HOUR_MS;
  await client.api.POST("/v1/client/jobs/{id}/ratings", {
    ...buildIdParams(job.id),
    body: getCyclicItem(BUSINESS_RATINGS, variant),
  });
}

export async function* workAndRateJob(
  booking: BookedJob,
  variant: number,
): Scenario {
  yield* workJob(booking, variant);
  yield* rateBusiness(booking, variant);

  await booking.assignee.api.POST("/v1/jobs/{id}/ratings", {
    ...buildIdParams(booking.job.id),
    body: getCyclicItem(CLIENT_RATINGS, variant),
  });
}
