import {
  SERIES_HORIZON_WEEKS,
  SERIES_INTERVAL_WEEKS,
} from "@doorstep/domain/series";
import type { ReactNode } from "react";
import { ChipGroup } from "../../ui/chips";
import { formatInterval } from "./series-interval";

type IntervalWeeks = (typeof SERIES_INTERVAL_WEEKS)[number];

const REPEAT_OPTIONS = [
  { value: "once", label: "Just once" },
  ...SERIES_INTERVAL_WEEKS.map((weeks) => ({
    value: weeks,
    label: formatInterval(weeks),
  })),
] as const;

const REPEAT_HINT = `Same day and time, booked ${SERIES_HORIZON_WEEKS} weeks ahead until you end it.`;

export function RepeatField({
  value,
  onChange,
}: {
  value: IntervalWeeks | null | undefined;
  onChange: (value: IntervalWeeks | null) => void;
}): ReactNode {
  return (
    <ChipGroup<IntervalWeeks | "once">
      label="Repeat"
      hint={value ? REPEAT_HINT : undefined}
      options={REPEAT_OPTIONS}
      value={value ?? "once"}
      onChange={(option) => onChange(option === "once" ? null : option)}
    />
  );
}
