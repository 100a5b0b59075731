import {
  NOTIFICATION_KINDS,
  type NotificationKind,
} from "@doorstep/domain/notifications";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { QueryView } from "../../components/query-view";
import { useIsOwner } from "../../platform/account";
import { useApi } from "../../platform/runtime";
import { Button } from "../../ui/button";
import { ListGroup, SwitchRow } from "../../ui/list-row";
import { ErrorNotice, Notice } from "../../ui/notice";
import { Section } from "../../ui/section";
import { SPACING } from "../../ui/tokens";
import { NOTIFICATION_KIND_DETAILS } from "./notification-kinds";
import { usePushPermission } from "./use-push-permission";

/** Shows the requested value while it is being saved, and the stored one again if saving fails. */
function NotificationSwitch({
  kind,
  isEnabled,
}: {
  kind: NotificationKind;
  isEnabled: boolean;
}): ReactNode {
  const api = useApi();
  const queryClient = useQueryClient();
  const { queryKey } = api.queryOptions("get", "/v1/notification-settings");
  const update = api.useMutation("put", "/v1/notification-settings/{kind}", {
    // Mutations with one scope run in order, so the last tap wins.
    scope: { id: "notification-settings" },
    onSuccess: (settings) => queryClient.setQueryData(queryKey, settings),
  });

  return (
    <>
      <SwitchRow
        {...NOTIFICATION_KIND_DETAILS[kind]}
        value={update.isPending ? update.variables.body.enabled : isEnabled}
        onChange={(enabled) =>
          update.mutate({ params: { path: { kind } }, body: { enabled } })
        }
      />
      {update.error && (
        <View style={{ padding: SPACING.md, paddingTop: 0 }}>
          <ErrorNotice error={update.error} />
        </View>
      )}
    </>
  );
}

export function NotificationSettings(): ReactNode {
  const query = useApi().useQuery("get", "/v1/notification-settings");
  const { permission, requestPermission } = usePushPermission();
  const isOwner = useIsOwner();
  const kinds = NOTIFICATION_KINDS.filter(
    (kind) => isOwner || kind !== "offer",
  );

  return (
    <Section
      title="Notifications"
      hint={permission === "granted" ? "Allowed on this phone." : undefined}
    >
      {permission && permission !== "granted" && (
        <Notice
          tone="warning"
          title="Notifications are off on this phone"
          message="You only see what's new when you open Doorstep."
        >
          <Button
            label={
              permission === "blocked"
                ? "Open phone settings"
                : "Turn on notifications"
            }
            onPress={requestPermission}
          />
        </Notice>
      )}
      <QueryView query={query} skeletonCardCount={2}>
        {(settings) => (
          <ListGroup>
            {kinds.map((kind) => (
              <NotificationSwitch
                key={kind}
                kind={kind}
                isEnabled={settings[kind]}
              />
            ))}
          </ListGroup>
        )}
      </QueryView>
    </Section>
  );
}
