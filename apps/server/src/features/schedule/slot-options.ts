import { ApiError } from "@doorstep/contract/api-error";
import type { SlotOptions, SlotQuery } from "@doorstep/contract/schedule";
import type { Trade } from "@doorstep/domain/catalog";
import { canTakeJob } from "@doorstep/domain/permissions";
import { listFreeSlots } from "@doorstep/domain/slots";
import type { Context } from "../../platform/context";
import { loadPeople, type PeopleQuery } from "./load-people";
import { getSlotMinutes, type SlotLength } from "./slot-length";

export interface SlotSearch
  extends SlotQuery, SlotLength, Omit<PeopleQuery, "businessIds"> {
  businessId: string;
  trade: Trade;
  /** Set for a job that exists already. */
  presentAssigneeId?: string;
  /** Limits the result to this person, so that it reveals no other calendar. */
  onlyPersonId?: string;
}

/**
 * Lists the free slots that overlap `window`, those that start inside it first. Without `assigneeId`
 * they are the owner's or, if the owner has none, those of the first member who has some.
 */
export async function getSlotOptions(
  { db, ports }: Context,
  search: SlotSearch,
): Promise<SlotOptions> {
  const { window, onlyPersonId } = search;
  const nowMs = ports.clock.getNow().getTime();
  const allPeople = await loadPeople(db, {
    ...search,
    businessIds: [search.businessId],
  });

  const people = allPeople
    .filter((person) => !onlyPersonId || person.id === onlyPersonId)
    .filter((person) =>
      canTakeJob(person, search.trade, search.presentAssigneeId),
    )
    .map(({ id, displayName, calendar }) => {
      const durationMinutes = getSlotMinutes(search, calendar);
      const slots = listFreeSlots(calendar, { window, durationMinutes, nowMs });

      return {
        id,
        displayName,
        durationMinutes,
        slots,
        hasFreeSlot: slots.length > 0,
      };
    });

  const assignee = search.assigneeId
    ? people.find((person) => person.id === search.assigneeId)
    : (people.find((person) => person.hasFreeSlot) ?? people[0]);
  if (!assignee)
    throw new ApiError("assignee_lacks_trade", { field: "assigneeId" });

  const slots = assignee.slots
    .map(({ startMs, endMs }) => ({
      start: new Date(startMs),
      end: new Date(endMs),
      startsBeforeWindow: startMs < window.startMs,
    }))
    .sort(
      (first, second) =>
        Number(first.startsBeforeWindow) - Number(second.startsBeforeWindow),
    );

  return {
    assigneeId: assignee.id,
    durationMinutes: assignee.durationMinutes,
    slots,
    people,
  };
}
