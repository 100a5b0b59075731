import { foldText } from "./text-keys";

interface PriceDetails {
  trade: string;
  jobType: string;
  name: string | null;
  unit: string;
  minCents: number;
  maxCents: number;
  calloutFeeCents: number;
  active: boolean;
}

function getNameKey({ trade, jobType, name }: PriceDetails): string {
  return [trade, name === null ? jobType : foldText(name)].join();
}

function getFullKey(item: PriceDetails): string {
  const { jobType, unit, minCents, maxCents, calloutFeeCents, active } = item;

  return [
    getNameKey(item),
    jobType,
    unit,
    minCents,
    maxCents,
    calloutFeeCents,
    active,
  ].join();
}

/**
 * Returns the members of `imported` that repeat a stored item or an earlier member.
 * A stored item that equals no member was edited on one side, so it matches one member by name alone.
 */
export function findDuplicatePrices<Imported extends PriceDetails>(
  stored: readonly PriceDetails[],
  imported: readonly Imported[],
): Set<Imported> {
  const importedKeys = new Set(imported.map(getFullKey));
  const editedCountByName = new Map<string, number>();
  for (const item of stored) {
    if (importedKeys.has(getFullKey(item))) continue;

    const nameKey = getNameKey(item);
    editedCountByName.set(nameKey, (editedCountByName.get(nameKey) ?? 0) + 1);
  }

  const seenKeys = new Set(stored.map(getFullKey));
  const duplicates = new Set<Imported>();
  for (const item of imported) {
    const fullKey = getFullKey(item);
    const nameKey = getNameKey(item);
    const editedCount = editedCountByName.get(nameKey) ?? 0;

    if (seenKeys.has(fullKey)) {
      duplicates.add(item);
    } else if (editedCount > 0) {
      duplicates.add(item);
      editedCountByName.set(nameKey, editedCount - 1);
    }
    seenKeys.add(fullKey);
  }

  return duplicates;
}
