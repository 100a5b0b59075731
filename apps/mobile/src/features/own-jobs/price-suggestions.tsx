import {
  getJobTypeLabel,
  type JobType,
  type Trade,
} from "@doorstep/domain/catalog";
import { calculateQuote, selectMatchingItems } from "@doorstep/domain/quotes";
import { uniq } from "es-toolkit/array";
import type { ReactNode } from "react";
import { useMoneyFormat } from "../../platform/format/use-format";
import { Chip } from "../../ui/chips";
import { Row } from "../../ui/layout";
import { Text } from "../../ui/text";
import { usePriceList } from "../prices/use-price-list";

interface PriceSuggestionsProps {
  trade: Trade;
  jobType: JobType;
  /** Undefined while the slots load. */
  durationMinutes: number | undefined;
  onChoose: (priceCents: number) => void;
}

/** Offers both ends of the price list's range for the job type. */
export function PriceSuggestions({
  trade,
  jobType,
  durationMinutes,
  onChoose,
}: PriceSuggestionsProps): ReactNode {
  const { formatMoney } = useMoneyFormat();
  const items = usePriceList(getJobTypeLabel(jobType)).data?.pages[0]?.items;
  if (!items || durationMinutes === undefined) return null;

  const quote = calculateQuote(
    selectMatchingItems(items, { trade, jobTypes: [jobType] }),
    { estHours: durationMinutes / 60, areaSqm: null },
  );
  if (quote.kind !== "range") return null;

  return (
    <Row wrap>
      <Text variant="secondary">From your prices:</Text>
      {uniq([quote.minCents, quote.maxCents]).map((priceCents) => (
        <Chip
          key={priceCents}
          label={formatMoney(priceCents)}
          onPress={() => onChoose(priceCents)}
        />
      ))}
    </Row>
  );
}
