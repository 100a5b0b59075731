import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useBusiness } from "../../platform/account";
import type { Schemas } from "../../platform/runtime";
import { Button } from "../../ui/button";
import { Row } from "../../ui/layout";
import { OpenChatButton } from "../chat/open-chat-button";
import { AcceptSheet } from "./accept-sheet";
import { DeclineSheet } from "./decline-sheet";

function getBlockingReason(
  offer: Schemas["Offer"],
  payoutsEnabled: boolean,
): string | undefined {
  if (!payoutsEnabled) return "Payments off";

  return offer.isCovered ? undefined : "Outside your service area or trades";
}

/** The footer of a pending offer. */
export function OfferActions({
  offer,
}: {
  offer: Schemas["Offer"];
}): ReactNode {
  const { payoutsEnabled } = useBusiness();
  const [openSheet, setOpenSheet] = useState<"accept" | "decline" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <Button
        label="Accept"
        blockedBy={getBlockingReason(offer, payoutsEnabled)}
        onPress={() => setOpenSheet("accept")}
      />
      {!payoutsEnabled && (
        <Button
          label="Set up payouts"
          variant="secondary"
          onPress={() => router.push("/payouts")}
        />
      )}
      <Row justify="space-between" wrap>
        <Button
          label="Decline"
          variant="danger"
          onPress={() => setOpenSheet("decline")}
        />
        <OpenChatButton
          offerId={offer.id}
          label="Ask a question"
          variant="quiet"
        />
      </Row>
      {openSheet === "accept" && (
        <AcceptSheet offer={offer} onClose={closeSheet} />
      )}
      {openSheet === "decline" && (
        <DeclineSheet offerId={offer.id} onClose={closeSheet} />
      )}
    </>
  );
}
