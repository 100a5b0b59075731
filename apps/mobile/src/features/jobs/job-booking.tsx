import { isJobOpen, needsNewTime } from "@doorstep/domain/job-machine";
import Clock from "lucide-react-native/icons/clock";
import UserRound from "lucide-react-native/icons/user-round";
import { useState, type ReactNode } from "react";
import { RowAction } from "../../components/row-action";
import { useIsOwner } from "../../platform/account";
import { useDateFormat } from "../../platform/format/use-format";
import type { Schemas } from "../../platform/runtime";
import { useNow } from "../../platform/server-time";
import { ListGroup, ListRow } from "../../ui/list-row";
import { useTeam } from "../team/use-team";
import { JobAddressRow } from "./job-address";
import { parseJobState } from "./job-state";
import { hasFirstVisitConflict } from "./job-status";
import { MoveJobSheet } from "./move-job-sheet";
import { ReassignSheet } from "./reassign-sheet";

/** A missed confirmation has a notice of its own. */
function describeConfirmation({
  confirmation,
  reminderSent,
  clientName,
}: Schemas["Job"]): string | undefined {
  if (confirmation === "confirmed") return `Confirmed by ${clientName}`;
  if (confirmation === "assumed")
    return "Short notice, so it counts as confirmed";
  if (confirmation !== "pending") return undefined;

  return reminderSent
    ? `Waiting for ${clientName} to confirm`
    : "To be confirmed the day before";
}

function TimeRow({ job }: { job: Schemas["JobDetail"] }): ReactNode {
  const { formatPeriod } = useDateFormat();
  const [isMoving, setIsMoving] = useState(false);

  const content = {
    icon: Clock,
    title: formatPeriod(job.slotStart, job.slotEnd),
  };
  if (job.status !== "booked") return <ListRow {...content} />;

  return (
    <>
      <ListRow
        {...content}
        subtitle={
          hasFirstVisitConflict(job)
            ? "This time isn't held"
            : describeConfirmation(job)
        }
        trailing={<RowAction label="Move" />}
        onPress={() => setIsMoving(true)}
      />
      {isMoving && (
        <MoveJobSheet job={job} onClose={() => setIsMoving(false)} />
      )}
    </>
  );
}

function AssigneeRow({ job }: { job: Schemas["Job"] }): ReactNode {
  const now = useNow();
  const hasMembers = Boolean(useTeam().data?.members.length);
  const [isReassigning, setIsReassigning] = useState(false);

  const content = {
    icon: UserRound,
    title: job.assigneeName,
    subtitle: "Assigned to this job",
  };
  // A job without a slot can be given back to its own assignee, so it needs no member.
  const hasCandidates = hasMembers || job.needsRescheduling;
  if (
    !hasCandidates ||
    !isJobOpen(job) ||
    needsNewTime(parseJobState(job), now)
  )
    return <ListRow {...content} />;

  return (
    <>
      <ListRow
        {...content}
        trailing={<RowAction label="Reassign" />}
        onPress={() => setIsReassigning(true)}
      />
      {isReassigning && (
        <ReassignSheet job={job} onClose={() => setIsReassigning(false)} />
      )}
    </>
  );
}

/** When, where and, for the owner, who. */
export function JobBooking({ job }: { job: Schemas["JobDetail"] }): ReactNode {
  const isOwner = useIsOwner();

  return (
    <ListGroup>
      <TimeRow job={job} />
      {job.addressText !== "" && <JobAddressRow job={job} />}
      {isOwner && <AssigneeRow job={job} />}
    </ListGroup>
  );
}
