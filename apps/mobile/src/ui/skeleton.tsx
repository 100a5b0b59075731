import type { ReactNode } from "react";
import { View } from "react-native";
import { Card } from "./card";
import { Column } from "./layout";
import { RADIUS, useColors } from "./tokens";

const BAR_WIDTHS = ["55%", "85%", "35%"] as const;

export function Skeleton({ cardCount = 3 }: { cardCount?: number }): ReactNode {
  const colors = useColors();

  return (
    <Column accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          {BAR_WIDTHS.map((width) => (
            <View
              key={width}
              style={{
                width,
                height: 18,
                borderRadius: RADIUS.small,
                backgroundColor: colors.tint.muted,
              }}
            />
          ))}
        </Card>
      ))}
    </Column>
  );
}
