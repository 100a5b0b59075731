import { getJobTypeLabel, type JobType } from "@doorstep/domain/catalog";
import type { PriceUnit } from "@doorstep/domain/quotes";

export const PRICE_UNIT_LABELS: Record<PriceUnit, string> = {
  job: "per job",
  hour: "per hour",
  sqm: "per m²",
};

export function getPriceItemName(item: {
  name: string | null;
  jobType: JobType;
}): string {
  return item.name ?? getJobTypeLabel(item.jobType);
}
