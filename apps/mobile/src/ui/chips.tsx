import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { StyleSheet, type DimensionValue } from "react-native";
import { Field, type FieldProps } from "./field";
import { Icon, type Glyph } from "./icon";
import { Row } from "./layout";
import { Text } from "./text";
import { RADIUS, SPACING, useColors } from "./tokens";
import { Touchable } from "./touchable";

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: Glyph;
}

interface ChipProps {
  label: string;
  icon?: Glyph;
  role?: "button" | "radio" | "checkbox";
  isSelected?: boolean;
  minWidth?: DimensionValue;
  onPress: () => void;
}

export function Chip({
  label,
  icon,
  role = "button",
  isSelected,
  minWidth,
  onPress,
}: ChipProps): ReactNode {
  const colors = useColors();
  const color = isSelected ? "onFill" : "text";
  const glyph = role === "checkbox" && isSelected ? Check : icon;

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[
        styles.chip,
        minWidth !== undefined && { minWidth },
        isSelected
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : {
              backgroundColor: colors.surface,
              borderColor: colors.controlBorder,
            },
      ]}
    >
      {glyph && <Icon glyph={glyph} color={color} size={18} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChipGroupProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Lines up short labels, such as times, in three columns. */
  isGrid?: boolean;
}

/** Chooses one of `options`. */
export function ChipGroup<Value extends string | number>({
  options,
  value,
  onChange,
  isGrid,
  ...field
}: ChipGroupProps<Value>): ReactNode {
  return (
    <Field {...field}>
      <Row wrap role="radiogroup" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            {...option}
            role="radio"
            minWidth={isGrid ? "31.4%" : undefined}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

interface MultiChipGroupProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** Chooses any number of `options`. */
export function MultiChipGroup<Value extends string | number>({
  options,
  values,
  onChange,
  ...field
}: MultiChipGroupProps<Value>): ReactNode {
  function toggleValue(toggled: Value): void {
    onChange(
      values.includes(toggled)
        ? values.filter((value) => value !== toggled)
        : [...values, toggled],
    );
  }

  return (
    <Field {...field}>
      <Row wrap role="group" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            {...option}
            role="checkbox"
            isSelected={values.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
