import {
  BRAND_COLOR_PRESETS,
  getTextColorOn,
} from "@doorstep/domain/brand-color";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Row } from "../../ui/layout";
import { RADIUS, useColors } from "../../ui/tokens";
import { Touchable } from "../../ui/touchable";

export function ColorSwatches({
  value,
  onChange,
}: {
  value: string;
  onChange: (color: string) => void;
}): ReactNode {
  const colors = useColors();

  return (
    <Row wrap role="radiogroup" aria-label="Suggested colors">
      {BRAND_COLOR_PRESETS.map(({ name, color }) => {
        const isSelected = color === value.toUpperCase();

        return (
          <Touchable
            key={color}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onChange(color)}
            style={[
              styles.swatch,
              { backgroundColor: color, borderColor: colors.controlBorder },
            ]}
          >
            {isSelected && (
              <Check color={getTextColorOn(color)} size={26} strokeWidth={3} />
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Five to a row.
  swatch: {
    flexBasis: "17%",
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
