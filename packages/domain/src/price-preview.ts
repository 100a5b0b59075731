import type { QuotablePriceItem } from "./quotes";

const MAX_FULLY_SELECTED_ITEM_COUNT = 3;

/**
 * Selects the active items that the Prices preview starts with: all of up to three, otherwise
 * those of the first job type. "Other" is passed over, because no client is quoted from it.
 */
export function selectInitialPreviewItems<Item extends QuotablePriceItem>(
  items: readonly Item[],
): Item[] {
  const activeItems = items.filter((item) => item.active);
  if (activeItems.length <= MAX_FULLY_SELECTED_ITEM_COUNT) return activeItems;

  const firstItem = activeItems.find((item) => item.jobType !== "other");

  return activeItems.filter(
    (item) =>
      item.trade === firstItem?.trade && item.jobType === firstItem.jobType,
  );
}
