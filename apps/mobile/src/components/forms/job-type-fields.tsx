import {
  getJobTypeLabel,
  isJobTypeOfTrade,
  listJobTypes,
  type Trade,
} from "@doorstep/domain/catalog";
import type { ReactNode } from "react";
import { useController, type FieldValues, type Path } from "react-hook-form";
import { ChipGroup } from "../../ui/chips";
import { buildTradeOption } from "../trades";
import type { FormFieldProps } from "./form-text-field";

interface JobTypeFieldsProps<
  Values extends FieldValues,
  Output,
> extends FormFieldProps<Values, Output> {
  /** The form field that holds the trade. */
  tradeName: Path<Values>;
  trades: readonly Trade[];
  hint?: string;
}

/** Chooses a job type and, where there are several `trades`, its trade. */
export function JobTypeFields<Values extends FieldValues, Output>({
  control,
  name,
  tradeName,
  trades,
  hint,
}: JobTypeFieldsProps<Values, Output>): ReactNode {
  const { field: tradeField } = useController({ control, name: tradeName });
  const { field: jobTypeField, fieldState } = useController({ control, name });

  function changeTrade(trade: Trade): void {
    tradeField.onChange(trade);
    if (!isJobTypeOfTrade(jobTypeField.value, trade))
      jobTypeField.onChange("general_work");
  }

  return (
    <>
      {trades.length > 1 && (
        <ChipGroup<Trade>
          label="Trade"
          options={trades.map(buildTradeOption)}
          value={tradeField.value}
          onChange={changeTrade}
        />
      )}
      <ChipGroup
        label="Job type"
        hint={hint}
        error={fieldState.error?.message}
        options={listJobTypes(tradeField.value).map((jobType) => ({
          value: jobType,
          label: getJobTypeLabel(jobType),
        }))}
        value={jobTypeField.value}
        onChange={jobTypeField.onChange}
      />
    </>
  );
}
