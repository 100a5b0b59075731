import { keepPreviousData } from "@tanstack/react-query";
import type { ReactNode } from "react";
import {
  MutationButton,
  type MutationState,
} from "../../components/mutation-button";
import { QueryView } from "../../components/query-view";
import { SlotPicker } from "../../components/slot-picker";
import {
  useWeekSlotPicker,
  type SlotChoice,
} from "../../components/use-slot-picker";
import type { Instant } from "../../platform/format/date-format";
import { useDateFormat } from "../../platform/format/use-format";
import { useApi } from "../../platform/runtime";
import { Sheet } from "../../ui/sheet";
import { Text } from "../../ui/text";

export interface JobSlotSheetProps {
  title: string;
  hint: string;
  /** Precedes the chosen time on the button. */
  confirmPrefix: string;
  jobId: string;
  visitId?: string;
  initialDay: Instant;
  initialDurationMinutes?: number;
  /** The state of the write that `onConfirm` starts. */
  mutation: MutationState;
  onConfirm: (choice: SlotChoice) => void;
  onClose: () => void;
}

/** Chooses a free slot for a job or for one of its further visits. */
export function JobSlotSheet({
  title,
  hint,
  confirmPrefix,
  jobId,
  visitId,
  initialDay,
  initialDurationMinutes,
  mutation,
  onConfirm,
  onClose,
}: JobSlotSheetProps): ReactNode {
  const { formatPeriod } = useDateFormat();
  const picker = useWeekSlotPicker(
    { durationMinutes: initialDurationMinutes },
    initialDay,
  );
  const slotsQuery = useApi().useQuery(
    "get",
    "/v1/jobs/{id}/slots",
    {
      params: { path: { id: jobId }, query: { ...picker.slotQuery, visitId } },
    },
    { placeholderData: keepPreviousData },
  );
  const choice = picker.getChoice(slotsQuery.data);

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <MutationButton
          label={
            choice
              ? `${confirmPrefix} ${formatPeriod(choice.slotStart, choice.slotEnd)}`
              : title
          }
          blockedBy={choice ? undefined : "Choose a start time"}
          mutation={mutation}
          onPress={() => choice && onConfirm(choice)}
        />
      }
    >
      <Text variant="secondary">{hint}</Text>
      <QueryView query={slotsQuery}>
        {(options) => <SlotPicker options={options} picker={picker} />}
      </QueryView>
    </Sheet>
  );
}
