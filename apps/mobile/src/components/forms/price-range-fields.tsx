import type { ReactNode } from "react";
import type { Control, FieldValues, Path } from "react-hook-form";
import { Column, Row } from "../../ui/layout";
import { FormMoneyField } from "./form-number-field";

export function PriceRangeFields<Values extends FieldValues, Output>({
  control,
  minName,
  maxName,
}: {
  control: Control<Values, unknown, Output>;
  minName: Path<Values>;
  maxName: Path<Values>;
}): ReactNode {
  return (
    <Row gap="md" align="flex-start">
      <Column fill>
        <FormMoneyField control={control} name={minName} label="Lowest price" />
      </Column>
      <Column fill>
        <FormMoneyField
          control={control}
          name={maxName}
          label="Highest price"
        />
      </Column>
    </Row>
  );
}
