import {
  formatDecimal,
  parseDecimal,
  type DecimalFormat,
} from "@doorstep/domain/decimal-text";
import { getCurrencyScale } from "@doorstep/domain/money-format";
import { useState, type ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useBusiness } from "../../platform/account";
import {
  useMoneyFormat,
  useNumberFormat,
} from "../../platform/format/use-format";
import { TextField, type TextFieldProps } from "../../ui/text-field";
import type { FormFieldProps } from "./form-text-field";

type NumberFieldProps<Values extends FieldValues, Output> = FormFieldProps<
  Values,
  Output
> &
  TextFieldProps & {
    /** The form value of an empty input. The default, NaN, fails validation. */
    emptyValue?: number | null;
  };

interface NumberScale {
  /** The maximum number of decimals that may be typed. */
  scale: number;
  /** The form value of a typed "1": 100 for cents, 1 for a plain quantity. */
  unitValue: number;
}

function describeInvalidText(text: string, format: DecimalFormat): string {
  if (text.trim() === "") return "Fill this in.";

  const result = parseDecimal(text, format);
  if (!result.isValid && result.cause === "too_many_decimals") {
    return format.scale === 0
      ? "Enter a whole number."
      : `Use at most ${format.scale} decimals.`;
  }

  const exampleScale = Math.min(format.scale, 2);

  return `Enter a number like ${formatDecimal(1250, { ...format, scale: exampleScale })}.`;
}

/** Drops zeros beyond the second decimal: "8.2500" gives "8.25". */
function trimTrailingZeros(text: string): string {
  return text.replace(/([.,]\d{2,}?)0+$/, "$1");
}

/** Edits a number as text in the device's format. Unreadable text gives the form value NaN. */
export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  scale,
  unitValue,
  emptyValue = NaN,
  ...props
}: NumberFieldProps<Values, Output> & NumberScale): ReactNode {
  const format = {
    decimalSeparator: useNumberFormat().decimalSeparator,
    scale,
  };
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [typedText, setTypedText] = useState("");
  const scaledUnitsPerValue = 10 ** scale / unitValue;

  function parseText(text: string): number | null {
    if (text.trim() === "") return emptyValue;

    const result = parseDecimal(text, format);

    return result.isValid ? result.value / scaledUnitsPerValue : NaN;
  }

  // The typed text is shown as long as it stands for the form's value.
  const formattedValue = Number.isFinite(value)
    ? trimTrailingZeros(
        formatDecimal(Math.round(value * scaledUnitsPerValue), format),
      )
    : "";
  const text = Object.is(parseText(typedText), value)
    ? typedText
    : formattedValue;

  return (
    <TextField
      inputMode="decimal"
      // iOS's decimal pad has no return key, and this adds a Done button above it.
      enterKeyHint="done"
      selectTextOnFocus
      {...props}
      ref={ref}
      value={text}
      error={
        error && Number.isNaN(parseText(text))
          ? describeInvalidText(text, format)
          : error?.message
      }
      onBlur={onBlur}
      onChangeText={(newText) => {
        setTypedText(newText);
        onChange(parseText(newText));
      }}
    />
  );
}

/** Edits an amount of the business's currency. The form value is in cents. */
export function FormMoneyField<Values extends FieldValues, Output>(
  props: NumberFieldProps<Values, Output>,
): ReactNode {
  const scale = getCurrencyScale(useBusiness().currency);

  return (
    <FormNumberField
      placeholder={useMoneyFormat().formatMoney(0)}
      {...props}
      scale={scale}
      unitValue={10 ** scale}
    />
  );
}
