import { memberTradesSchema } from "@doorstep/contract/teams";
import { zodResolver } from "@hookform/resolvers/zod";
import Clock from "lucide-react-native/icons/clock";
import UserX from "lucide-react-native/icons/user-x";
import Wrench from "lucide-react-native/icons/wrench";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";
import { FormSheet } from "../../components/forms/form-sheet";
import { NameHeader } from "../../components/name-header";
import { QueryView } from "../../components/query-view";
import { Screen } from "../../components/screen";
import { formatTrades } from "../../components/trades";
import { goBack, useRouteId } from "../../platform/navigation";
import { useApi, type Schemas } from "../../platform/runtime";
import { Button } from "../../ui/button";
import { ConfirmSheet } from "../../ui/confirm-sheet";
import { EmptyState } from "../../ui/empty-state";
import { ListGroup, ListRow } from "../../ui/list-row";
import { Text } from "../../ui/text";
import { openAvailability } from "../availability/open-availability";
import { TradesField } from "./trades-field";
import { useTeam } from "./use-team";

interface MemberSheetProps {
  member: Schemas["TeamMember"];
  onClose: () => void;
}

function TradesSheet({ member, onClose }: MemberSheetProps): ReactNode {
  const setTrades = useApi().useMutation("patch", "/v1/team/members/{id}");
  const form = useForm({
    resolver: zodResolver(memberTradesSchema),
    defaultValues: { trades: member.trades },
  });

  return (
    <FormSheet
      title={member.displayName}
      form={form}
      save={(body) =>
        setTrades.mutateAsync({ params: { path: { id: member.id } }, body })
      }
      onClose={onClose}
    >
      <TradesField
        control={form.control}
        name="trades"
        savedTrades={member.trades}
      />
    </FormSheet>
  );
}

function RemoveSheet({ member, onClose }: MemberSheetProps): ReactNode {
  const removeMember = useApi().useMutation("delete", "/v1/team/members/{id}", {
    onSuccess() {
      onClose();
      goBack();
    },
  });

  return (
    <ConfirmSheet
      title={`Remove ${member.displayName}?`}
      message="They're signed out at once and lose their jobs and chats. Their open jobs go to you, and any that clash with your calendar are marked “Needs a new time or person”."
      confirmLabel="Yes, remove them"
      mutation={removeMember}
      onConfirm={() =>
        removeMember.mutate({ params: { path: { id: member.id } } })
      }
      onClose={onClose}
    />
  );
}

function MemberDetails({
  member,
}: {
  member: Schemas["TeamMember"];
}): ReactNode {
  const [openSheet, setOpenSheet] = useState<"trades" | "remove" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <NameHeader name={member.displayName}>
        <Text variant="secondary">{member.email}</Text>
      </NameHeader>
      <ListGroup>
        <ListRow
          icon={Wrench}
          title="Trades"
          subtitle={formatTrades(member.trades)}
          onPress={() => setOpenSheet("trades")}
        />
        <ListRow
          icon={Clock}
          title="Hours and time off"
          onPress={() => openAvailability(member.id)}
        />
      </ListGroup>
      <Button
        label="Remove from team"
        variant="danger"
        onPress={() => setOpenSheet("remove")}
      />
      {openSheet === "trades" && (
        <TradesSheet member={member} onClose={closeSheet} />
      )}
      {openSheet === "remove" && (
        <RemoveSheet member={member} onClose={closeSheet} />
      )}
    </>
  );
}

export function MemberScreen(): ReactNode {
  const memberId = useRouteId();
  const teamQuery = useTeam();

  return (
    <Screen title="Team member">
      <QueryView query={teamQuery}>
        {({ members }) => {
          const member = members.find(({ id }) => id === memberId);

          return member ? (
            <MemberDetails member={member} />
          ) : (
            <EmptyState
              icon={UserX}
              tone="muted"
              title="Not on your team"
              message="This person may have been removed."
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}
