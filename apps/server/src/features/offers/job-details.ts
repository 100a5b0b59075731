import { ApiError } from "@doorstep/contract/api-error";
import type { CentsRange } from "@doorstep/domain/quotes";
import { upperFirst } from "es-toolkit";
import type { Row } from "../../platform/database/rows";
import type { JobDetails } from "../jobs/create-job";

interface AcceptedOffer {
  offer: Row<"offers">;
  request: Row<"jobRequests">;
  client: Row<"clients">;
  /** Used only when the offer has no quote. */
  enteredQuote: CentsRange | undefined;
}

/** Copies client, address, trade and quote onto the job, so that it does not depend on its offer. */
export function buildJobDetails({
  offer,
  request,
  client,
  enteredQuote,
}: AcceptedOffer): JobDetails {
  const quoteMinCents = offer.quoteMinCents ?? enteredQuote?.minCents;
  const quoteMaxCents = offer.quoteMaxCents ?? enteredQuote?.maxCents;
  if (quoteMinCents === undefined || quoteMaxCents === undefined)
    throw new ApiError("quote_required", { field: "quote" });

  return {
    offerId: offer.id,
    businessId: offer.businessId,
    clientId: client.id,
    clientName: client.firstName,
    trade: offer.trade,
    jobType: offer.jobType,
    title: upperFirst(request.aiIssue),
    description: request.description,
    photoIds: request.photoIds,
    distanceKm: offer.distanceKm,
    addressText: request.addressText,
    ...(request.hasExactLocation && {
      addressLat: request.addressLat,
      addressLng: request.addressLng,
    }),
    windowStart: request.windowStart,
    windowEnd: request.windowEnd,
    quoteMinCents,
    quoteMaxCents,
    isQuoteFromOffer: offer.quoteMaxCents !== null,
    taxRatePpm: offer.taxRatePpm,
  };
}
