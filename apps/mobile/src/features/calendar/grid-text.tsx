import type { ComponentProps, ReactNode } from "react";
import { Text } from "../../ui/text";
import { MAX_GRID_FONT_SCALE } from "./grid-layout";

export function GridText(props: ComponentProps<typeof Text>): ReactNode {
  return (
    <Text
      variant="caption"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      {...props}
    />
  );
}
