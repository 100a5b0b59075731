import { router } from "expo-router";
import Wallet from "lucide-react-native/icons/wallet";
import type { ReactNode } from "react";
import { Button } from "../../ui/button";
import { Card } from "../../ui/card";
import { DoorIcon } from "../../ui/icon";
import { Column, Row } from "../../ui/layout";
import { Text } from "../../ui/text";

export function PaymentsOffCard(): ReactNode {
  return (
    <Card>
      <Row gap="md">
        <DoorIcon glyph={Wallet} tone="warning" width={40} />
        <Column gap="none" fill>
          <Text variant="heading">Payments off</Text>
          <Text variant="secondary">
            Link a payout account to get offers and accept jobs.
          </Text>
        </Column>
      </Row>
      <Row wrap>
        <Button label="Accept" isDisabled fill />
        <Button
          label="Set up payouts"
          onPress={() => router.push("/payouts")}
          fill
        />
      </Row>
    </Card>
  );
}
