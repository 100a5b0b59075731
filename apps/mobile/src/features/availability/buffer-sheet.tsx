import { weeklyHoursInputSchema } from "@doorstep/contract/schedule";
import { MAX_BUFFER_MINUTES } from "@doorstep/domain/working-hours";
import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { FormSheet } from "../../components/forms/form-sheet";
import { formatDuration } from "../../platform/format/date-format";
import { Stepper } from "../../ui/stepper";

const BUFFER_STEP_MINUTES = 15;

const bufferSchema = weeklyHoursInputSchema.pick({ bufferMinutes: true });

export function formatBuffer(bufferMinutes: number): string {
  return bufferMinutes === 0 ? "None" : formatDuration(bufferMinutes);
}

interface BufferSheetProps {
  bufferMinutes: number;
  save: (changes: { bufferMinutes: number }) => Promise<unknown>;
  onClose: () => void;
}

export function BufferSheet({
  bufferMinutes,
  save,
  onClose,
}: BufferSheetProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(bufferSchema),
    defaultValues: { bufferMinutes },
  });
  const { field } = useController({
    control: form.control,
    name: "bufferMinutes",
  });

  return (
    <FormSheet
      title="Buffer between jobs"
      form={form}
      save={save}
      onClose={onClose}
    >
      <Stepper
        label="Buffer"
        hint="Kept free between two jobs, for driving and loading up."
        value={field.value}
        min={0}
        max={MAX_BUFFER_MINUTES}
        step={BUFFER_STEP_MINUTES}
        formatValue={formatBuffer}
        onChange={field.onChange}
      />
    </FormSheet>
  );
}
