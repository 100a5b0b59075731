import { useQueryClient } from "@tanstack/react-query";
import { useEffect, type ReactNode } from "react";
import { QueryScreen } from "../../components/query-view";
import { useApi } from "../../platform/runtime";
import { JoinTeamScreen } from "./join-team-screen";

/** Asks the user to answer each open invitation before `children` are shown. */
export function InvitationGate({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const queryClient = useQueryClient();
  const invitationsQuery = useApi().useQuery("get", "/v1/me/invitations");

  // A removed member who signs in again arrives here, with the former business's data still cached.
  useEffect(
    () => queryClient.removeQueries({ type: "inactive" }),
    [queryClient],
  );

  return (
    <QueryScreen title="Doorstep" onBack={null} query={invitationsQuery}>
      {({ items: [invitation] }) =>
        invitation ? (
          <JoinTeamScreen key={invitation.id} invitation={invitation} />
        ) : (
          children
        )
      }
    </QueryScreen>
  );
}
