import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { Avatar } from "../../components/avatar";
import type { Schemas } from "../../platform/runtime";
import { Card } from "../../ui/card";
import { Icon } from "../../ui/icon";
import { Column, Row } from "../../ui/layout";
import { Text } from "../../ui/text";
import { UnpaidBadge } from "./unpaid-badge";

export function ContactCard({
  contact,
}: {
  contact: Schemas["Contact"];
}): ReactNode {
  const detail = contact.addressText || (contact.phone ?? contact.email);

  return (
    <Card onPress={() => router.push(`/clients/${contact.id}`)}>
      <Row gap="md">
        <Avatar name={contact.name} />
        <Column gap="xs" fill>
          <Text variant="strong">{contact.name}</Text>
          {detail !== null && (
            <Text variant="secondary" numberOfLines={1}>
              {detail}
            </Text>
          )}
          <UnpaidBadge cents={contact.unpaidCents} />
        </Column>
        <Icon glyph={ChevronRight} />
      </Row>
    </Card>
  );
}
