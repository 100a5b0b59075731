import type { BillTotals } from "@doorstep/domain/billing";
import { formatTaxRate } from "@doorstep/domain/money-format";
import type { ReactNode } from "react";
import { useLocale, useMoneyFormat } from "../../platform/format/use-format";
import { Column, Row } from "../../ui/layout";
import { Text } from "../../ui/text";
import { SPACING } from "../../ui/tokens";

export function AmountRow({
  label,
  cents,
  isTotal,
}: {
  label: string;
  cents: number;
  isTotal?: boolean;
}): ReactNode {
  const amount = useMoneyFormat().formatExactMoney(cents);

  return (
    <Row
      accessible
      role="group"
      aria-label={`${label} ${amount}`}
      justify="space-between"
      wrap
    >
      <Text variant={isTotal ? "heading" : "secondary"}>{label}</Text>
      <Text variant={isTotal ? "title" : "body"}>{amount}</Text>
    </Row>
  );
}

export function TotalsSummary({
  totals,
  taxRatePpm,
}: {
  totals: BillTotals;
  taxRatePpm: number;
}): ReactNode {
  const locale = useLocale();

  return (
    <Column gap="xs" style={{ padding: SPACING.lg }}>
      {taxRatePpm > 0 && (
        <>
          <AmountRow label="Subtotal" cents={totals.subtotalCents} />
          <AmountRow
            label={`Tax (${formatTaxRate(taxRatePpm, locale)})`}
            cents={totals.taxCents}
          />
        </>
      )}
      <AmountRow label="Total" cents={totals.totalCents} isTotal />
    </Column>
  );
}
