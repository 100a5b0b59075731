import { multiplyCents } from "@doorstep/domain/money";
import { randomUUID } from "expo-crypto";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import {
  useMoneyFormat,
  useNumberFormat,
} from "../../platform/format/use-format";
import type { Schemas } from "../../platform/runtime";
import { Button } from "../../ui/button";
import { Icon } from "../../ui/icon";
import { Row } from "../../ui/layout";
import { ListGroup, ListRow } from "../../ui/list-row";
import { Text } from "../../ui/text";
import { LineItemSheet } from "./line-item-sheet";
import { TotalsSummary } from "./totals-summary";
import type { BillProps } from "./use-bill";

function LineItemRow({
  lineItem: { label, qty, unitCents },
  onPress,
}: {
  lineItem: Schemas["LineItem"];
  onPress: (() => void) | undefined;
}): ReactNode {
  const { formatExactMoney } = useMoneyFormat();
  const { formatNumber } = useNumberFormat();

  return (
    <ListRow
      title={label}
      subtitle={
        qty === 1
          ? undefined
          : `${formatNumber(qty)} × ${formatExactMoney(unitCents)}`
      }
      trailing={
        <Row gap="xs">
          <Text>{formatExactMoney(multiplyCents(unitCents, qty))}</Text>
          {onPress && <Icon glyph={ChevronRight} />}
        </Row>
      }
      onPress={onPress}
    />
  );
}

export function LineItemList({ job, bill }: BillProps): ReactNode {
  // A new line gets its id when the sheet opens, so that saving it twice adds it once.
  const [openLineItemId, setOpenLineItemId] = useState<string | null>(null);

  return (
    <>
      {bill.lineItems.length > 0 && (
        <ListGroup>
          {bill.lineItems.map((lineItem) => (
            <LineItemRow
              key={lineItem.id}
              lineItem={lineItem}
              onPress={
                bill.isEditable
                  ? () => setOpenLineItemId(lineItem.id)
                  : undefined
              }
            />
          ))}
          <TotalsSummary totals={bill} taxRatePpm={bill.taxRatePpm} />
        </ListGroup>
      )}
      {bill.isEditable && (
        <Button
          label="Add line item"
          icon={Plus}
          variant="secondary"
          onPress={() => setOpenLineItemId(randomUUID())}
        />
      )}
      {openLineItemId !== null && (
        <LineItemSheet
          job={job}
          bill={bill}
          lineItemId={openLineItemId}
          onClose={() => setOpenLineItemId(null)}
        />
      )}
    </>
  );
}
