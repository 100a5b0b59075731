import { snapToGrid } from "@doorstep/domain/geo";
import {
  canReceiveOffers,
  listCoverage,
  listWorkOptions,
  matchRequest,
  type Match,
  type MatchableRequest,
} from "@doorstep/domain/matching";
import type { Database } from "../../platform/database/connection";
import { buildBox } from "../../platform/database/expressions";
import { findServiceArea } from "../businesses/service-area";
import type { RequestDraft } from "../requests/draft-request";
import {
  CANDIDATE_COLUMNS,
  loadCandidates,
  type Candidate,
  type CandidateBusiness,
} from "./load-candidates";
import { buildMatchableRequest } from "./matchable-request";

export interface BusinessMatch extends Match {
  business: CandidateBusiness;
}

/** Narrows by the bounding-box index, then applies the rules that need no calendar. */
export async function findCoveringBusinesses(
  db: Database,
  request: MatchableRequest,
  targetBusinessId: string | null,
): Promise<CandidateBusiness[]> {
  const { lat, lng } = snapToGrid(request.location);
  const indexedBusinessIds = db
    .selectFrom("serviceAreas")
    .select("businessId")
    .where((eb) =>
      eb.or(
        listWorkOptions(request).map(({ trade }) => eb("trade", "=", trade)),
      ),
    )
    // Overlap with an empty box is several times faster on this index than containment of a point.
    .where(
      "bounds",
      "&&",
      buildBox({ west: lng, east: lng, south: lat, north: lat }),
    );

  const businesses = await db
    .selectFrom("businesses")
    .select(CANDIDATE_COLUMNS)
    .where(
      "id",
      "in",
      targetBusinessId ? [targetBusinessId] : indexedBusinessIds,
    )
    .where("closedAt", "is", null)
    .execute();

  return businesses.filter((business) => {
    const area = findServiceArea(business);

    return (
      canReceiveOffers(business) &&
      area !== null &&
      listCoverage(request, area).length > 0
    );
  });
}

export function matchCandidates(
  request: MatchableRequest,
  candidates: readonly Candidate[],
  now: Date,
): BusinessMatch[] {
  return candidates.flatMap((candidate) => {
    const match = matchRequest(request, candidate, now.getTime());

    return match
      ? {
          business: candidate.business,
          coverage: match.coverage,
          quote: match.quote,
        }
      : [];
  });
}

/** Finds the businesses that `draft` reaches, in three queries. Writes nothing. */
export async function findMatches(
  db: Database,
  draft: RequestDraft,
  now: Date,
): Promise<BusinessMatch[]> {
  const request = buildMatchableRequest(draft);
  const businesses = await findCoveringBusinesses(
    db,
    request,
    draft.targetBusinessId,
  );

  return matchCandidates(
    request,
    await loadCandidates(db, businesses, request),
    now,
  );
}
