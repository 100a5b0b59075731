import { ApiError } from "@doorstep/contract/api-error";
import type { JobStatus } from "@doorstep/domain/job-machine";

/** The statuses that a job can reach without the caller's knowledge. */
const MESSAGE_BY_STATUS: Partial<Record<JobStatus, string>> = {
  cancelled: "This job has been cancelled.",
  no_show: "This job has been marked as a no-show.",
};

/** The error for a command that a job in `status` does not allow. */
export function createStatusError(status: JobStatus): ApiError {
  return new ApiError("job_action_not_allowed", {
    message: MESSAGE_BY_STATUS[status],
  });
}
