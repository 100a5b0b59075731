import type { PriceUnit } from "@doorstep/domain/quotes";
import { useState, type ReactNode } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import {
  FormMoneyField,
  FormNumberField,
} from "../../components/forms/form-number-field";
import { FormTextField } from "../../components/forms/form-text-field";
import { useMoneyFormat } from "../../platform/format/use-format";
import { Chip } from "../../ui/chips";
import { Field } from "../../ui/field";
import { Column, Row } from "../../ui/layout";
import { ListGroup, SwitchRow } from "../../ui/list-row";
import type { LineItemFormValues, LineItemInput } from "./line-item-form";
import { usePriceSuggestions, type PriceSuggestion } from "./price-suggestions";
import type { BillProps } from "./use-bill";

const QUANTITY_HINTS: Record<PriceUnit, string | undefined> = {
  job: undefined,
  hour: "Hours",
  sqm: "Square meters",
};

const USER_EDIT = { shouldDirty: true, shouldValidate: true };

export function LineItemFields({
  job,
  bill,
  form: { control, setValue },
}: BillProps & {
  form: UseFormReturn<LineItemFormValues, unknown, LineItemInput>;
}): ReactNode {
  const { formatMoneyRange } = useMoneyFormat();
  const [label, isDiscount] = useWatch({
    control,
    name: ["label", "isDiscount"],
  });
  const [lastPicked, setLastPicked] = useState<PriceSuggestion>();
  const picked = lastPicked?.label === label ? lastPicked : undefined;
  const suggestions = usePriceSuggestions(
    job,
    label,
    bill.lineItems.map((item) => item.label),
  );

  function pickSuggestion(suggestion: PriceSuggestion): void {
    setLastPicked(suggestion);
    setValue("label", suggestion.label, USER_EDIT);
    setValue("unitCents", suggestion.minCents, USER_EDIT);
  }

  function setIsDiscount(value: boolean): void {
    setValue("isDiscount", value, USER_EDIT);
    if (value && label === "") setValue("label", "Discount", USER_EDIT);
  }

  return (
    <>
      <FormTextField
        control={control}
        name="label"
        label="Description"
        placeholder="Work or part"
      />
      {!picked && suggestions.length > 0 && (
        <Field label="From your prices">
          <Row wrap>
            {suggestions.map((suggestion) => (
              <Chip
                key={suggestion.id}
                label={suggestion.label}
                onPress={() => pickSuggestion(suggestion)}
              />
            ))}
          </Row>
        </Field>
      )}
      <Row gap="md" align="flex-start">
        <Column fill>
          <FormMoneyField
            control={control}
            name="unitCents"
            label="Price"
            hint={
              picked &&
              `Listed at ${formatMoneyRange(picked.minCents, picked.maxCents)}`
            }
          />
        </Column>
        <Column fill>
          <FormNumberField
            control={control}
            name="qty"
            label="Quantity"
            hint={picked && QUANTITY_HINTS[picked.unit]}
            scale={2}
            unitValue={1}
          />
        </Column>
      </Row>
      <ListGroup>
        <SwitchRow
          title="Discount"
          subtitle="Takes this amount off"
          value={isDiscount}
          onChange={setIsDiscount}
        />
      </ListGroup>
    </>
  );
}
