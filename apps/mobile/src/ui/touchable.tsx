import type { ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { TOUCH_TARGET } from "./tokens";

/** The base of every control: a thumb-sized target that shows when it is pressed. */
export function Touchable({
  style,
  ...props
}: PressableProps & { style?: StyleProp<ViewStyle> }): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
        style,
        pressed && { opacity: 0.6 },
      ]}
    />
  );
}
