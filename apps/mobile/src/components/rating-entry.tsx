import type { ReactNode } from "react";
import type { Schemas } from "../platform/runtime";
import { Column, Row } from "../ui/layout";
import { Text } from "../ui/text";
import { Stars } from "./stars";

interface RatingEntryProps {
  title: string;
  subtitle?: string;
  rating: Pick<Schemas["Rating"], "stars" | "comment">;
}

export function RatingEntry({
  title,
  subtitle,
  rating,
}: RatingEntryProps): ReactNode {
  return (
    <Column gap="xs">
      <Row>
        <Text variant="strong" fill>
          {title}
        </Text>
        <Stars value={rating.stars} />
      </Row>
      {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      {rating.comment ? <Text selectable>{rating.comment}</Text> : null}
    </Column>
  );
}
