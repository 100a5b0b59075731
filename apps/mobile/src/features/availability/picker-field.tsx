import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactNode } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { Field } from "../../ui/field";
import { Icon } from "../../ui/icon";
import { Column } from "../../ui/layout";
import { Text } from "../../ui/text";
import { RADIUS, SPACING, useColors } from "../../ui/tokens";
import { Touchable } from "../../ui/touchable";

interface PickerFieldProps {
  label: string;
  valueText: string;
  error?: string;
  renderSheet: (closeSheet: () => void) => ReactNode;
}

/** A field whose value is chosen in a sheet. It shares a Row's width with its siblings. */
export function PickerField({
  label,
  valueText,
  error,
  renderSheet,
}: PickerFieldProps): ReactNode {
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <Column gap="none" fill>
      <Field label={label} error={error}>
        <Touchable
          aria-label={`${label}: ${valueText}`}
          onPress={openSheet}
          style={[
            styles.button,
            {
              backgroundColor: colors.surface,
              borderColor: error ? colors.danger : colors.controlBorder,
            },
          ]}
        >
          <Text fill>{valueText}</Text>
          <Icon glyph={ChevronDown} size={16} />
        </Touchable>
      </Field>
      {isOpen && renderSheet(() => setIsOpen(false))}
    </Column>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
