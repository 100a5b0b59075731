import type { ComponentProps, ReactNode } from "react";
import { useMoneyFormat } from "../platform/format/use-format";
import { Text } from "../ui/text";

interface QuoteTextProps extends ComponentProps<typeof Text> {
  minCents: number;
  maxCents: number;
  plusTax: boolean;
  /** True when the range is a rate, because the job's area is unknown. */
  needsArea?: boolean;
}

/** "$150–$200 plus tax" or "$8–$12 per m² · Area needed" */
export function QuoteText({
  minCents,
  maxCents,
  plusTax,
  needsArea,
  ...text
}: QuoteTextProps): ReactNode {
  const { formatMoneyRange } = useMoneyFormat();
  const qualifiers = [
    needsArea && "per m²",
    plusTax && "plus tax",
    needsArea && "· Area needed",
  ].filter(Boolean);

  return (
    <Text {...text}>
      {formatMoneyRange(minCents, maxCents)}
      {qualifiers.length > 0 && (
        <Text variant="secondary"> {qualifiers.join(" ")}</Text>
      )}
    </Text>
  );
}
