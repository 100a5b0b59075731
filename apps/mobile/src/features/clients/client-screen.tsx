import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { PagedList } from "../../components/paged-list";
import { QueryScreen } from "../../components/query-view";
import { Screen } from "../../components/screen";
import { goBack, useRouteId } from "../../platform/navigation";
import { useApi } from "../../platform/runtime";
import { usePagingOptions } from "../../platform/use-paging-options";
import { Button } from "../../ui/button";
import { IconButton } from "../../ui/icon-button";
import { Column } from "../../ui/layout";
import { Text } from "../../ui/text";
import { JobCard } from "../jobs/job-card";
import { ContactDetails } from "./contact-details";
import { ContactFormSheet } from "./contact-form-sheet";
import { DeleteContactButton } from "./delete-contact-button";

export function ClientScreen(): ReactNode {
  const api = useApi();
  const request = { params: { path: { id: useRouteId() } } };
  const contactQuery = api.useQuery("get", "/v1/contacts/{id}", request);
  const jobList = api.useInfiniteQuery(
    "get",
    "/v1/contacts/{id}/jobs",
    request,
    usePagingOptions(),
  );
  const [isEditing, setIsEditing] = useState(false);

  return (
    <QueryScreen title="Client" query={contactQuery}>
      {(contact) => (
        <Screen
          title="Client"
          isScrollable={false}
          actions={
            <IconButton
              label="Edit client"
              icon={Pencil}
              onPress={() => setIsEditing(true)}
            />
          }
          footer={
            <Button
              label="New job"
              icon={Plus}
              onPress={() => router.push(`/new-job?contactId=${contact.id}`)}
            />
          }
        >
          <PagedList
            query={jobList}
            header={
              <Column gap="lg">
                <ContactDetails contact={contact} />
                <Text variant="heading" role="heading">
                  Jobs
                </Text>
              </Column>
            }
            renderItem={(job) => <JobCard job={job} />}
            emptyState={
              <Text color="muted">
                No jobs yet. Tap New job to book the first.
              </Text>
            }
          />
          {isEditing && (
            <ContactFormSheet
              contact={contact}
              onClose={() => setIsEditing(false)}
            >
              <DeleteContactButton
                contact={contact}
                onDeleted={() => {
                  setIsEditing(false);
                  goBack();
                }}
              />
            </ContactFormSheet>
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
