import { getJobTypeLabel } from "@doorstep/domain/catalog";
import {
  getCalloutFeeCents,
  selectMatchingItems,
  type CentsRange,
  type PriceUnit,
} from "@doorstep/domain/quotes";
import { uniqBy } from "es-toolkit/array";
import type { Schemas } from "../../platform/runtime";
import { getPriceItemName } from "../prices/price-labels";
import { usePriceList } from "../prices/use-price-list";

const MAX_SUGGESTION_COUNT = 6;

export interface PriceSuggestion extends CentsRange {
  id: string;
  label: string;
  unit: PriceUnit;
}

function useActivePriceItems(searchText: string): Schemas["PriceItem"][] {
  const firstPage = usePriceList(searchText).data?.pages[0];

  return firstPage?.items.filter((item) => item.active) ?? [];
}

function buildSuggestion(item: Schemas["PriceItem"]): PriceSuggestion {
  return { ...item, label: getPriceItemName(item) };
}

/** Lists what the job was quoted from: its matching items and their one callout fee. */
function listJobSuggestions(
  items: Schemas["PriceItem"][],
  job: Schemas["Job"],
): PriceSuggestion[] {
  const jobItems = selectMatchingItems(items, {
    trade: job.trade,
    jobTypes: [job.jobType],
  });
  const suggestions = jobItems.map(buildSuggestion);
  const feeCents = getCalloutFeeCents(jobItems);
  if (feeCents === 0) return suggestions;

  return [
    ...suggestions,
    {
      id: "callout_fee",
      label: "Callout fee",
      unit: "job",
      minCents: feeCents,
      maxCents: feeCents,
    },
  ];
}

/** Suggests price items that match `searchText`, the job's own first, except those named in `usedLabels`. */
export function usePriceSuggestions(
  job: Schemas["Job"],
  searchText: string,
  usedLabels: string[],
): PriceSuggestion[] {
  const searchTerm = searchText.trim().toLowerCase();
  const jobTypeItems = useActivePriceItems(getJobTypeLabel(job.jobType));
  const foundItems = useActivePriceItems(searchTerm);
  const jobSuggestions = listJobSuggestions(
    [...jobTypeItems, ...foundItems],
    job,
  ).filter(({ label }) => label.toLowerCase().includes(searchTerm));

  return uniqBy(
    [...jobSuggestions, ...foundItems.map(buildSuggestion)],
    ({ id }) => id,
  )
    .filter(({ label }) => !usedLabels.includes(label))
    .slice(0, MAX_SUGGESTION_COUNT);
}
