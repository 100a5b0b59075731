import type { InsightsQuery } from "@doorstep/contract/insights";
import { useState, type ReactNode } from "react";
import { Segments } from "../../ui/segments";
import { CustomPeriodSheet } from "./custom-period-sheet";

/** A preset's value is its number of days. */
const OPTIONS = [
  { value: "7", label: "7 days" },
  { value: "30", label: "30 days" },
  { value: "90", label: "90 days" },
  { value: "365", label: "Year" },
  { value: "custom", label: "Custom" },
];

interface PeriodPickerProps {
  /** Without `endDate` it is a preset, which ends today in the business's zone. */
  period: InsightsQuery;
  onChange: (period: InsightsQuery) => void;
}

export function PeriodPicker({
  period,
  onChange,
}: PeriodPickerProps): ReactNode {
  const [isChoosingDates, setIsChoosingDates] = useState(false);

  function selectOption(value: string): void {
    if (value === "custom") setIsChoosingDates(true);
    else onChange({ dayCount: Number(value) });
  }

  return (
    <>
      <Segments
        options={OPTIONS}
        value={period.endDate ? "custom" : String(period.dayCount)}
        onChange={selectOption}
      />
      {isChoosingDates && (
        <CustomPeriodSheet
          initialPeriod={period}
          onChoose={onChange}
          onClose={() => setIsChoosingDates(false)}
        />
      )}
    </>
  );
}
