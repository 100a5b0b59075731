import { ApiError } from "@doorstep/contract/api-error";
import type { Trade } from "@doorstep/domain/catalog";
import { canTakeJob } from "@doorstep/domain/permissions";
import { isSlotFree } from "@doorstep/domain/slots";
import {
  MINUTE_MS,
  addMilliseconds,
  createInterval,
} from "@doorstep/domain/time";
import type { Transaction } from "../../platform/database/transaction";
import { lockUsers } from "../accounts/users";
import { loadPeople } from "./load-people";
import { getSlotMinutes, type SlotLength } from "./slot-length";

interface SlotClaim extends SlotLength {
  businessId: string;
  assigneeId: string;
  trade: Trade;
  /** Set for a job that exists already. */
  presentAssigneeId?: string;
  slotStart: Date;
  ignoredReservationId?: string;
}

/** A slot that stays free until the transaction ends, because its assignee is locked. */
export interface ClaimedSlot {
  assigneeId: string;
  slotStart: Date;
  slotEnd: Date;
}

/** Locks the assignee and checks that they have the trade and that the slot is free. */
export async function claimSlot(
  tx: Transaction,
  claim: SlotClaim,
): Promise<ClaimedSlot> {
  const { assigneeId, slotStart } = claim;
  await lockUsers(tx, [assigneeId]);

  const people = await loadPeople(tx.db, {
    businessIds: [claim.businessId],
    window: createInterval(slotStart, slotStart),
    ignoredReservationId: claim.ignoredReservationId,
  });
  const assignee = people.find(
    (person) =>
      person.id === assigneeId &&
      canTakeJob(person, claim.trade, claim.presentAssigneeId),
  );
  if (!assignee)
    throw new ApiError("assignee_lacks_trade", { field: "assigneeId" });

  const durationMinutes = getSlotMinutes(claim, assignee.calendar);
  const slotEnd = addMilliseconds(slotStart, durationMinutes * MINUTE_MS);
  if (
    !isSlotFree(
      assignee.calendar,
      createInterval(slotStart, slotEnd),
      tx.now.getTime(),
    )
  ) {
    throw new ApiError("slot_unavailable");
  }

  return { assigneeId, slotStart, slotEnd };
}
