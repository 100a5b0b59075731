import { PAYMENT_METHOD_LABELS } from "@doorstep/domain/billing";
import { formatInvoiceNumber } from "@doorstep/domain/invoice-names";
import { router } from "expo-router";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Hourglass from "lucide-react-native/icons/hourglass";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import {
  useDateFormat,
  useMoneyFormat,
} from "../../platform/format/use-format";
import type { Schemas } from "../../platform/runtime";
import { StatusBadge, type Status } from "../../ui/badge";
import { Card } from "../../ui/card";
import { Column, Row } from "../../ui/layout";
import { Text } from "../../ui/text";

const BADGE_BY_STATUS: Record<Schemas["PaymentListItem"]["status"], Status> = {
  not_requested: {
    label: "Not requested",
    icon: TriangleAlert,
    tone: "warning",
  },
  awaiting_approval: {
    label: "Awaiting approval",
    icon: Hourglass,
    tone: "warning",
  },
  requested: { label: "Unpaid", icon: Hourglass, tone: "warning" },
  pending: { label: "Processing", icon: Hourglass, tone: "primary" },
  failed: { label: "Failed", icon: CircleAlert, tone: "danger" },
  succeeded: { label: "Paid", icon: CircleCheck, tone: "success" },
  refunded: { label: "Refunded", icon: Undo2, tone: "muted" },
};

export function PaymentCard({
  item,
}: {
  item: Schemas["PaymentListItem"];
}): ReactNode {
  const { formatDate } = useDateFormat();
  const { formatExactMoney } = useMoneyFormat();
  const details = [
    formatDate(item.paidAt ?? item.slotStart),
    item.invoiceNumber && `No. ${formatInvoiceNumber(item.invoiceNumber)}`,
    item.paidAt && item.method && PAYMENT_METHOD_LABELS[item.method],
  ];

  return (
    <Card onPress={() => router.push(`/jobs/${item.id}`)}>
      <Column gap="none">
        <Row gap="md" align="flex-start">
          <Text variant="heading" fill>
            {item.clientName}
          </Text>
          {item.amountCents !== null && (
            <Text variant="heading">{formatExactMoney(item.amountCents)}</Text>
          )}
        </Row>
        <Text color="muted">{item.title}</Text>
      </Column>
      <Row justify="space-between" wrap>
        <Text variant="secondary">{details.filter(Boolean).join(" · ")}</Text>
        <StatusBadge {...BADGE_BY_STATUS[item.status]} />
      </Row>
    </Card>
  );
}
