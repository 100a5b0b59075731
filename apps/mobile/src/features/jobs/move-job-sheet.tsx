import type { ReactNode } from "react";
import { useApi, type Schemas } from "../../platform/runtime";
import { describeClientNotice } from "./client-notice";
import { useSetJob } from "./job-queries";
import { JobSlotSheet } from "./job-slot-sheet";

function getHint(job: Schemas["JobDetail"]): string {
  const clientNotice = describeClientNotice(job);

  return job.seriesId === null
    ? clientNotice
    : `Only this visit moves. The others keep their times. ${clientNotice}`;
}

export function MoveJobSheet({
  job,
  onClose,
}: {
  job: Schemas["JobDetail"];
  onClose: () => void;
}): ReactNode {
  const moveJob = useApi().useMutation("post", "/v1/jobs/{id}/move", {
    onSuccess: useSetJob(),
  });

  return (
    <JobSlotSheet
      title="Move job"
      hint={getHint(job)}
      confirmPrefix="Move to"
      jobId={job.id}
      initialDay={job.slotStart}
      mutation={moveJob}
      onConfirm={(choice) =>
        moveJob.mutate(
          { params: { path: { id: job.id } }, body: choice },
          { onSuccess: onClose },
        )
      }
      onClose={onClose}
    />
  );
}
