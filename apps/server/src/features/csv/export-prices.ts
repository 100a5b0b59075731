import { getJobTypeLabel, getTradeLabel } from "@doorstep/domain/catalog";
import type { ProfessionalActor } from "@doorstep/domain/permissions";
import type { PriceUnit } from "@doorstep/domain/quotes";
import type { Database } from "../../platform/database/connection";
import { getBusinessRow } from "../businesses/businesses";
import { listAllPriceItems } from "../prices/import-price-items";
import { formatAmountCell, writeCsv } from "./write-csv";

const UNIT_LABELS: Record<PriceUnit, string> = {
  job: "Per job",
  hour: "Per hour",
  sqm: "Per m²",
};

export async function exportPrices(
  db: Database,
  actor: ProfessionalActor,
): Promise<string> {
  const { currency } = await getBusinessRow(db, actor.businessId);

  return writeCsv(await listAllPriceItems(db, actor), {
    Name: (item) => item.name,
    Trade: (item) => getTradeLabel(item.trade),
    "Job type": (item) => getJobTypeLabel(item.jobType),
    Unit: (item) => UNIT_LABELS[item.unit],
    "Lowest price": (item) => formatAmountCell(item.minCents, currency),
    "Highest price": (item) => formatAmountCell(item.maxCents, currency),
    "Callout fee": (item) => formatAmountCell(item.calloutFeeCents, currency),
    Currency: () => currency,
    Active: (item) => (item.active ? "Yes" : "No"),
  });
}
