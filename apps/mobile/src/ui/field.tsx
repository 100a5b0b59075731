import type { ReactNode } from "react";
import { Column } from "./layout";
import { Text } from "./text";
import { useAnnouncement } from "./use-announcement";

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

/** Puts a label above a control, and its hint or error beneath. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error);

  return (
    <Column gap="sm">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="label" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </Column>
  );
}
