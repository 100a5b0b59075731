import { formatRatingAverage } from "@doorstep/domain/ratings";
import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { useLocale, useNumberFormat } from "../platform/format/use-format";
import { StatusBadge } from "../ui/badge";

/** Shows "4.8 (12)", or "New" for someone with no revealed rating. */
export function RatingSummary({
  average,
  count,
}: {
  average: number | null;
  count: number;
}): ReactNode {
  const locale = useLocale();
  const { formatNumber } = useNumberFormat();
  if (average === null || count === 0)
    return <StatusBadge icon={Star} tone="muted" label="New" />;

  return (
    <StatusBadge
      icon={Star}
      tone="warning"
      label={`${formatRatingAverage(average, locale)} (${formatNumber(count)})`}
    />
  );
}
