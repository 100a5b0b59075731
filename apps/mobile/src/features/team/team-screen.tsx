import { router } from "expo-router";
import UserPlus from "lucide-react-native/icons/user-plus";
import Users from "lucide-react-native/icons/users";
import { useState, type ReactNode } from "react";
import { Avatar } from "../../components/avatar";
import { QueryView } from "../../components/query-view";
import { Screen } from "../../components/screen";
import { formatTrades } from "../../components/trades";
import type { Schemas } from "../../platform/runtime";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { ListGroup, ListRow } from "../../ui/list-row";
import { Section } from "../../ui/section";
import { InvitationRow } from "./invitation-row";
import { InviteSheet } from "./invite-sheet";
import { useTeam } from "./use-team";

const MEMBER_ACCESS_TEXT =
  "Members see only their own jobs and chats, and no payouts or insights.";

function TeamLists({ members, invitations }: Schemas["Team"]): ReactNode {
  if (members.length === 0 && invitations.length === 0)
    return (
      <EmptyState
        icon={Users}
        title="It's just you so far"
        message={`Invite the people you work with, and assign jobs to whoever is free. ${MEMBER_ACCESS_TEXT}`}
      />
    );

  return (
    <>
      {members.length > 0 && (
        <Section title="Members" hint={MEMBER_ACCESS_TEXT}>
          <ListGroup>
            {members.map(({ id, displayName, trades }) => (
              <ListRow
                key={id}
                leading={<Avatar name={displayName} />}
                title={displayName}
                subtitle={formatTrades(trades)}
                onPress={() => router.push(`/team/${id}`)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {invitations.length > 0 && (
        <Section title="Invited">
          <ListGroup>
            {invitations.map((invitation) => (
              <InvitationRow key={invitation.id} invitation={invitation} />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}

export function TeamScreen(): ReactNode {
  const teamQuery = useTeam();
  const [isInviting, setIsInviting] = useState(false);

  return (
    <Screen
      title="Team"
      footer={
        <Button
          label="Invite a member"
          icon={UserPlus}
          onPress={() => setIsInviting(true)}
        />
      }
    >
      <QueryView query={teamQuery}>
        {(team) => <TeamLists {...team} />}
      </QueryView>
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
