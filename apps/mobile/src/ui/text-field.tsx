import { useState, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { Field, type FieldProps } from "./field";
import { RADIUS, SPACING, TYPOGRAPHY, useColors } from "./tokens";

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
}

/** A bare text input, for a search box or a composer. It needs an `aria-label`. */
export function Input({
  isInvalid,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.controlBorder;

  return (
    <TextInput
      placeholderTextColor={colors.controlBorder}
      maxFontSizeMultiplier={2}
      {...props}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        {
          color: colors.text,
          backgroundColor: colors.surface,
          borderColor: isInvalid ? colors.danger : validBorderColor,
        },
        isFocused && {
          outlineWidth: 1,
          outlineStyle: "solid",
          outlineColor: isInvalid ? colors.danger : colors.primary,
        },
        style,
      ]}
    />
  );
}

export type TextFieldProps = FieldProps & InputProps;

export function TextField({
  label,
  hint,
  error,
  style,
  ...props
}: TextFieldProps): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      <Input
        {...props}
        aria-label={label}
        isInvalid={Boolean(error)}
        style={[props.multiline && styles.multiline, style]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 52,
    minWidth: 0,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multiline: { minHeight: 112, textAlignVertical: "top" },
});
