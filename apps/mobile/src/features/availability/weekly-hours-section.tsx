import type { WeeklyHoursInput } from "@doorstep/contract/schedule";
import { useQueryClient } from "@tanstack/react-query";
import Timer from "lucide-react-native/icons/timer";
import { useState, type ReactNode } from "react";
import { useTimeZoneMismatch } from "../../platform/format/time-zones";
import { useDateFormat } from "../../platform/format/use-format";
import { useApi, type Schemas } from "../../platform/runtime";
import { ListGroup, ListRow } from "../../ui/list-row";
import { Section } from "../../ui/section";
import { BufferSheet, formatBuffer } from "./buffer-sheet";
import { listDayRanges } from "./day-hours";
import { DayHoursSheet } from "./day-hours-sheet";
import { useWeekdays } from "./use-weekdays";

interface WeeklyHoursSectionProps {
  userId: string;
  hours: Schemas["WeeklyHours"];
  onHoursSaved: (conflicts: Schemas["Booking"][]) => void;
}

/** Each save replaces the whole week, so the cache is updated at once and the next edit starts from it. */
function useSaveHours(userId: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { queryKey } = api.queryOptions("get", "/v1/users/{id}/availability", {
    params: { path: { id: userId } },
  });

  return api.useMutation("put", "/v1/users/{id}/availability", {
    onSuccess({ availability, bufferMinutes }) {
      queryClient.setQueryData(queryKey, { availability, bufferMinutes });
    },
  });
}

export function WeeklyHoursSection({
  userId,
  hours,
  onHoursSaved,
}: WeeklyHoursSectionProps): ReactNode {
  const { formatMinuteOfDay, formatWeekday } = useDateFormat();
  const zones = useTimeZoneMismatch();
  const weekdays = useWeekdays();
  const saveHours = useSaveHours(userId);
  const [editTarget, setEditTarget] = useState<number | "buffer" | null>(null);
  const closeEditor = (): void => setEditTarget(null);

  async function saveChanges(
    changes: Partial<WeeklyHoursInput>,
  ): Promise<void> {
    const { conflicts } = await saveHours.mutateAsync({
      params: { path: { id: userId } },
      body: { ...hours, ...changes },
    });
    if (changes.availability) onHoursSaved(conflicts);
  }

  function describeDay(weekday: number): string {
    const rangeTexts = listDayRanges(hours.availability, weekday).map(
      ({ startMinute, endMinute }) =>
        `${formatMinuteOfDay(startMinute)}–${formatMinuteOfDay(endMinute)}`,
    );

    return rangeTexts.length > 0 ? rangeTexts.join(", ") : "Not working";
  }

  return (
    <Section
      title="Weekly hours"
      hint={zones ? `In ${zones.business}, like the business.` : undefined}
    >
      <ListGroup>
        {weekdays.map((weekday) => (
          <ListRow
            key={weekday}
            title={formatWeekday(weekday)}
            subtitle={describeDay(weekday)}
            onPress={() => setEditTarget(weekday)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={Timer}
          title="Buffer between jobs"
          subtitle={formatBuffer(hours.bufferMinutes)}
          onPress={() => setEditTarget("buffer")}
        />
      </ListGroup>
      {editTarget === "buffer" && (
        <BufferSheet
          bufferMinutes={hours.bufferMinutes}
          save={saveChanges}
          onClose={closeEditor}
        />
      )}
      {typeof editTarget === "number" && (
        <DayHoursSheet
          weekday={editTarget}
          availability={hours.availability}
          save={(availability) => saveChanges({ availability })}
          onClose={closeEditor}
        />
      )}
    </Section>
  );
}
