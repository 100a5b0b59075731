import { AUTO_APPROVAL_HOURS } from "@doorstep/domain/approvals";
import type { DateFormat } from "../../platform/format/date-format";
import type { Schemas } from "../../platform/runtime";

/** Says what follows from the approval's status. */
export function describeApproval(
  approval: Schemas["Approval"],
  { formatDayAndTime }: DateFormat,
): string {
  switch (approval.status) {
    case "pending":
      return approval.autoApprovesAt
        ? `Counts as approved with no answer by ${formatDayAndTime(approval.autoApprovesAt)}.`
        : "Payment is requested as soon as they approve.";
    case "approved":
      return approval.answeredAt
        ? "The client agreed to this total."
        : `There was no answer in ${AUTO_APPROVAL_HOURS} hours.`;
    case "declined":
      return "Talk it over, then change the bill or ask again.";
    case "superseded":
      return "The bill changed before the client answered.";
  }
}
