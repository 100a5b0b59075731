import { sortBy } from "es-toolkit";
import { hash } from "node:crypto";

/** Returns random choices that depend only on `seed` and on the order of the calls. */
export function createRandom(seed) {
  let callCount = 0;

  /** Includes both bounds. */
  function pickInteger(min, max) {
    const bytes = hash("sha256", `${seed}:${callCount++}`, "buffer");

    return min + (bytes.readUInt32BE() % (max - min + 1));
  }

  return {
    pickInteger,
    /** Returns undefined for an empty array. */
    pickItem: (items) => items[pickInteger(0, items.length - 1)],
    shuffleItems(items) {
      const entries = items.map((item) => ({
        item,
        rank: pickInteger(0, 1e9),
      }));

      return sortBy(entries, ["rank"]).map(({ item }) => item);
    },
  };
}
