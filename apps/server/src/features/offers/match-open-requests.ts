import { getExactPointBoxes } from "@doorstep/domain/geo";
import { listCoverage, type ServiceArea } from "@doorstep/domain/matching";
import { sql } from "kysely";
import type { Context } from "../../platform/context";
import { buildBox, matchAny } from "../../platform/database/expressions";
import type { Row } from "../../platform/database/rows";
import { runTransaction } from "../../platform/database/transaction";
import { getBusinessRow } from "../businesses/businesses";
import { findServiceArea } from "../businesses/service-area";
import { matchCandidates } from "../matching/find-matches";
import { loadCandidates } from "../matching/load-candidates";
import { buildMatchableRequest } from "../matching/matchable-request";
import { lockRequest } from "../requests/requests";
import { insertOffers } from "./insert-offers";

async function findUnofferedRequests(
  { db, ports }: Context,
  businessId: string,
  area: ServiceArea,
): Promise<Row<"jobRequests">[]> {
  const boxes = getExactPointBoxes(area.center, area.radiusKm);
  const requests = await db
    .selectFrom("jobRequests")
    .leftJoin("offers", (join) =>
      join
        .onRef("offers.jobRequestId", "=", "jobRequests.id")
        .on("offers.businessId", "=", businessId),
    )
    .selectAll("jobRequests")
    .where("offers.id", "is", null)
    .where("jobRequests.status", "=", sql.lit("open"))
    .where("windowEnd", ">", ports.clock.getNow())
    .where((eb) =>
      eb("targetBusinessId", "is", null).or(
        "targetBusinessId",
        "=",
        businessId,
      ),
    )
    .where((eb) =>
      eb("aiTrade", "=", matchAny(area.trades)).or(
        "selectedTrade",
        "=",
        matchAny(area.trades),
      ),
    )
    .where((eb) =>
      eb.or(
        boxes.map(
          (box) =>
            sql<boolean>`point(address_lng, address_lat) <@ ${buildBox(box)}`,
        ),
      ),
    )
    .execute();

  return requests.filter(
    (request) => listCoverage(buildMatchableRequest(request), area).length > 0,
  );
}

/** Makes offers to a changed business for the open requests that it now matches. */
export async function matchOpenRequests(
  context: Context,
  businessId: string,
): Promise<void> {
  const business = await getBusinessRow(context.db, businessId);
  const area = findServiceArea(business);
  if (!area || business.closedAt) return;

  const requests = await findUnofferedRequests(context, businessId, area);
  if (requests.length === 0) return;

  const now = context.ports.clock.getNow();
  const candidates = await loadCandidates(context.db, [business], {
    jobTypes: requests.flatMap((request) => request.jobTypes),
    estHours: Math.max(...requests.map((request) => request.estHours)),
    window: {
      startMs: now.getTime(),
      endMs: Math.max(
        ...requests.map((request) => request.windowEnd.getTime()),
      ),
    },
  });

  for (const request of requests) {
    const matches = matchCandidates(
      buildMatchableRequest(request),
      candidates,
      now,
    );
    if (matches.length === 0) continue;

    await runTransaction(context, async (tx) => {
      const lockedRequest = await lockRequest(tx, request.id);
      if (lockedRequest?.status === "open")
        await insertOffers(tx, lockedRequest, matches);
    });
  }
}
