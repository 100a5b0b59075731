import type { Offer } from "@doorstep/contract/offers";
import { getOfferStatus } from "@doorstep/domain/offer-machine";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import type { InferResult } from "kysely";
import type { Context } from "../../platform/context";
import type { Database } from "../../platform/database/connection";
import { createNotFoundError } from "../../platform/database/rows";
import { buildRequestView, selectRequestViews } from "../requests/request-view";

/** Selects the actor's offers with their requests. `id` and `status` are the request's. */
export function selectOfferViews(db: Database, actor: ProfessionalActor) {
  return selectRequestViews(db)
    .innerJoin("offers", "offers.jobRequestId", "jobRequests.id")
    .leftJoin("jobs", "jobs.offerId", "offers.id")
    .select([
      "offers.id as offerId",
      "offers.status as offerStatus",
      "offers.jobRequestId",
      "offers.businessId",
      "offers.trade",
      "offers.distanceKm",
      "offers.quoteMinCents",
      "offers.quoteMaxCents",
      "offers.sqmRateMinCents",
      "offers.sqmRateMaxCents",
      "offers.taxRatePpm",
      "offers.isCovered",
      "offers.declineReason",
      "offers.createdAt",
      "offers.expiresAt",
      "jobs.id as jobId",
    ])
    .select((eb) => {
      const clientJobCount = eb
        .selectFrom("jobs as clientJobs")
        .select(eb.fn.countAll<number>().as("count"))
        .whereRef("clientJobs.clientId", "=", "jobRequests.clientId");

      return [
        clientJobCount
          .where("clientJobs.status", "in", ["completed", "paid"])
          .as("jobsDoneCount"),
        clientJobCount
          .where("clientJobs.noShowMark", "=", "counted")
          .as("noShowCount"),
      ];
    })
    .where("offers.businessId", "=", actor.businessId);
}

export type OfferViewRow = InferResult<
  ReturnType<typeof selectOfferViews>
>[number];

export function buildOfferView(row: OfferViewRow, now: Date): Offer {
  const { sqmRateMinCents: minCents, sqmRateMaxCents: maxCents } = row;

  return {
    ...row,
    id: row.offerId,
    status: getOfferStatus(
      { status: row.offerStatus, expiresAt: row.expiresAt },
      now,
    ),
    ratePerSqm:
      minCents === null || maxCents === null ? null : { minCents, maxCents },
    plusTax: row.taxRatePpm > 0,
    jobRequest: buildRequestView(row),
    clientRecord: {
      jobsDoneCount: row.jobsDoneCount ?? 0,
      noShowCount: row.noShowCount ?? 0,
    },
  };
}

export async function getOffer(
  { db, ports }: Context,
  actor: ProfessionalActor,
  offerId: string,
): Promise<Offer> {
  const row = await selectOfferViews(db, actor)
    .where("offers.id", "=", offerId)
    .executeTakeFirstOrThrow(createNotFoundError);

  return buildOfferView(row, ports.clock.getNow());
}
