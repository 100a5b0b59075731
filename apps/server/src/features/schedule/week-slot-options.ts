import {
  SLOT_SEARCH_DAY_COUNT,
  type WeekSlotOptions,
  type WeekSlotQuery,
} from "@doorstep/contract/week-slots";
import {
  DAY_MS,
  HOUR_MS,
  addMilliseconds,
  createInterval,
} from "@doorstep/domain/time";
import type { Context } from "../../platform/context";
import { getSlotOptions, type SlotSearch } from "./slot-options";

/** The week in which daylight saving time ends is one hour longer. */
const MAX_WEEK_MS = SLOT_SEARCH_DAY_COUNT * DAY_MS + HOUR_MS;

/** Like `getSlotOptions`, for the slots that start in the week beginning at `search.from`. */
export async function getWeekSlotOptions(
  context: Context,
  search: Omit<SlotSearch, "window"> & WeekSlotQuery,
): Promise<WeekSlotOptions> {
  const from = search.from ?? context.ports.clock.getNow();
  const options = await getSlotOptions(context, {
    ...search,
    window: createInterval(from, addMilliseconds(from, MAX_WEEK_MS)),
  });

  return {
    ...options,
    from,
    slots: options.slots.filter((slot) => !slot.startsBeforeWindow),
  };
}
