import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { ChipGroup, MultiChipGroup, type Option } from "../../ui/chips";
import type { FieldProps } from "../../ui/field";
import type { FormFieldProps } from "./form-text-field";

type FormChipGroupProps<Values extends FieldValues, Output> = FormFieldProps<
  Values,
  Output
> &
  FieldProps & { options: readonly Option<string | number>[] };

export function FormChipGroup<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormChipGroupProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });

  return (
    <ChipGroup
      {...props}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

export function FormMultiChipGroup<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormChipGroupProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });

  return (
    <MultiChipGroup
      {...props}
      values={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
