import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../ui/text";
import { RADIUS, SPACING, useColors } from "../../ui/tokens";

export type BubbleVariant = "own" | "teammate" | "client" | "unsent";

export function TextBubble({
  text,
  variant,
  senderLabel,
}: {
  text: string;
  variant: BubbleVariant;
  /** Spoken after the text, because VoiceOver skips the label of the enclosing view. */
  senderLabel: string;
}): ReactNode {
  const colors = useColors();
  if (text === "") return null;

  const appearances = {
    own: { backgroundColor: colors.primary, borderColor: colors.primary },
    teammate: {
      backgroundColor: colors.tint.primary,
      borderColor: colors.tint.primary,
    },
    client: { backgroundColor: colors.surface, borderColor: colors.divider },
    unsent: {
      backgroundColor: colors.tint.primary,
      borderColor: colors.primary,
      borderStyle: "dashed",
    },
  } as const;

  return (
    <View
      style={[
        styles.bubble,
        variant === "client" ? styles.incoming : styles.outgoing,
        appearances[variant],
      ]}
    >
      <Text
        selectable
        accessibilityHint={senderLabel}
        color={variant === "own" ? "onFill" : "text"}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: "84%",
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  incoming: { borderBottomLeftRadius: SPACING.xs },
  outgoing: { borderBottomRightRadius: SPACING.xs },
});
