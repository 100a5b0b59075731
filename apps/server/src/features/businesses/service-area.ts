import { ApiError } from "@doorstep/contract/api-error";
import { getBoundingBoxes } from "@doorstep/domain/geo";
import type { ServiceArea } from "@doorstep/domain/matching";
import { buildBox } from "../../platform/database/expressions";
import type { Row } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";

type ServiceAreaColumns = Pick<
  Row<"businesses">,
  "trades" | "centerLat" | "centerLng" | "radiusKm"
>;

/** Returns null until onboarding has set both trades and center. */
export function findServiceArea({
  trades,
  centerLat,
  centerLng,
  radiusKm,
}: ServiceAreaColumns): ServiceArea | null {
  if (trades.length === 0 || centerLat === null || centerLng === null)
    return null;

  return { trades, center: { lat: centerLat, lng: centerLng }, radiusKm };
}

export function requireServiceArea(business: ServiceAreaColumns): ServiceArea {
  const area = findServiceArea(business);
  if (!area)
    throw new ApiError("invalid_input", {
      message: "Choose your trades and service area first.",
    });

  return area;
}

export async function indexServiceArea(
  tx: Transaction,
  business: Row<"businesses">,
): Promise<void> {
  await tx.db
    .deleteFrom("serviceAreas")
    .where("businessId", "=", business.id)
    .execute();

  const area = findServiceArea(business);
  if (!area || business.closedAt) return;

  const rows = getBoundingBoxes(area.center, area.radiusKm).flatMap((box) =>
    area.trades.map((trade) => ({
      businessId: business.id,
      trade,
      bounds: buildBox(box),
    })),
  );
  await tx.db.insertInto("serviceAreas").values(rows).execute();
}
