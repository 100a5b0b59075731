import { router, useLocalSearchParams } from "expo-router";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactNode } from "react";
import { QueryScreen } from "../../components/query-view";
import { Screen } from "../../components/screen";
import {
  useAccount,
  useBusiness,
  useIsOwner,
  useUpdateBusiness,
} from "../../platform/account";
import { useApi } from "../../platform/runtime";
import { Button } from "../../ui/button";
import { Column } from "../../ui/layout";
import { ListGroup, ListRow, SwitchRow } from "../../ui/list-row";
import { ErrorNotice } from "../../ui/notice";
import { useTeam } from "../team/use-team";
import { ConflictsNotice, type Conflicts } from "./conflicts-notice";
import { TimeOffSection } from "./time-off-section";
import { TimeOffSheet } from "./time-off-sheet";
import { useTimeOffList } from "./use-time-off-list";
import { WeeklyHoursSection } from "./weekly-hours-section";

const TITLE = "Hours and time off";

function PauseOffersSwitch(): ReactNode {
  const { offersPaused } = useBusiness();
  const updateBusiness = useUpdateBusiness();

  return (
    <Column gap="sm">
      <ListGroup>
        <SwitchRow
          title="Pause new offers"
          subtitle={
            offersPaused
              ? "Paused. Booked jobs carry on."
              : "For when you're fully booked"
          }
          value={offersPaused}
          onChange={(isOn) =>
            updateBusiness.mutate({ body: { offersPaused: isOn } })
          }
        />
      </ListGroup>
      <ErrorNotice error={updateBusiness.error} />
    </Column>
  );
}

/** Shows the person in the `userId` parameter, or else the signed-in user. */
export function AvailabilityScreen(): ReactNode {
  const { user } = useAccount();
  const isOwner = useIsOwner();
  const { userId = user.id } = useLocalSearchParams<{ userId?: string }>();
  const isOwnCalendar = userId === user.id;
  const member = useTeam().data?.members.find(({ id }) => id === userId);
  const hoursQuery = useApi().useQuery("get", "/v1/users/{id}/availability", {
    params: { path: { id: userId } },
  });

  const [isAddingTimeOff, setIsAddingTimeOff] = useState(false);
  const [conflicts, setConflicts] = useState<Conflicts | null>(null);

  // The section's query starts here, so that it loads beside the hours and not after them.
  useTimeOffList(userId);

  function clearTimeOffConflicts(timeOffId: string): void {
    setConflicts((current) =>
      current?.timeOffId === timeOffId ? null : current,
    );
  }

  const footer = (
    <>
      {conflicts && (
        <ConflictsNotice {...conflicts} onDismiss={() => setConflicts(null)} />
      )}
      <Button
        label="Add time off"
        icon={Plus}
        onPress={() => setIsAddingTimeOff(true)}
      />
    </>
  );

  return (
    <QueryScreen title={TITLE} query={hoursQuery}>
      {(hours) => (
        <Screen title={TITLE} subtitle={member?.displayName} footer={footer}>
          {isOwner && isOwnCalendar && <PauseOffersSwitch />}
          <TimeOffSection userId={userId} onDeleted={clearTimeOffConflicts} />
          <WeeklyHoursSection
            userId={userId}
            hours={hours}
            onHoursSaved={(bookings) =>
              setConflicts({ cause: "weekly_hours", bookings })
            }
          />
          {isOwnCalendar && (
            <ListGroup>
              <ListRow
                icon={CalendarSync}
                title="Calendar feed"
                subtitle="See your jobs in Google, Apple or Outlook"
                onPress={() => router.push("/calendar-feed")}
              />
            </ListGroup>
          )}
          {isAddingTimeOff && (
            <TimeOffSheet
              userId={userId}
              onSaved={(bookings, timeOffId) =>
                setConflicts({ cause: "time_off", bookings, timeOffId })
              }
              onClose={() => setIsAddingTimeOff(false)}
            />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
