import type { ReactNode } from "react";
import { useIsConnected } from "../../platform/connection";
import {
  useDateFormat,
  useMoneyFormat,
} from "../../platform/format/use-format";
import type { Schemas } from "../../platform/runtime";
import { Button } from "../../ui/button";
import { Notice } from "../../ui/notice";
import { describeApproval } from "./approval-text";
import { BillActionButton } from "./bill-action-button";
import { PaymentNotice } from "./payment-notice";
import { RecordPaymentButton } from "./record-payment-button";
import {
  RequestPaymentButton,
  getRequestLabel,
} from "./request-payment-button";
import { useBill, type BillProps } from "./use-bill";

/** The step before a payment exists: requesting it, or waiting for the client's approval. */
function RequestStep({ job, bill }: BillProps): ReactNode {
  const dateFormat = useDateFormat();
  const total = useMoneyFormat().formatExactMoney(bill.totalCents);
  const approval = bill.approvals.find(
    ({ totalCents }) => totalCents === bill.totalCents,
  );

  if (approval?.status === "pending") {
    return (
      <Notice
        tone="primary"
        title={`Waiting for ${job.clientName} to approve ${total}`}
        message={describeApproval(approval, dateFormat)}
      />
    );
  }

  return (
    <>
      {approval?.status === "declined" && (
        <Notice
          tone="danger"
          title={`${job.clientName} declined ${total}`}
          message={describeApproval(approval, dateFormat)}
        />
      )}
      <RequestPaymentButton job={job} bill={bill} />
    </>
  );
}

/** The next step of a job that is in progress, or completed and unpaid. */
export function BillFooter({ job }: { job: Schemas["Job"] }): ReactNode {
  const isConnected = useIsConnected();
  const { data: bill } = useBill(job.id);
  if (!bill)
    return (
      <Button
        label={getRequestLabel(job)}
        blockedBy={isConnected ? "Loading the bill" : "You're offline"}
      />
    );

  const { payment } = bill;
  const canRetry = payment?.status === "failed" && payment.retriesLeft > 0;
  const canRecord =
    job.offerId === null && bill.totalCents > 0 && !payment?.paidAt;

  return (
    <>
      {payment ? (
        <PaymentNotice job={job} payment={payment} />
      ) : (
        <RequestStep job={job} bill={bill} />
      )}
      {canRetry && (
        <BillActionButton jobId={job.id} action="retry" label="Retry" />
      )}
      {canRecord && <RecordPaymentButton bill={bill} />}
    </>
  );
}
