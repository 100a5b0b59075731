import Eye from "lucide-react-native/icons/eye";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { QuoteText } from "../../components/quote-text";
import { useBusiness } from "../../platform/account";
import { DetailLine } from "../../ui/detail-line";
import { Column } from "../../ui/layout";
import { Text } from "../../ui/text";
import { RADIUS, SPACING, useColors } from "../../ui/tokens";
import type { PricePreview } from "./use-price-preview";

function PreviewAmount({ preview }: { preview: PricePreview }): ReactNode {
  const { quote, selectedItems } = preview;
  const { taxRatePpm } = useBusiness();
  if (quote.kind === "none") {
    return (
      <Text variant="amount" color="muted">
        {selectedItems.length === 0 ? "Select prices" : "No quote"}
      </Text>
    );
  }

  return (
    <QuoteText
      variant="amount"
      maxFontSizeMultiplier={1.3}
      minCents={quote.minCents}
      maxCents={quote.maxCents}
      plusTax={taxRatePpm > 0}
      needsArea={quote.kind === "area_needed"}
    />
  );
}

/** Stays above the list, so that the sum is in view while items are selected. */
export function PreviewCard({ preview }: { preview: PricePreview }): ReactNode {
  const colors = useColors();

  return (
    <Column
      role="status"
      aria-label="Preview"
      aria-live="polite"
      gap="none"
      style={[styles.card, { backgroundColor: colors.tint.primary }]}
    >
      <DetailLine
        icon={Eye}
        color="primary"
        text={`What a client sees · ${preview.selectedItems.length} selected`}
      />
      <PreviewAmount preview={preview} />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
});
