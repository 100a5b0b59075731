import { MAX_RANGES_PER_DAY } from "@doorstep/contract/schedule";
import type { WorkingRange } from "@doorstep/domain/working-hours";
import { zodResolver } from "@hookform/resolvers/zod";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import {
  useController,
  useFieldArray,
  useForm,
  type Control,
} from "react-hook-form";
import { View } from "react-native";
import { FormMultiChipGroup } from "../../components/forms/form-chip-group";
import { FormSheet } from "../../components/forms/form-sheet";
import { useDateFormat } from "../../platform/format/use-format";
import { Button } from "../../ui/button";
import { IconButton } from "../../ui/icon-button";
import { Row } from "../../ui/layout";
import { ListGroup, SwitchRow } from "../../ui/list-row";
import { SPACING, TYPOGRAPHY } from "../../ui/tokens";
import {
  applyDayHours,
  dayHoursSchema,
  listDayRanges,
  suggestNextRange,
  type DayHours,
} from "./day-hours";
import { TimeField } from "./time-field";
import { useWeekdays } from "./use-weekdays";

const FIELD_LABEL_HEIGHT = TYPOGRAPHY.label.lineHeight + SPACING.sm;

function RangeFields({
  control,
  index,
}: {
  control: Control<DayHours>;
  index: number;
}): ReactNode {
  const endName = `ranges.${index}.endMinute` as const;
  const start = useController({
    control,
    name: `ranges.${index}.startMinute`,
    rules: { deps: endName },
  });
  const end = useController({ control, name: endName });

  return (
    <Row align="flex-start" fill>
      <TimeField
        label="From"
        minuteOfDay={start.field.value}
        onChange={start.field.onChange}
      />
      <TimeField
        label="Until"
        isEnd
        minuteOfDay={end.field.value}
        error={end.fieldState.error?.message}
        onChange={end.field.onChange}
      />
    </Row>
  );
}

function CopyWeekdaysField({
  control,
  weekday,
}: {
  control: Control<DayHours>;
  weekday: number;
}): ReactNode {
  const { formatWeekday } = useDateFormat();
  const options = useWeekdays()
    .filter((value) => value !== weekday)
    .map((value) => ({ value, label: formatWeekday(value, "short") }));

  return (
    <FormMultiChipGroup
      control={control}
      name="copyWeekdays"
      label="Copy to other days"
      options={options}
    />
  );
}

interface DayHoursSheetProps {
  weekday: number;
  availability: readonly WorkingRange[];
  save: (availability: WorkingRange[]) => Promise<unknown>;
  onClose: () => void;
}

export function DayHoursSheet({
  weekday,
  availability,
  save,
  onClose,
}: DayHoursSheetProps): ReactNode {
  const { formatWeekday } = useDateFormat();
  const form = useForm({
    resolver: zodResolver(dayHoursSchema),
    defaultValues: {
      ranges: listDayRanges(availability, weekday),
      copyWeekdays: [],
    },
  });
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: "ranges",
  });

  function addRange(): void {
    append(suggestNextRange(form.getValues("ranges")));
  }

  return (
    <FormSheet
      title={formatWeekday(weekday)}
      form={form}
      save={(dayHours) => save(applyDayHours(availability, weekday, dayHours))}
      onClose={onClose}
    >
      <ListGroup>
        <SwitchRow
          title="Working day"
          value={fields.length > 0}
          onChange={(isOn) => (isOn ? addRange() : remove())}
        />
      </ListGroup>
      {fields.map(({ id }, index) => (
        <Row
          key={id}
          role="group"
          aria-label={`Hours ${index + 1}`}
          gap="none"
          align="flex-start"
        >
          <RangeFields control={form.control} index={index} />
          {fields.length > 1 && (
            <View style={{ marginTop: FIELD_LABEL_HEIGHT }}>
              <IconButton
                label="Remove these hours"
                icon={X}
                color="muted"
                onPress={() => remove(index)}
              />
            </View>
          )}
        </Row>
      ))}
      {fields.length > 0 && fields.length < MAX_RANGES_PER_DAY && (
        <Button
          label="Add more hours"
          variant="secondary"
          icon={Plus}
          onPress={addRange}
        />
      )}
      <CopyWeekdaysField control={form.control} weekday={weekday} />
    </FormSheet>
  );
}
