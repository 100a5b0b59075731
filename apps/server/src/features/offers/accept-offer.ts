import { ApiError } from "@doorstep/contract/api-error";
import type { JobDetail } from "@doorstep/contract/jobs";
import type { AcceptOfferInput } from "@doorstep/contract/offers";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import { createInterval, hasOverlap } from "@doorstep/domain/time";
import type { Context } from "../../platform/context";
import type { Row } from "../../platform/database/rows";
import {
  runTransaction,
  type Transaction,
} from "../../platform/database/transaction";
import { lockBusinessForShare } from "../businesses/businesses";
import { getClient } from "../clients/clients";
import { createJob } from "../jobs/create-job";
import { getJobDetail } from "../jobs/get-job-detail";
import { closeRequest } from "../requests/requests";
import { claimSlot } from "../schedule/claim-slot";
import { buildJobDetails } from "./job-details";
import { isOfferCovered } from "./offer-coverage";
import { assertOfferPending, endPendingOffers, getOfferRowFor } from "./offers";

/**
 * This process's running transactions, by request id. Other accepts wait for one here and not on its row lock, where
 * they would occupy every pooled connection. The row lock still decides between processes.
 */
const runningBookings = new Map<string, Promise<unknown>>();

/** Returns the new job's id, or null when another transaction closed the request first. */
async function bookOffer(
  tx: Transaction,
  actor: ProfessionalActor,
  offer: Row<"offers">,
  input: AcceptOfferInput,
): Promise<string | null> {
  const business = await lockBusinessForShare(tx, actor.businessId);

  // The request is locked before the person and the offer, so that concurrent accepts queue on one row.
  const request = await closeRequest(tx, offer.jobRequestId, "booked");
  if (!request) return null;

  assertOfferPending(await getOfferRowFor(tx.db, actor, offer.id), tx.now);
  if (!business.payoutsEnabled) throw new ApiError("payments_off");
  if (!isOfferCovered(business, request, offer.trade))
    throw new ApiError("offer_out_of_area");

  const slot = await claimSlot(tx, {
    ...input,
    businessId: business.id,
    assigneeId: input.assigneeId ?? actor.id,
    trade: offer.trade,
    estHours: request.estHours,
  });
  const window = createInterval(request.windowStart, request.windowEnd);
  if (!hasOverlap(createInterval(slot.slotStart, slot.slotEnd), window))
    throw new ApiError("slot_unavailable");

  await tx.db
    .updateTable("offers")
    .set({ status: "accepted" })
    .where("id", "=", offer.id)
    .execute();
  await endPendingOffers(tx, request.id, { status: "taken" });

  const client = await getClient(tx.db, request.clientId);

  return createJob(
    tx,
    buildJobDetails({ offer, request, client, enteredQuote: input.quote }),
    slot,
    actor.id,
  );
}

function runBooking(
  context: Context,
  actor: ProfessionalActor,
  offer: Row<"offers">,
  input: AcceptOfferInput,
): Promise<string | null> {
  const booking = runTransaction(context, (tx) =>
    bookOffer(tx, actor, offer, input),
  ).finally(() => runningBookings.delete(offer.jobRequestId));
  runningBookings.set(offer.jobRequestId, booking);

  return booking;
}

/** Returns the job of an offer that the business accepted before, or throws the reason why the offer ended. */
async function getAcceptedJobId(
  { db, ports }: Context,
  offer: Row<"offers">,
): Promise<string> {
  if (offer.status !== "accepted")
    assertOfferPending(offer, ports.clock.getNow());

  const job = await db
    .selectFrom("jobs")
    .select("id")
    .where("offerId", "=", offer.id)
    .executeTakeFirstOrThrow(() => new ApiError("offer_taken"));

  return job.id;
}

export async function acceptOffer(
  context: Context,
  actor: ProfessionalActor,
  offerId: string,
  input: AcceptOfferInput,
): Promise<JobDetail> {
  const { db } = context;
  const offer = await getOfferRowFor(db, actor, offerId);

  const concurrentBooking = runningBookings.get(offer.jobRequestId);
  if (concurrentBooking) {
    await Promise.allSettled([concurrentBooking]);

    return acceptOffer(context, actor, offerId, input);
  }

  if (offer.status !== "pending")
    return getJobDetail(db, actor, await getAcceptedJobId(context, offer));

  const jobId =
    (await runBooking(context, actor, offer, input)) ??
    (await getAcceptedJobId(context, await getOfferRowFor(db, actor, offerId)));

  return getJobDetail(db, actor, jobId);
}
