import type { JobStatus } from "@doorstep/domain/job-machine";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import Hourglass from "lucide-react-native/icons/hourglass";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Truck from "lucide-react-native/icons/truck";
import Undo2 from "lucide-react-native/icons/undo-2";
import UserX from "lucide-react-native/icons/user-x";
import Wrench from "lucide-react-native/icons/wrench";
import type { Schemas } from "../../platform/runtime";
import type { Status } from "../../ui/badge";
import { isJobOverdue } from "./job-overdue";

export const STATUS_BY_JOB_STATUS: Record<JobStatus, Status> = {
  booked: { label: "Booked", icon: CalendarCheck, tone: "primary" },
  en_route: { label: "On the way", icon: Truck, tone: "primary" },
  in_progress: { label: "In progress", icon: Wrench, tone: "primary" },
  completed: { label: "Completed, unpaid", icon: Hourglass, tone: "warning" },
  paid: { label: "Paid", icon: CircleCheck, tone: "success" },
  cancelled: { label: "Cancelled", icon: CircleX, tone: "muted" },
  no_show: { label: "No-show", icon: UserX, tone: "danger" },
};

/** A missed confirmation matters only until the professional sets off. */
export function isConfirmationMissed(job: Schemas["Job"]): boolean {
  return job.status === "booked" && job.confirmation === "missed";
}

/** Returns the job's status, followed by anything that needs attention. */
export function listJobBadges(job: Schemas["Job"], now: Date): Status[] {
  const badges = [STATUS_BY_JOB_STATUS[job.status]];
  if (isJobOverdue(job, now))
    badges.push({ label: "Overdue", icon: TriangleAlert, tone: "warning" });
  if (job.needsRescheduling)
    badges.push({
      label: "Needs a new time or person",
      icon: TriangleAlert,
      tone: "warning",
    });
  if (isConfirmationMissed(job))
    badges.push({
      label: "Not confirmed",
      icon: TriangleAlert,
      tone: "warning",
    });
  if (job.paymentStatus === "failed")
    badges.push({ label: "Payment failed", icon: CircleAlert, tone: "danger" });
  if (job.paymentStatus === "refunded")
    badges.push({ label: "Refunded", icon: Undo2, tone: "muted" });

  return badges;
}

/** False where a further visit, and not the job's own time, explains `needsRescheduling`. */
export function hasFirstVisitConflict(job: Schemas["JobDetail"]): boolean {
  return (
    job.needsRescheduling &&
    !job.furtherVisits.some((visit) => visit.needsRescheduling)
  );
}
