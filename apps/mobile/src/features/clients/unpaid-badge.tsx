import Hourglass from "lucide-react-native/icons/hourglass";
import type { ReactNode } from "react";
import { useMoneyFormat } from "../../platform/format/use-format";
import { StatusBadge } from "../../ui/badge";
import { Row } from "../../ui/layout";

export function UnpaidBadge({ cents }: { cents: number }): ReactNode {
  const { formatMoney } = useMoneyFormat();
  if (cents === 0) return null;

  return (
    <Row>
      <StatusBadge
        label={`Owes ${formatMoney(cents)}`}
        icon={Hourglass}
        tone="warning"
      />
    </Row>
  );
}
