import { router } from "expo-router";
import type { ReactNode } from "react";
import { useDateFormat } from "../platform/format/use-format";
import type { Schemas } from "../platform/runtime";
import { ListGroup, ListRow } from "../ui/list-row";
import { Sheet } from "../ui/sheet";
import { Text } from "../ui/text";

interface VisitListSheetProps {
  title: string;
  message: string;
  visits: readonly (Schemas["Booking"] | Schemas["UnreservedVisit"])[];
  onClose: () => void;
}

export function VisitListSheet({
  title,
  message,
  visits,
  onClose,
}: VisitListSheetProps): ReactNode {
  const { formatPeriod } = useDateFormat();

  function openJob(jobId: string): void {
    onClose();
    router.push(`/jobs/${jobId}`);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted">{message}</Text>
      <ListGroup>
        {visits.map((visit) => (
          <ListRow
            key={visit.id}
            title={visit.title}
            subtitle={`${visit.clientName} · ${formatPeriod(visit.start, visit.end)}`}
            onPress={() => openJob(visit.jobId)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
