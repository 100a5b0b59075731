import type { ReactNode } from "react";
import { MutationButton } from "../../components/mutation-button";
import { useUpdateBusiness } from "../../platform/account";
import { Notice } from "../../ui/notice";

export function OffersPausedNotice(): ReactNode {
  const updateBusiness = useUpdateBusiness();

  return (
    <Notice
      tone="warning"
      title="New offers are paused"
      message="Your booked jobs carry on as usual."
    >
      <MutationButton
        label="Resume offers"
        mutation={updateBusiness}
        onPress={() => updateBusiness.mutate({ body: { offersPaused: false } })}
      />
    </Notice>
  );
}
