import { HOUR_MS } from "@doorstep/domain/time";
import { range } from "es-toolkit/math";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Pressable } from "react-native";
import { useColors } from "../../ui/tokens";
import { getFrame, type GridColumn, type GridLayout } from "./grid-layout";
import { filterByDay } from "./time-axis";

export function openNewJob(start: Date, assigneeId?: string): void {
  router.push({
    pathname: "/new-job",
    params: { start: start.toISOString(), ...(assigneeId && { assigneeId }) },
  });
}

interface NewJobCellsProps {
  column: GridColumn;
  layout: GridLayout;
  now: Date;
}

/** Opens New job from any future working hour. Screen readers use the header's button instead. */
export function NewJobCells({
  column: { day, person },
  layout,
  now,
}: NewJobCellsProps): ReactNode {
  const colors = useColors();
  const futureHours = person.workingPeriods
    .flatMap(({ start, end }) =>
      range(Date.parse(start), Date.parse(end), HOUR_MS),
    )
    .filter((startMs) => startMs >= now.getTime())
    .map((startMs) => ({ start: startMs, end: startMs + HOUR_MS }));

  return filterByDay(futureHours, day).map((hour) => (
    <Pressable
      key={hour.start}
      aria-hidden
      tabIndex={-1}
      onPress={() => openNewJob(new Date(hour.start), person.id)}
      style={({ pressed }) => [
        getFrame(layout, day, hour),
        pressed && { backgroundColor: colors.tint.primary },
      ]}
    />
  ));
}
