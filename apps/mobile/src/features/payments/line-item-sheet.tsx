import { calculateTotals } from "@doorstep/domain/billing";
import { multiplyCents, type LineAmount } from "@doorstep/domain/money";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { FormSheet } from "../../components/forms/form-sheet";
import { MutationButton } from "../../components/mutation-button";
import { useApi, type Schemas } from "../../platform/runtime";
import { Column } from "../../ui/layout";
import { LineItemFields } from "./line-item-fields";
import {
  getDefaultValues,
  getDraftAmount,
  lineItemFormSchema,
} from "./line-item-form";
import { QuoteRule } from "./quote-rule";
import { AmountRow } from "./totals-summary";
import { useSetBill, type BillProps } from "./use-bill";

function DraftTotals({
  job,
  bill,
  draft,
}: BillProps & { draft: LineAmount & { id: string } }): ReactNode {
  const otherLineItems = bill.lineItems.filter(({ id }) => id !== draft.id);
  const totals = calculateTotals([...otherLineItems, draft], bill.taxRatePpm);

  return (
    <Column gap="sm">
      <AmountRow
        label="This line"
        cents={multiplyCents(draft.unitCents, draft.qty)}
      />
      <AmountRow
        label={bill.taxRatePpm > 0 ? "New total with tax" : "New total"}
        cents={totals.totalCents}
        isTotal
      />
      <QuoteRule job={job} bill={bill} totals={totals} />
    </Column>
  );
}

function RemoveLineItemButton({
  lineItem,
  onRemoved,
}: {
  lineItem: Schemas["LineItem"];
  onRemoved: () => void;
}): ReactNode {
  const setBill = useSetBill();
  const removal = useApi().useMutation(
    "delete",
    "/v1/jobs/{id}/line-items/{lineItemId}",
    {
      onSuccess(bill) {
        onRemoved();
        setBill(bill);
      },
    },
  );
  const path = { id: lineItem.jobId, lineItemId: lineItem.id };

  return (
    <MutationButton
      label="Remove line"
      variant="danger"
      mutation={removal}
      confirmation={{
        title: "Remove this line?",
        message: `“${lineItem.label}” comes off the bill.`,
        confirmLabel: "Yes, remove it",
      }}
      onPress={() => removal.mutate({ params: { path } })}
    />
  );
}

/** Edits the line with `lineItemId`, or adds it if the bill has none. */
export function LineItemSheet({
  job,
  bill,
  lineItemId,
  onClose,
}: BillProps & { lineItemId: string; onClose: () => void }): ReactNode {
  const lineItem = bill.lineItems.find(({ id }) => id === lineItemId);
  const form = useForm({
    resolver: zodResolver(lineItemFormSchema),
    defaultValues: getDefaultValues(lineItem),
  });
  const draft = getDraftAmount(useWatch({ control: form.control }));
  const saveLineItem = useApi().useMutation(
    "put",
    "/v1/jobs/{id}/line-items/{lineItemId}",
    {
      onSuccess: useSetBill(),
    },
  );

  return (
    <FormSheet
      title={lineItem ? "Edit line item" : "New line item"}
      submitLabel={lineItem ? "Save" : "Add to bill"}
      form={form}
      save={(body) =>
        saveLineItem.mutateAsync({
          params: { path: { id: job.id, lineItemId } },
          body,
        })
      }
      onClose={onClose}
    >
      <LineItemFields job={job} bill={bill} form={form} />
      <DraftTotals job={job} bill={bill} draft={{ ...draft, id: lineItemId }} />
      {lineItem && (
        <RemoveLineItemButton lineItem={lineItem} onRemoved={onClose} />
      )}
    </FormSheet>
  );
}
