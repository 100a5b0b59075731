import { getJobTypeLabel, getTradeLabel } from "@doorstep/domain/catalog";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleOff from "lucide-react-native/icons/circle-off";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useBusiness } from "../../platform/account";
import { useMoneyFormat } from "../../platform/format/use-format";
import type { Schemas } from "../../platform/runtime";
import { StatusBadge } from "../../ui/badge";
import { Card } from "../../ui/card";
import { Icon } from "../../ui/icon";
import { Column, Row } from "../../ui/layout";
import { Text } from "../../ui/text";
import { SPACING } from "../../ui/tokens";
import { Touchable } from "../../ui/touchable";
import { PRICE_UNIT_LABELS, getPriceItemName } from "./price-labels";

interface PriceItemCardProps {
  item: Schemas["PriceItem"];
  leading?: ReactNode;
  onEdit: () => void;
}

export function PriceItemCard({
  item,
  leading,
  onEdit,
}: PriceItemCardProps): ReactNode {
  const { formatMoney, formatMoneyRange } = useMoneyFormat();
  const hasOtherTrades = useBusiness().trades.some(
    (trade) => trade !== item.trade,
  );
  const details = [
    hasOtherTrades && getTradeLabel(item.trade),
    item.name !== null && getJobTypeLabel(item.jobType),
    item.jobType === "other" && "Never quoted",
    item.calloutFeeCents > 0 && `${formatMoney(item.calloutFeeCents)} callout`,
  ].filter(Boolean);

  return (
    <Card isFlush>
      <Row gap="none" align="stretch">
        {leading}
        <Touchable
          accessibilityHint="Edits this price"
          onPress={onEdit}
          style={styles.editButton}
        >
          <Column gap="none" fill>
            <Text variant="strong">{getPriceItemName(item)}</Text>
            <Text variant="heading" color={item.active ? "text" : "muted"}>
              {formatMoneyRange(item.minCents, item.maxCents)}
              <Text variant="secondary"> {PRICE_UNIT_LABELS[item.unit]}</Text>
            </Text>
            {details.length > 0 && (
              <Text variant="secondary">{details.join(" · ")}</Text>
            )}
          </Column>
          {item.active ? (
            <Icon glyph={ChevronRight} />
          ) : (
            <StatusBadge label="Off" icon={CircleOff} tone="muted" />
          )}
        </Touchable>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  editButton: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.md,
  },
});
