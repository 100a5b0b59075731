import type { ReactNode } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";
import { TYPOGRAPHY, useColors, type Tone } from "./tokens";

export type TextColor = Tone | "text" | "onFill";

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  /** Defaults to `muted` for the secondary variant, and to `text` otherwise. */
  color?: TextColor;
  align?: "center" | "right";
  /** Takes the remaining width of a Row. */
  fill?: boolean;
}

export function Text({
  variant = "body",
  color = variant === "secondary" ? "muted" : "text",
  align,
  fill,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();

  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        TYPOGRAPHY[variant],
        {
          color: colors[color],
          textAlign: align,
          fontVariant: ["tabular-nums"],
          flexShrink: 1,
        },
        fill && { flex: 1, minWidth: 0 },
        style,
      ]}
    />
  );
}
