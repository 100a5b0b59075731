import type { ReactNode } from "react";
import { useAccount } from "../../platform/account";
import type { Schemas } from "../../platform/runtime";
import { useNow } from "../../platform/server-time";
import { Notice } from "../../ui/notice";
import { isJobOverdue } from "./job-overdue";
import { hasFirstVisitConflict, isConfirmationMissed } from "./job-status";
import { NoShowNotice } from "./no-show-notice";

function ConflictNotice({ job }: { job: Schemas["JobDetail"] }): ReactNode {
  const { user } = useAccount();
  const subject = hasFirstVisitConflict(job) ? "This job" : "A visit";
  const possessive =
    job.assigneeId === user.id ? "your" : `${job.assigneeName}'s`;

  return (
    <Notice
      tone="warning"
      title={`${subject} clashes with ${possessive} calendar`}
      message={`${job.clientName} still expects it, but its time isn't held and no reminders go out.`}
    />
  );
}

/** Explains the one thing about the job that needs attention, if there is one. */
export function JobNotice({ job }: { job: Schemas["JobDetail"] }): ReactNode {
  const now = useNow();
  if (job.status === "no_show") return <NoShowNotice job={job} />;
  if (job.needsRescheduling) return <ConflictNotice job={job} />;

  if (isJobOverdue(job, now))
    return (
      <Notice
        tone="warning"
        title="This job's time has passed"
        message="If the work is done, start the job to bill it. Otherwise move or cancel it."
      />
    );

  if (isConfirmationMissed(job))
    return (
      <Notice
        tone="warning"
        title={`${job.clientName} hasn't confirmed`}
        message="The job is still booked. Send a message before you set off."
      />
    );

  if (job.cancelledBy === "client")
    return (
      <Notice
        tone="muted"
        title={`${job.clientName} cancelled this job`}
        message="The time is free again."
      />
    );

  return null;
}
