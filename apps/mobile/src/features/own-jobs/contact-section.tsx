import { router } from "expo-router";
import Contact from "lucide-react-native/icons/contact";
import type { ReactNode } from "react";
import { useIsOwner } from "../../platform/account";
import type { Schemas } from "../../platform/runtime";
import { Column } from "../../ui/layout";
import { ListGroup, ListRow } from "../../ui/list-row";
import { ContactActions } from "../clients/contact-actions";
import { SeriesCard } from "./series-card";

export function ContactSection({
  job,
}: {
  job: Schemas["JobDetail"];
}): ReactNode {
  const contactId = useIsOwner() ? job.contactId : null;
  if (!contactId && !job.clientPhone && !job.seriesIntervalWeeks) return null;

  return (
    <Column>
      {contactId !== null && (
        <ListGroup>
          <ListRow
            icon={Contact}
            title={job.clientName}
            subtitle="Details, notes and past jobs"
            onPress={() => router.push(`/clients/${contactId}`)}
          />
        </ListGroup>
      )}
      <ContactActions phone={job.clientPhone} />
      <SeriesCard job={job} />
    </Column>
  );
}
