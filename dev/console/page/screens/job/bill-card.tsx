import { multiplyCents } from "@doorstep/domain/money";
import type { VNode } from "preact";
import { QueryView } from "../../components/query-view";
import { formatAmount } from "../../platform/format";
import { ApprovalNotice } from "./approval-notice";
import { PaymentSection } from "./payment-section";
import { useBill } from "./use-bill";

export function BillCard({ jobId }: { jobId: string }): VNode {
  return (
    <QueryView query={useBill(jobId)}>
      {({ lineItems, taxCents, totalCents, payment }) =>
        lineItems.length > 0 && (
          <section class="card stack tight" aria-label="Bill">
            <h2>Bill</h2>
            {lineItems.map((line) => (
              <div key={line.id} class="split">
                {line.qty === 1 ? line.label : `${line.label} × ${line.qty}`}
                <span>
                  {formatAmount(multiplyCents(line.unitCents, line.qty))}
                </span>
              </div>
            ))}
            {taxCents > 0 && (
              <div class="split">
                Tax <span>{formatAmount(taxCents)}</span>
              </div>
            )}
            <div class="split total">
              Total <span class="amount">{formatAmount(totalCents)}</span>
            </div>
            <ApprovalNotice jobId={jobId} />
            {payment && <PaymentSection payment={payment} />}
          </section>
        )
      }
    </QueryView>
  );
}
