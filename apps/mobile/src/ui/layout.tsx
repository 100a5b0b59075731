import type { ReactNode } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";
import { SPACING, useColors, type Spacing } from "./tokens";

interface LayoutProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Column({
  gap = "md",
  align,
  justify,
  fill,
  style,
  ...props
}: LayoutProps): ReactNode {
  return (
    <View
      {...props}
      style={[
        { gap: SPACING[gap], alignItems: align, justifyContent: justify },
        fill && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({
  gap = "sm",
  align = "center",
  wrap,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      {...props}
      gap={gap}
      align={align}
      style={[
        { flexDirection: "row", flexWrap: wrap ? "wrap" : "nowrap" },
        style,
      ]}
    />
  );
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useColors().divider }} />;
}
