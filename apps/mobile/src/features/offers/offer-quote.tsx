import type { ReactNode } from "react";
import { QuoteText } from "../../components/quote-text";
import type { Schemas } from "../../platform/runtime";
import { Text } from "../../ui/text";

export function OfferQuote({
  offer,
  variant,
}: {
  offer: Schemas["Offer"];
  variant: "title" | "amount";
}): ReactNode {
  const minCents = offer.quoteMinCents ?? offer.ratePerSqm?.minCents;
  const maxCents = offer.quoteMaxCents ?? offer.ratePerSqm?.maxCents;
  if (minCents === undefined || maxCents === undefined)
    return <Text variant="heading">You set the price</Text>;

  return (
    <QuoteText
      variant={variant}
      minCents={minCents}
      maxCents={maxCents}
      plusTax={offer.plusTax}
      needsArea={offer.ratePerSqm !== null}
    />
  );
}
