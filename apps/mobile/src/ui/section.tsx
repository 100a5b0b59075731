import type { ReactNode } from "react";
import { Column } from "./layout";
import { Text } from "./text";

interface SectionProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function Section({ title, hint, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm">
      <Column gap="none">
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {hint ? <Text variant="secondary">{hint}</Text> : null}
      </Column>
      {children}
    </Column>
  );
}
