import type { Trade } from "@doorstep/domain/catalog";
import { listCoverage } from "@doorstep/domain/matching";
import type { Row } from "../../platform/database/rows";
import { findServiceArea } from "../businesses/service-area";
import { buildMatchableRequest } from "../matching/matchable-request";
import type { RequestDraft } from "../requests/draft-request";

/** False while the business's current area or trades exclude an offer that it received earlier. */
export function isOfferCovered(
  business: Row<"businesses">,
  request: RequestDraft,
  offerTrade: Trade,
): boolean {
  const area = findServiceArea(business);

  return (
    area !== null &&
    listCoverage(buildMatchableRequest(request), area).some(
      ({ trade }) => trade === offerTrade,
    )
  );
}
