import { getNextJobStatus } from "@doorstep/domain/job-machine";
import { Fragment, useState, type ReactNode } from "react";
import type { Schemas } from "../../platform/runtime";
import { Button } from "../../ui/button";
import { BillFooter } from "../payments/bill-footer";
import { JobActionButton } from "./job-action-button";
import { parseJobState } from "./job-state";
import { hasFirstVisitConflict } from "./job-status";
import { MoveJobSheet } from "./move-job-sheet";

function NewTimeButton({ job }: { job: Schemas["JobDetail"] }): ReactNode {
  const [isMoving, setIsMoving] = useState(false);

  return (
    <>
      <Button label="Choose a new time" onPress={() => setIsMoving(true)} />
      {isMoving && (
        <MoveJobSheet job={job} onClose={() => setIsMoving(false)} />
      )}
    </>
  );
}

/**
 * Returns the footer of Job detail, or null when the job has no next step.
 * The keys keep one status's error or open sheet from carrying over to the next status's buttons.
 */
export function renderNextStep(
  job: Schemas["JobDetail"],
  now: Date,
): ReactNode {
  switch (job.status) {
    case "booked":
      return (
        <Fragment key="booked">
          {hasFirstVisitConflict(job) ? (
            <NewTimeButton job={job} />
          ) : (
            <JobActionButton job={job} action="depart" />
          )}
          <JobActionButton job={job} action="start" variant="quiet" />
        </Fragment>
      );
    case "en_route":
      return (
        <Fragment key="en_route">
          <JobActionButton job={job} action="start" />
          <JobActionButton
            job={job}
            action="report_nobody_home"
            variant="danger"
          />
        </Fragment>
      );
    case "in_progress":
    case "completed":
      return <BillFooter job={job} />;
    case "no_show":
      return (
        getNextJobStatus(parseJobState(job), "correct_to_worked", now) && (
          <Fragment key="no_show">
            <JobActionButton
              job={job}
              action="correct_to_worked"
              variant="secondary"
            />
            <JobActionButton
              job={job}
              action="correct_to_absent"
              variant="quiet"
            />
          </Fragment>
        )
      );
    case "paid":
    case "cancelled":
      return null;
  }
}
