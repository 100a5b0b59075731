import { planOfferExpiry } from "@doorstep/domain/offer-machine";
import { sql } from "kysely";
import type { Row } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";
import type { BusinessMatch } from "../matching/find-matches";

/** Inserts one offer per match in one statement, skipping businesses that already have one. `request` must be locked. */
export async function insertOffers(
  tx: Transaction,
  request: Row<"jobRequests">,
  matches: readonly BusinessMatch[],
): Promise<void> {
  if (matches.length === 0) return;

  const { expiresAt, expiryCause } = planOfferExpiry(tx.now, request.windowEnd);
  const terms = matches.map(({ business, coverage, quote }) => ({
    business_id: business.id,
    trade: coverage.trade,
    job_type: coverage.jobTypes[0],
    distance_km: coverage.distanceKm,
    tax_rate_ppm: business.taxRatePpm,
    quote_min_cents: quote.kind === "range" ? quote.minCents : undefined,
    quote_max_cents: quote.kind === "range" ? quote.maxCents : undefined,
    sqm_rate_min_cents:
      quote.kind === "area_needed" ? quote.minCents : undefined,
    sqm_rate_max_cents:
      quote.kind === "area_needed" ? quote.maxCents : undefined,
  }));

  // One JSON parameter avoids PostgreSQL's limit of 65,535 parameters per statement.
  const { rows } = await sql<{ id: string }>`
    insert into offers (
      job_request_id, created_at, expires_at, expiry_cause,
      business_id, trade, job_type, distance_km, tax_rate_ppm,
      quote_min_cents, quote_max_cents, sqm_rate_min_cents, sqm_rate_max_cents
    )
    select
      ${request.id}, ${tx.now}, ${expiresAt}, ${expiryCause},
      business_id, trade, job_type, distance_km, tax_rate_ppm,
      quote_min_cents, quote_max_cents, sqm_rate_min_cents, sqm_rate_max_cents
    from json_populate_recordset(null::offers, ${JSON.stringify(terms)})
    on conflict (job_request_id, business_id) do nothing
    returning id
  `.execute(tx.db);
  if (rows.length === 0) return;

  tx.publishEvent("offers.created", {
    offerIds: rows.map((offer) => offer.id),
  });
  tx.announceChange({ topic: "request", id: request.id });
}
