import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { Field, type FieldProps } from "./field";
import { IconButton } from "./icon-button";
import { Row } from "./layout";
import { Text } from "./text";
import { RADIUS, useColors } from "./tokens";
import { useLiveRegionFallback } from "./use-announcement";

interface StepperProps extends FieldProps {
  value: number;
  min: number;
  max: number;
  step: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  value,
  min,
  max,
  step,
  formatValue,
  onChange,
  ...field
}: StepperProps): ReactNode {
  const colors = useColors();
  const name = field.label.toLowerCase();
  useLiveRegionFallback(formatValue(value));

  return (
    <Field {...field}>
      <Row
        style={{
          backgroundColor: colors.surface,
          borderColor: colors.controlBorder,
          borderWidth: 1,
          borderRadius: RADIUS.control,
        }}
      >
        <IconButton
          label={`Decrease ${name}`}
          icon={Minus}
          color="primary"
          isDisabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text variant="strong" align="center" aria-live="polite" fill>
          {formatValue(value)}
        </Text>
        <IconButton
          label={`Increase ${name}`}
          icon={Plus}
          color="primary"
          isDisabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </Row>
    </Field>
  );
}
