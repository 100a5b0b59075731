import { isJobOpen } from "@doorstep/domain/job-machine";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import Trash2 from "lucide-react-native/icons/trash-2";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState, type ReactNode } from "react";
import { RowAction } from "../../components/row-action";
import { useDateFormat } from "../../platform/format/use-format";
import type { Schemas } from "../../platform/runtime";
import { Button } from "../../ui/button";
import { Icon } from "../../ui/icon";
import { IconButton } from "../../ui/icon-button";
import { Column, Row } from "../../ui/layout";
import { ListGroup, ListRow } from "../../ui/list-row";
import { Section } from "../../ui/section";
import {
  AddVisitSheet,
  MoveVisitSheet,
  RemoveVisitSheet,
} from "./visit-sheets";

function VisitRow({
  job,
  visit,
}: {
  job: Schemas["JobDetail"];
  visit: Schemas["FurtherVisit"];
}): ReactNode {
  const { formatDay, formatTimeRange, formatPeriod } = useDateFormat();
  const [openSheet, setOpenSheet] = useState<"move" | "remove" | null>(null);

  const timeRange = formatTimeRange(visit.start, visit.end);
  const content = {
    title: formatDay(visit.start),
    subtitle: visit.needsRescheduling
      ? `${timeRange}\nNeeds a new time`
      : timeRange,
    leading: visit.needsRescheduling && (
      <Icon glyph={TriangleAlert} color="warning" size={22} />
    ),
  };
  if (!isJobOpen(job)) return <ListRow {...content} />;

  const sheetProps = { job, visit, onClose: () => setOpenSheet(null) };

  return (
    <Row gap="none">
      <Column fill>
        <ListRow
          {...content}
          trailing={<RowAction label="Move" />}
          onPress={() => setOpenSheet("move")}
        />
      </Column>
      <IconButton
        label={`Remove visit ${formatPeriod(visit.start, visit.end)}`}
        icon={Trash2}
        color="muted"
        onPress={() => setOpenSheet("remove")}
      />
      {openSheet === "move" && <MoveVisitSheet {...sheetProps} />}
      {openSheet === "remove" && <RemoveVisitSheet {...sheetProps} />}
    </Row>
  );
}

/** Lists the visits after the first. They can be changed while the job is open. */
export function FurtherVisitsSection({
  job,
}: {
  job: Schemas["JobDetail"];
}): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  const isEditable = isJobOpen(job);
  const hasVisits = job.furtherVisits.length > 0;
  if (!isEditable && !hasVisits) return null;

  return (
    <Section
      title="Further visits"
      hint={
        hasVisits ? undefined : "Coming back with a part, or for another day?"
      }
    >
      {hasVisits && (
        <ListGroup>
          {job.furtherVisits.map((visit) => (
            <VisitRow key={visit.id} job={job} visit={visit} />
          ))}
        </ListGroup>
      )}
      {isEditable && (
        <Button
          label="Add a visit"
          variant="secondary"
          icon={CalendarPlus}
          onPress={() => setIsAdding(true)}
        />
      )}
      {isAdding && (
        <AddVisitSheet job={job} onClose={() => setIsAdding(false)} />
      )}
    </Section>
  );
}
