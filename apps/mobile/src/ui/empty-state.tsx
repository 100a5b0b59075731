import type { ReactNode } from "react";
import { View } from "react-native";
import { DoorIcon, type Glyph } from "./icon";
import { Column } from "./layout";
import { Text } from "./text";
import { SPACING, useColors, type Tone } from "./tokens";

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  message?: string;
  tone?: Tone;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = "primary",
  children,
}: EmptyStateProps): ReactNode {
  const colors = useColors();

  return (
    <Column
      gap="lg"
      style={{ paddingVertical: SPACING.xl, paddingHorizontal: SPACING.sm }}
    >
      <Column gap="xs" align="center">
        <DoorIcon glyph={icon} tone={tone} width={72} />
        <View
          style={{
            width: 104,
            height: 8,
            borderRadius: 3,
            backgroundColor: colors[tone],
          }}
        />
      </Column>
      <Column gap="xs">
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {children ? <Column gap="sm">{children}</Column> : null}
    </Column>
  );
}
