import type { ReactNode } from "react";
import { Text } from "../ui/text";

/** The trailing word of a ListRow that says what pressing the row does. */
export function RowAction({ label }: { label: string }): ReactNode {
  return (
    <Text variant="label" color="primary">
      {label}
    </Text>
  );
}
