import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { Icon, type Glyph } from "./icon";
import { Column, Row } from "./layout";
import { useSheetLock } from "./sheet-lock";
import { Text, type TextColor } from "./text";
import {
  DISABLED_OPACITY,
  MAIN_ACTION_HEIGHT,
  RADIUS,
  SPACING,
  useColors,
  type Colors,
} from "./tokens";
import { Touchable } from "./touchable";

/** `danger` opens a confirmation, and `destructive` is the button that confirms. */
type ButtonVariant =
  "primary" | "secondary" | "quiet" | "danger" | "destructive";

export interface ButtonProps {
  label: string;
  onPress?: () => void;
  variant?: ButtonVariant;
  icon?: Glyph;
  /** Disables the button and shows this reason beneath it. */
  blockedBy?: string;
  /** Disables the button where the surrounding text already gives the reason. */
  isDisabled?: boolean;
  /** Shows a spinner. In a sheet, it also prevents dismissal and disables the other buttons. */
  isBusy?: boolean;
  /** Shares a Row's width with its siblings. */
  fill?: boolean;
}

function getAppearance(
  variant: ButtonVariant | "blocked",
  colors: Colors,
): { background: string; color: TextColor } {
  const appearances = {
    primary: { background: colors.primary, color: "onFill" },
    secondary: { background: colors.tint.primary, color: "primary" },
    quiet: { background: "transparent", color: "primary" },
    danger: { background: "transparent", color: "danger" },
    destructive: { background: colors.danger, color: "onFill" },
    blocked: { background: colors.tint.muted, color: "muted" },
  } as const;

  return appearances[variant];
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  blockedBy,
  isDisabled = Boolean(blockedBy),
  isBusy = false,
  fill,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const isSheetLocked = useSheetLock(isBusy);
  const { background, color } = getAppearance(
    isDisabled ? "blocked" : variant,
    colors,
  );
  const isMainAction = variant === "primary" || variant === "destructive";

  return (
    <Column gap="sm" style={fill && styles.fill}>
      <Touchable
        aria-label={label}
        aria-busy={isBusy}
        accessibilityHint={blockedBy}
        disabled={isBusy || isDisabled || isSheetLocked}
        onPress={() => onPress?.()}
        style={[
          styles.button,
          { backgroundColor: background },
          isMainAction && { minHeight: MAIN_ACTION_HEIGHT },
          isSheetLocked && !isBusy && { opacity: DISABLED_OPACITY },
        ]}
      >
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors[color]} />
        ) : (
          icon && <Icon glyph={icon} color={color} />
        )}
        <Text variant="strong" color={color} align="center">
          {label}
        </Text>
      </Touchable>
      {blockedBy ? (
        <Row gap="xs" justify="center">
          <Icon glyph={Lock} size={16} />
          <Text variant="secondary">{blockedBy}</Text>
        </Row>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  fill: { flexGrow: 1, flexShrink: 1 },
});
