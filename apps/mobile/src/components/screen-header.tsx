import ArrowLeft from "lucide-react-native/icons/arrow-left";
import type { ReactNode } from "react";
import { goBack, useHardwareBack } from "../platform/navigation";
import { IconButton } from "../ui/icon-button";
import { Column, Row } from "../ui/layout";
import { Text } from "../ui/text";
import { CONTENT_COLUMN, MAIN_ACTION_HEIGHT, SPACING } from "../ui/tokens";

export interface ScreenHeaderProps {
  /** Without a title there is no header. */
  title?: string;
  subtitle?: string;
  /** Null marks a top-level screen, which has a large title and no back button. */
  onBack?: (() => void) | null;
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack = goBack,
  actions,
}: ScreenHeaderProps): ReactNode {
  useHardwareBack(onBack === goBack ? null : onBack);
  if (!title) return null;

  return (
    <Row
      gap="none"
      style={[
        CONTENT_COLUMN,
        {
          minHeight: MAIN_ACTION_HEIGHT,
          paddingLeft: onBack ? SPACING.xs : SPACING.lg,
          paddingRight: SPACING.xs,
        },
      ]}
    >
      {onBack && <IconButton label="Back" icon={ArrowLeft} onPress={onBack} />}
      <Column gap="none" fill style={{ paddingVertical: SPACING.sm }}>
        <Text
          variant={onBack ? "heading" : "title"}
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}
