import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { Icon, type Glyph } from "./icon";
import { Column, Row } from "./layout";
import { Text } from "./text";
import { RADIUS, SPACING, useColors, type Tone } from "./tokens";
import { useAnnouncement } from "./use-announcement";

const ICON_BY_TONE: Record<Tone, Glyph> = {
  muted: Info,
  primary: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

export interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string;
  /** Buttons that act on the notice. */
  children?: ReactNode;
}

export function Notice({
  tone,
  title,
  message,
  children,
}: NoticeProps): ReactNode {
  const colors = useColors();
  useAnnouncement(title);

  return (
    <Column
      role={tone === "danger" ? "alert" : "status"}
      style={{
        backgroundColor: colors.tint[tone],
        padding: SPACING.md,
        borderRadius: RADIUS.control,
      }}
    >
      <Row align="flex-start">
        <Icon glyph={ICON_BY_TONE[tone]} color={tone} size={22} />
        <Column gap="xs" fill>
          <Text variant="strong" color={tone}>
            {title}
          </Text>
          {message ? (
            <Text variant="secondary" color="text">
              {message}
            </Text>
          ) : null}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

/** Shows a failed action's message, and nothing while `error` is absent. */
export function ErrorNotice({
  error,
}: {
  error: { message?: string } | null | undefined;
}): ReactNode {
  return error?.message ? <Notice tone="danger" title={error.message} /> : null;
}
