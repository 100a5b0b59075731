import type { ReactNode } from "react";
import { View } from "react-native";
import { RADIUS, useColors } from "./tokens";

/** Draws a switch's state. The control around it has the `switch` role and handles presses. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const colors = useColors();

  return (
    <View
      style={{
        width: 52,
        padding: 3,
        borderRadius: RADIUS.round,
        alignItems: isOn ? "flex-end" : "flex-start",
        backgroundColor: isOn ? colors.primary : colors.controlBorder,
      }}
    >
      <View
        style={{
          width: 26,
          height: 26,
          borderRadius: RADIUS.round,
          backgroundColor: colors.surface,
        }}
      />
    </View>
  );
}
