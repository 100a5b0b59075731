import { useMutation, useQuery } from "@tanstack/react-query";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useAccount, useBusiness, useIsOwner } from "../../platform/account";
import { createAccountStorage } from "../../platform/account-storage";
import { useRuntime } from "../../platform/runtime";
import { Button } from "../../ui/button";
import { IconButton } from "../../ui/icon-button";
import { Row } from "../../ui/layout";
import { Text } from "../../ui/text";
import { SPACING, useColors } from "../../ui/tokens";
import { usePushPermission } from "./use-push-permission";

const DISMISSAL_KEY = "push-prompt-dismissed";

function useDismissal(): { isDismissed: boolean; dismiss: () => void } {
  const storage = createAccountStorage(
    useRuntime().sessionStore,
    useAccount().user.id,
  );
  const query = useQuery({
    queryKey: [DISMISSAL_KEY],
    queryFn: async () => (await storage.getItem(DISMISSAL_KEY)) !== null,
    networkMode: "always",
  });
  const dismissal = useMutation({
    mutationFn: () => storage.setItem(DISMISSAL_KEY, "true"),
  });

  return { isDismissed: query.data ?? true, dismiss: () => dismissal.mutate() };
}

/** Explains pushes before the system's one-time prompt. An owner is asked once offers can arrive. */
export function PushPrompt(): ReactNode {
  const colors = useColors();
  const isOwner = useIsOwner();
  const canReceiveWork = useBusiness().payoutsEnabled || !isOwner;
  const { permission, requestPermission } = usePushPermission();
  const { isDismissed, dismiss } = useDismissal();
  if (permission !== "requestable" || isDismissed || !canReceiveWork)
    return null;

  return (
    <Row
      gap="xs"
      style={{
        backgroundColor: colors.surface,
        borderColor: colors.divider,
        borderTopWidth: 1,
        paddingVertical: SPACING.sm,
        paddingLeft: SPACING.lg,
        paddingRight: SPACING.xs,
      }}
    >
      <Text variant="label" fill>
        {isOwner
          ? "Get notified of offers. First to accept wins."
          : "Get notified of your jobs and messages."}
      </Text>
      <Button label="Turn on" variant="secondary" onPress={requestPermission} />
      <IconButton label="Not now" icon={X} color="muted" onPress={dismiss} />
    </Row>
  );
}
