/** Inserts finished records at any past time, which through the API would take a clock change and many calls each. */
import { DAY_MS, HOUR_MS } from "@doorstep/domain/time";
import { START_TIME } from "../harness/start-time";
import { getAddressAtDistance, getJanuaryTime } from "./requests";

function insertRow(system, table, values) {
  return system.server.context.db
    .insertInto(table)
    .values(values)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Inserts a one-hour leak repair, 12 km from CENTER, for Monday 08:00-17:00, that reached nobody. */
export function insertPastRequest(system, client, fields = {}) {
  return insertRow(system, "jobRequests", {
    clientId: client.id,
    status: "expired",
    description: "The sink leaks.",
    photoIds: [],
    selectedTrade: "plumbing",
    aiTrade: "plumbing",
    aiIssue: "leaking sink trap",
    aiConfidence: 0.82,
    estHours: 1,
    jobTypes: ["leak_repair"],
    addressText: "14 Alder Street",
    ...getAddressAtDistance(12),
    hasExactLocation: true,
    windowStart: getJanuaryTime("08:00"),
    windowEnd: getJanuaryTime("17:00"),
    postedAt: START_TIME,
    ...fields,
  });
}

export async function insertPastOffer(
  system,
  { owner, client, time = START_TIME, ...fields },
) {
  const request = await insertPastRequest(system, client, { postedAt: time });

  return insertRow(system, "offers", {
    jobRequestId: request.id,
    businessId: owner.business.id,
    status: "accepted",
    trade: "plumbing",
    jobType: "leak_repair",
    distanceKm: 12,
    taxRatePpm: 0,
    createdAt: time,
    expiresAt: new Date(Date.parse(time) + DAY_MS),
    expiryCause: "timeout",
    ...fields,
  });
}

/**
 * Inserts a job at `time` with a quote of 15,000-20,000 cents: a marketplace job with `client`, else an
 * own-client job. Unless `status` says otherwise, it is paid at `time`, and `payment` overrides that payment.
 */
export async function insertPastJob(
  system,
  { owner, client, time = START_TIME, payment, ...fields },
) {
  const offer =
    client && (await insertPastOffer(system, { owner, client, time }));
  const job = await insertRow(system, "jobs", {
    offerId: offer?.id,
    businessId: owner.business.id,
    assigneeId: owner.id,
    clientId: client?.id,
    status: "paid",
    slotStart: time,
    slotEnd: new Date(Date.parse(time) + HOUR_MS),
    trade: "plumbing",
    jobType: "leak_repair",
    title: "Leaking sink trap",
    clientName: "Maya",
    addressText: "14 Alder Street",
    quoteMinCents: 15000,
    quoteMaxCents: 20000,
    isQuoteFromOffer: Boolean(offer),
    taxRatePpm: 0,
    createdAt: time,
    ...fields,
  });

  if (job.status === "paid") {
    await insertRow(system, "payments", {
      jobId: job.id,
      businessId: owner.business.id,
      status: "succeeded",
      method: client ? "card" : "cash",
      amountCents: 18000,
      currency: "USD",
      requestedAt: time,
      paidAt: time,
      ...payment,
    });
  }

  return job;
}
