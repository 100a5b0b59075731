import {
  PAYMENT_METHOD_LABELS,
  RECORDED_PAYMENT_METHODS,
  type RecordedPaymentMethod,
} from "@doorstep/domain/billing";
import { useState, type ReactNode } from "react";
import { MutationButton } from "../../components/mutation-button";
import { useMoneyFormat } from "../../platform/format/use-format";
import { useApi, type Schemas } from "../../platform/runtime";
import { Button } from "../../ui/button";
import { ChipGroup } from "../../ui/chips";
import { Sheet } from "../../ui/sheet";
import { useSetBill } from "./use-bill";

const METHOD_OPTIONS = RECORDED_PAYMENT_METHODS.map((value) => ({
  value,
  label: PAYMENT_METHOD_LABELS[value],
}));

function RecordPaymentSheet({
  bill,
  onClose,
}: {
  bill: Schemas["Bill"];
  onClose: () => void;
}): ReactNode {
  const setBill = useSetBill();
  const total = useMoneyFormat().formatExactMoney(bill.totalCents);
  const [method, setMethod] = useState<RecordedPaymentMethod>("cash");
  const recording = useApi().useMutation(
    "post",
    "/v1/jobs/{id}/payment/record",
    {
      onSuccess(paidBill) {
        onClose();
        setBill(paidBill);
      },
    },
  );

  return (
    <Sheet
      title="Record payment"
      onClose={onClose}
      footer={
        <MutationButton
          label={`Mark ${total} as paid`}
          mutation={recording}
          onPress={() =>
            recording.mutate({
              params: { path: { id: bill.jobId } },
              body: { method, expectedTotalCents: bill.totalCents },
            })
          }
        />
      }
    >
      <ChipGroup
        label="Paid by"
        options={METHOD_OPTIONS}
        value={method}
        onChange={setMethod}
      />
    </Sheet>
  );
}

/** The next step once an own client has the invoice, and before that a shortcut for being paid on the spot. */
export function RecordPaymentButton({
  bill,
}: {
  bill: Schemas["Bill"];
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        label="Record payment"
        variant={bill.payment ? "primary" : "quiet"}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <RecordPaymentSheet bill={bill} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
