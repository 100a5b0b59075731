import { useState, type ReactNode } from "react";
import { MutationButton } from "../../components/mutation-button";
import { goBack } from "../../platform/navigation";
import { useApi } from "../../platform/runtime";
import { ChipGroup } from "../../ui/chips";
import { Sheet } from "../../ui/sheet";

const DECLINE_REASONS = [
  "Too busy",
  "Too far",
  "Not my kind of work",
  "Price doesn't fit",
  "Not enough detail",
  "Another reason",
];

export function DeclineSheet({
  offerId,
  onClose,
}: {
  offerId: string;
  onClose: () => void;
}): ReactNode {
  const [declineReason, setDeclineReason] = useState("");
  const declineOffer = useApi().useMutation("post", "/v1/offers/{id}/decline", {
    onSuccess() {
      onClose();
      goBack();
    },
  });

  return (
    <Sheet
      title="Decline this offer?"
      onClose={onClose}
      footer={
        <MutationButton
          label="Decline offer"
          variant="destructive"
          blockedBy={declineReason ? undefined : "Choose a reason"}
          mutation={declineOffer}
          onPress={() =>
            declineOffer.mutate({
              params: { path: { id: offerId } },
              body: { declineReason },
            })
          }
        />
      }
    >
      <ChipGroup
        label="Reason"
        hint="The client doesn't see it, and declining never costs you other offers."
        options={DECLINE_REASONS.map((label) => ({ value: label, label }))}
        value={declineReason}
        onChange={setDeclineReason}
      />
    </Sheet>
  );
}
