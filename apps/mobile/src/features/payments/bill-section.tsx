import {
  formatInvoiceNumber,
  getInvoiceKind,
} from "@doorstep/domain/invoice-names";
import { upperFirst } from "es-toolkit/string";
import type { ReactNode } from "react";
import { QueryView } from "../../components/query-view";
import type { Schemas } from "../../platform/runtime";
import { Section } from "../../ui/section";
import { LineItemList } from "./line-item-list";
import { PaymentActions } from "./payment-actions";
import { PaymentNotice } from "./payment-notice";
import { QuoteRule } from "./quote-rule";
import { useBill, type BillProps } from "./use-bill";

function getInvoiceName(
  payment: Schemas["Payment"] | null,
): string | undefined {
  if (!payment?.invoiceNumber) return undefined;

  return `${upperFirst(getInvoiceKind(payment.status))} No. ${formatInvoiceNumber(payment.invoiceNumber)}`;
}

function BillContent({ job, bill }: BillProps): ReactNode {
  const { payment } = bill;
  const isAwaitingApproval = bill.approvals[0]?.status === "pending";

  return (
    <Section title="Bill" hint={getInvoiceName(payment)}>
      {/* Until the job is paid, BillFooter shows this notice. */}
      {payment && job.status === "paid" && (
        <PaymentNotice job={job} payment={payment} />
      )}
      <LineItemList job={job} bill={bill} />
      {bill.isEditable && !isAwaitingApproval && (
        <QuoteRule job={job} bill={bill} totals={bill} />
      )}
      {payment && <PaymentActions job={job} payment={payment} />}
    </Section>
  );
}

export function BillSection({ job }: { job: Schemas["Job"] }): ReactNode {
  const query = useBill(job.id);
  if (job.status === "cancelled" || job.status === "no_show") return null;

  return (
    <QueryView query={query} skeletonCardCount={1}>
      {(bill) => <BillContent job={job} bill={bill} />}
    </QueryView>
  );
}
