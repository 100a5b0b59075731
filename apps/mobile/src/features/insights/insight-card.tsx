import type { ReactNode } from "react";
import { Card } from "../../ui/card";
import { Column } from "../../ui/layout";
import { Text } from "../../ui/text";
import { NO_DATA_TEXT } from "./use-metrics";

export function InsightCard({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Card>
      <Column role="group" aria-label={title} gap="sm">
        <Text variant="strong" role="heading">
          {title}
        </Text>
        {children}
      </Column>
    </Card>
  );
}

export function NoData({ hint }: { hint: string | undefined }): ReactNode {
  return (
    <Column gap="none">
      <Text variant="heading" color="muted">
        {NO_DATA_TEXT}
      </Text>
      <Text variant="secondary">{hint}</Text>
    </Column>
  );
}
