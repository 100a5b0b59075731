import type { JobDetail } from "@doorstep/contract/jobs";
import type { Actor } from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import type { Row } from "../../platform/database/rows";
import {
  runTransaction,
  type Transaction,
} from "../../platform/database/transaction";
import { getJobDetail } from "./get-job-detail";
import { lockCurrentJobFor } from "./no-show-deadline";

export type JobChange = (tx: Transaction, job: Row<"jobs">) => Promise<void>;

/** Runs `applyChange` under the job's lock and returns the resulting job. */
export function changeJob(
  context: Context,
  actor: Actor,
  jobId: string,
  applyChange: JobChange,
): Promise<JobDetail> {
  return runTransaction(context, async (tx) => {
    await applyChange(tx, await lockCurrentJobFor(tx, actor, jobId));

    return getJobDetail(tx.db, actor, jobId);
  });
}
