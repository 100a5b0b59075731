import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleX from "lucide-react-native/icons/circle-x";
import Hourglass from "lucide-react-native/icons/hourglass";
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
import { describeApproval } from "./approval-text";
import { useBill } from "./use-bill";

const BADGE_BY_STATUS: Record<Schemas["Approval"]["status"], Status> = {
  pending: { label: "Waiting", icon: Hourglass, tone: "warning" },
  approved: { label: "Approved", icon: CircleCheck, tone: "success" },
  declined: { label: "Declined", icon: CircleX, tone: "danger" },
  superseded: { label: "Outdated", icon: Undo2, tone: "muted" },
};

function ApprovalDetails({
  approval,
}: {
  approval: Schemas["Approval"];
}): ReactNode {
  const dateFormat = useDateFormat();
  const { formatExactMoney } = useMoneyFormat();

  return (
    <>
      <Row justify="space-between" wrap>
        <Text variant="amount">{formatExactMoney(approval.totalCents)}</Text>
        <StatusBadge {...BADGE_BY_STATUS[approval.status]} />
      </Row>
      {approval.taxCents > 0 && (
        <Text variant="secondary">
          Includes {formatExactMoney(approval.taxCents)} tax.
        </Text>
      )}
      <Text variant="secondary">{describeApproval(approval, dateFormat)}</Text>
    </>
  );
}

/** The chat's card for the `approval_requested` timeline entry with `jobEventId`. */
export function ApprovalCard({
  jobId,
  jobEventId,
}: {
  jobId: string;
  jobEventId: number;
}): ReactNode {
  const { data: bill } = useBill(jobId);
  const approval = bill?.approvals.find(
    (candidate) => candidate.jobEventId === jobEventId,
  );

  return (
    <Card>
      <Column gap="xs">
        <Text variant="label">Total for approval</Text>
        {approval && <ApprovalDetails approval={approval} />}
      </Column>
    </Card>
  );
}
