import Check from "lucide-react-native/icons/check";
import CheckCheck from "lucide-react-native/icons/check-check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import type { Status } from "../../ui/badge";
import { Icon } from "../../ui/icon";
import { Row } from "../../ui/layout";
import { Text } from "../../ui/text";

const STATUSES = {
  draft: { label: "draft", icon: Pencil, tone: "muted" },
  queued: { label: "queued", icon: Clock, tone: "warning" },
  sending: { label: "sending", icon: Clock, tone: "muted" },
  refused: { label: "not sent", icon: CircleAlert, tone: "danger" },
  sent: { label: "sent", icon: Check, tone: "muted" },
  read: { label: "read", icon: CheckCheck, tone: "primary" },
} satisfies Record<string, Status>;

export type DeliveryStatusName = keyof typeof STATUSES;

export function DeliveryStatus({
  status,
}: {
  status: DeliveryStatusName;
}): ReactNode {
  const { label, icon, tone } = STATUSES[status];

  return (
    <Row gap="xs">
      <Icon glyph={icon} color={tone} size={16} />
      <Text variant="caption" color={tone}>
        {label}
      </Text>
    </Row>
  );
}
