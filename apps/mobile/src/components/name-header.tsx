import type { ReactNode } from "react";
import { Column, Row } from "../ui/layout";
import { Text } from "../ui/text";
import { Avatar } from "./avatar";

/** A longer name uses smaller type, so that it does not fill a narrow screen. */
const MAX_TITLE_LENGTH = 24;

interface NameHeaderProps {
  name: string;
  photoUrl?: string | null;
  /** Rendered beneath the name. */
  children: ReactNode;
}

/** Heads a screen about one person or business. */
export function NameHeader({
  name,
  photoUrl,
  children,
}: NameHeaderProps): ReactNode {
  return (
    <Row gap="lg">
      <Avatar name={name} photoUrl={photoUrl} size={64} />
      <Column gap="xs" fill>
        <Text variant={name.length > MAX_TITLE_LENGTH ? "heading" : "title"}>
          {name}
        </Text>
        {children}
      </Column>
    </Row>
  );
}
