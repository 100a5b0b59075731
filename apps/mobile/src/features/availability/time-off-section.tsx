import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";
import { QueryView } from "../../components/query-view";
import { useTimeZoneMismatch } from "../../platform/format/time-zones";
import { useDateFormat } from "../../platform/format/use-format";
import { useApi, type Schemas } from "../../platform/runtime";
import { Button } from "../../ui/button";
import { ConfirmSheet } from "../../ui/confirm-sheet";
import { IconButton } from "../../ui/icon-button";
import { ListGroup, ListRow } from "../../ui/list-row";
import { Section } from "../../ui/section";
import { Text } from "../../ui/text";
import { formatTimeOffPeriod } from "./time-off-period";
import { useTimeOffList } from "./use-time-off-list";

interface TimeOffRowProps {
  timeOff: Schemas["TimeOff"];
  onDeleted: (timeOffId: string) => void;
}

function TimeOffRow({ timeOff, onDeleted }: TimeOffRowProps): ReactNode {
  const period = formatTimeOffPeriod(timeOff, useDateFormat());
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteTimeOff = useApi().useMutation("delete", "/v1/time-off/{id}", {
    onSuccess: () => {
      setIsConfirming(false);
      onDeleted(timeOff.id);
    },
  });

  return (
    <>
      <ListRow
        title={period}
        subtitle={timeOff.note ?? undefined}
        trailing={
          <IconButton
            label={`Delete time off, ${period}`}
            icon={Trash}
            color="danger"
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete this time off?"
          message={`${period}. Jobs can be booked in that time again.`}
          confirmLabel="Yes, delete it"
          mutation={deleteTimeOff}
          onConfirm={() =>
            deleteTimeOff.mutate({ params: { path: { id: timeOff.id } } })
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

interface TimeOffSectionProps {
  userId: string;
  onDeleted: (timeOffId: string) => void;
}

export function TimeOffSection({
  userId,
  onDeleted,
}: TimeOffSectionProps): ReactNode {
  const zones = useTimeZoneMismatch();
  const timeOffQuery = useTimeOffList(userId);

  return (
    <Section
      title="Time off"
      hint={zones ? `In ${zones.device}, like this phone.` : undefined}
    >
      <QueryView query={timeOffQuery} skeletonCardCount={1}>
        {({ pages }) => {
          const items = pages.flatMap((page) => page.items);

          return items.length === 0 ? (
            <Text color="muted">
              None planned. Add time off to keep a morning or a vacation free of
              jobs.
            </Text>
          ) : (
            <ListGroup>
              {items.map((timeOff) => (
                <TimeOffRow
                  key={timeOff.id}
                  timeOff={timeOff}
                  onDeleted={onDeleted}
                />
              ))}
            </ListGroup>
          );
        }}
      </QueryView>
      {timeOffQuery.hasNextPage && (
        <Button
          label="Show more"
          variant="quiet"
          isBusy={timeOffQuery.isFetchingNextPage}
          onPress={() => void timeOffQuery.fetchNextPage()}
        />
      )}
    </Section>
  );
}
