import { HOUR_MS } from "@doorstep/domain/time";
import Timer from "lucide-react-native/icons/timer";
import type { ReactNode } from "react";
import { useDateFormat } from "../../platform/format/use-format";
import { useNow } from "../../platform/server-time";
import { StatusBadge } from "../../ui/badge";

const URGENCY_THRESHOLD_MS = 4 * HOUR_MS;

export function OfferExpiry({ expiresAt }: { expiresAt: string }): ReactNode {
  const { formatTimeUntil } = useDateFormat();
  const remainingMs = Date.parse(expiresAt) - useNow().getTime();

  return (
    <StatusBadge
      icon={Timer}
      tone={remainingMs < URGENCY_THRESHOLD_MS ? "warning" : "muted"}
      label={
        remainingMs > 0 ? `Expires in ${formatTimeUntil(expiresAt)}` : "Expired"
      }
    />
  );
}
