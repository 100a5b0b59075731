import type { ReactNode } from "react";
import { useDateFormat } from "../../platform/format/use-format";
import { openPath } from "../../platform/navigation";
import type { Schemas } from "../../platform/runtime";
import { Card } from "../../ui/card";
import { Icon } from "../../ui/icon";
import { Column, Row } from "../../ui/layout";
import { Text } from "../../ui/text";
import { NOTIFICATION_KIND_DETAILS } from "./notification-kinds";

export function NotificationCard({
  notification: { kind, title, body, path, createdAt, readAt },
}: {
  notification: Schemas["Notification"];
}): ReactNode {
  const { formatDayAndTime } = useDateFormat();
  const isUnread = readAt === null;

  return (
    <Card onPress={() => openPath(path)}>
      <Row gap="md" align="flex-start">
        <Icon
          glyph={NOTIFICATION_KIND_DETAILS[kind].icon}
          color={isUnread ? "primary" : "muted"}
          size={22}
        />
        <Column gap="xs" fill>
          <Text variant="strong" color={isUnread ? "text" : "muted"}>
            {title}
          </Text>
          <Text color={isUnread ? "text" : "muted"} numberOfLines={4}>
            {body}
          </Text>
          <Row justify="space-between" wrap>
            <Text variant="secondary">{formatDayAndTime(createdAt)}</Text>
            {isUnread && (
              <Text variant="label" color="primary">
                Unread
              </Text>
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
