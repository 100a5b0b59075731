import type { VNode } from "preact";
import type { Schemas } from "../../../api-client";

type Status = Schemas["Job"]["status"] | Schemas["ClientJobRequest"]["status"];

const BADGES: Record<Status, { label: string; tone: string }> = {
  open: { label: "Finding a pro", tone: "info" },
  withdrawn: { label: "Withdrawn", tone: "neutral" },
  expired: { label: "Expired", tone: "neutral" },
  booked: { label: "Booked", tone: "info" },
  en_route: { label: "On the way", tone: "info" },
  in_progress: { label: "In progress", tone: "info" },
  completed: { label: "Completed, unpaid", tone: "warning" },
  paid: { label: "Paid", tone: "success" },
  cancelled: { label: "Cancelled", tone: "neutral" },
  no_show: { label: "No-show", tone: "danger" },
};

export function StatusBadge({ status }: { status: Status }): VNode {
  const { label, tone } = BADGES[status];

  return <span class={`badge ${tone}`}>{label}</span>;
}
