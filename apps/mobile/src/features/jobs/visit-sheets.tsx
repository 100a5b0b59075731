import { addDays } from "date-fns/addDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useDateFormat } from "../../platform/format/use-format";
import { useApi, type Schemas } from "../../platform/runtime";
import { ConfirmSheet } from "../../ui/confirm-sheet";
import { describeClientNotice } from "./client-notice";
import { useSetJob } from "./job-queries";
import { JobSlotSheet, type JobSlotSheetProps } from "./job-slot-sheet";

interface VisitSheetProps {
  job: Schemas["JobDetail"];
  visit: Schemas["FurtherVisit"];
  onClose: () => void;
}

function SaveVisitSheet(
  props: Omit<JobSlotSheetProps, "mutation" | "onConfirm"> & {
    visitId: string;
  },
): ReactNode {
  const saveVisit = useApi().useMutation(
    "put",
    "/v1/jobs/{id}/visits/{visitId}",
    { onSuccess: useSetJob() },
  );
  const path = { id: props.jobId, visitId: props.visitId };

  return (
    <JobSlotSheet
      {...props}
      mutation={saveVisit}
      onConfirm={(choice) =>
        saveVisit.mutate(
          { params: { path }, body: choice },
          { onSuccess: props.onClose },
        )
      }
    />
  );
}

/** Opens on the day after the job's last visit, with that visit's length. */
export function AddVisitSheet({
  job,
  onClose,
}: Omit<VisitSheetProps, "visit">): ReactNode {
  // One id for the life of the sheet, so that a retry adds no second visit.
  const [visitId] = useState(randomUUID);
  const { start, end } = job.furtherVisits.at(-1) ?? {
    start: job.slotStart,
    end: job.slotEnd,
  };

  return (
    <SaveVisitSheet
      title="Add a visit"
      hint={`The job has one bill for all its visits. ${describeClientNotice(job)}`}
      confirmPrefix="Add"
      jobId={job.id}
      visitId={visitId}
      initialDay={addDays(start, 1)}
      initialDurationMinutes={differenceInMinutes(end, start)}
      onClose={onClose}
    />
  );
}

export function MoveVisitSheet({
  job,
  visit,
  onClose,
}: VisitSheetProps): ReactNode {
  const { formatPeriod } = useDateFormat();

  return (
    <SaveVisitSheet
      title="Move visit"
      hint={`Planned for ${formatPeriod(visit.start, visit.end)}. ${describeClientNotice(job)}`}
      confirmPrefix="Move to"
      jobId={job.id}
      visitId={visit.id}
      initialDay={visit.start}
      onClose={onClose}
    />
  );
}

export function RemoveVisitSheet({
  job,
  visit,
  onClose,
}: VisitSheetProps): ReactNode {
  const { formatPeriod } = useDateFormat();
  const removeVisit = useApi().useMutation(
    "delete",
    "/v1/jobs/{id}/visits/{visitId}",
    { onSuccess: useSetJob() },
  );

  return (
    <ConfirmSheet
      title="Remove this visit?"
      message={`${formatPeriod(visit.start, visit.end)} is taken off the job. ${describeClientNotice(job)}`}
      confirmLabel="Yes, remove the visit"
      mutation={removeVisit}
      onConfirm={() =>
        removeVisit.mutate({
          params: { path: { id: job.id, visitId: visit.id } },
        })
      }
      onClose={onClose}
    />
  );
}
