import type { ReactNode } from "react";
import { Icon, type Glyph } from "./icon";
import { Row } from "./layout";
import { Text, type TextColor } from "./text";

/** One secondary detail on a card, such as a time or a place. */
export function DetailLine({
  icon,
  text,
  color = "muted",
}: {
  icon: Glyph;
  text: string;
  color?: TextColor;
}): ReactNode {
  return (
    <Row>
      <Icon glyph={icon} color={color} size={18} />
      <Text variant="secondary" color={color} fill>
        {text}
      </Text>
    </Row>
  );
}
