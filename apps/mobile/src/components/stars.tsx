import { MAX_STARS, STAR_VALUES } from "@doorstep/domain/ratings";
import Star from "lucide-react-native/icons/star";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Row } from "../ui/layout";
import { useColors } from "../ui/tokens";

export function StarIcon({
  isFilled,
  size,
}: {
  isFilled: boolean;
  size: number;
}): ReactNode {
  const colors = useColors();

  return (
    <View aria-hidden>
      <Star
        size={size}
        strokeWidth={1.5}
        color={isFilled ? colors.warning : colors.controlBorder}
        fill={isFilled ? colors.accent : "none"}
      />
    </View>
  );
}

export function Stars({ value }: { value: number }): ReactNode {
  return (
    <Row
      accessible
      role="img"
      aria-label={`${value} out of ${MAX_STARS} stars`}
      gap="none"
    >
      {STAR_VALUES.map((stars) => (
        <StarIcon key={stars} isFilled={stars <= value} size={20} />
      ))}
    </Row>
  );
}
