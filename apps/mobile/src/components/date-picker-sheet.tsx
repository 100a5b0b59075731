import type { ReactNode } from "react";
import { Sheet } from "../ui/sheet";
import { MonthGrid, type MonthGridProps } from "./month-grid";

interface DatePickerSheetProps extends MonthGridProps {
  title: string;
  /** Called after selecting, and on dismissal. */
  onClose: () => void;
}

export function DatePickerSheet({
  title,
  onSelect,
  onClose,
  ...grid
}: DatePickerSheetProps): ReactNode {
  function selectDay(day: Date): void {
    onSelect(day);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <MonthGrid {...grid} onSelect={selectDay} />
    </Sheet>
  );
}
