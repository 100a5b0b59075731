import BadgeCheck from "lucide-react-native/icons/badge-check";
import CreditCard from "lucide-react-native/icons/credit-card";
import HandCoins from "lucide-react-native/icons/hand-coins";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Wallet from "lucide-react-native/icons/wallet";
import type { ReactNode } from "react";
import { MutationButton } from "../../components/mutation-button";
import { Screen } from "../../components/screen";
import { useBusiness } from "../../platform/account";
import { goBack } from "../../platform/navigation";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { ListGroup, ListRow } from "../../ui/list-row";
import { Notice } from "../../ui/notice";
import { useLinkPayoutAccount } from "./use-link-payout-account";

function LinkButtons({ isStarted }: { isStarted: boolean }): ReactNode {
  const linkAccount = useLinkPayoutAccount();

  return (
    <>
      <MutationButton
        label={isStarted ? "Finish linking" : "Link payout account"}
        mutation={linkAccount}
        onPress={() => linkAccount.mutate()}
      />
      <Button label="Skip for now" variant="quiet" onPress={goBack} />
    </>
  );
}

export function PayoutsScreen(): ReactNode {
  const { payoutsEnabled, payoutAccountId } = useBusiness();
  const isStarted = payoutAccountId !== null;

  return (
    <Screen
      title="Payout setup"
      footer={
        payoutsEnabled ? (
          <Button label="Done" onPress={goBack} />
        ) : (
          <LinkButtons isStarted={isStarted} />
        )
      }
    >
      {payoutsEnabled ? (
        <EmptyState
          icon={BadgeCheck}
          tone="success"
          title="Payments on"
          message="Your payout account is linked. You can get offers and accept jobs."
        />
      ) : (
        <EmptyState
          icon={Wallet}
          tone="warning"
          title="Payments off"
          message="Until a payout account is linked, you get no offers and can't accept jobs."
        />
      )}
      {isStarted && !payoutsEnabled && (
        <Notice
          tone="primary"
          title="Linking isn't finished"
          message="The payment provider is checking your details, or needs more from you. Payments turn on as soon as it's done."
        />
      )}
      <ListGroup>
        <ListRow
          icon={HandCoins}
          title="No fee per lead"
          subtitle="Offers cost nothing, taken or not."
        />
        <ListRow
          icon={CreditCard}
          title="Clients pay by card"
          subtitle="The money goes to your account."
        />
        <ListRow
          icon={ShieldCheck}
          title="Your bank details stay private"
          subtitle="Only the payment provider has them."
        />
      </ListGroup>
    </Screen>
  );
}
