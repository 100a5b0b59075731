import {
  timeOffInputSchema,
  type TimeOffInput,
} from "@doorstep/contract/schedule";
import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { FormSheet } from "../../components/forms/form-sheet";
import { FormTextField } from "../../components/forms/form-text-field";
import { shiftDay } from "../../platform/format/local-days";
import { useApi, type Schemas } from "../../platform/runtime";
import { useNow } from "../../platform/server-time";
import { PeriodFields } from "./period-fields";

interface TimeOffSheetProps {
  userId: string;
  onSaved: (conflicts: Schemas["Booking"][], timeOffId: string) => void;
  onClose: () => void;
}

export function TimeOffSheet({
  userId,
  onSaved,
  onClose,
}: TimeOffSheetProps): ReactNode {
  const now = useNow();
  const addTimeOff = useApi().useMutation("post", "/v1/users/{id}/time-off");
  // One id for the life of the sheet, so that a retry adds no second entry.
  const [timeOffId] = useState(randomUUID);
  const form = useForm({
    resolver: zodResolver(timeOffInputSchema),
    defaultValues: {
      start: shiftDay(now, 1).toISOString(),
      end: shiftDay(now, 2).toISOString(),
      note: "",
    },
  });
  const startController = useController({
    control: form.control,
    name: "start",
  });
  const endController = useController({ control: form.control, name: "end" });

  async function saveTimeOff({
    start,
    end,
    note,
  }: TimeOffInput): Promise<void> {
    const { conflicts } = await addTimeOff.mutateAsync({
      params: { path: { id: userId } },
      body: {
        id: timeOffId,
        start: start.toISOString(),
        end: end.toISOString(),
        note: note === "" ? null : note,
      },
    });
    onSaved(conflicts, timeOffId);
  }

  return (
    <FormSheet
      title="Add time off"
      form={form}
      save={saveTimeOff}
      onClose={onClose}
    >
      <PeriodFields
        period={{
          start: startController.field.value,
          end: endController.field.value,
        }}
        endError={endController.fieldState.error?.message}
        onChange={({ start, end }) => {
          startController.field.onChange(start);
          endController.field.onChange(end);
        }}
      />
      <FormTextField
        control={form.control}
        name="note"
        label="Note"
        hint="Optional. Clients never see it."
      />
    </FormSheet>
  );
}
