import type { Bill } from "@doorstep/contract/payments";
import type { Actor } from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import type { Row } from "../../platform/database/rows";
import {
  runTransaction,
  type Transaction,
} from "../../platform/database/transaction";
import { lockJobFor } from "../jobs/jobs";
import { getBill } from "./get-bill";
import { findPayment } from "./payments";

type BillChange = (
  tx: Transaction,
  job: Row<"jobs">,
  payment: Row<"payments"> | undefined,
) => Promise<void>;

/** Runs `applyChange` under the job's lock and returns the resulting bill. */
export function changeBill(
  context: Context,
  actor: Actor,
  jobId: string,
  applyChange: BillChange,
): Promise<Bill> {
  return runTransaction(context, async (tx) => {
    const job = await lockJobFor(tx, actor, jobId);
    await applyChange(tx, job, await findPayment(tx.db, jobId));

    return getBill(tx.db, actor, jobId);
  });
}
