import Lock from "lucide-react-native/icons/lock";
import type { ComponentType, ReactNode } from "react";
import { Screen } from "../../components/screen";
import { useIsOwner } from "../../platform/account";
import { EmptyState } from "../../ui/empty-state";

/** Wraps a route's screen, so that a team member who follows a link to it is told why it is closed. */
export function requireOwner(OwnerScreen: ComponentType): ComponentType {
  return function OwnerRoute(): ReactNode {
    if (useIsOwner()) return <OwnerScreen />;

    return (
      <Screen title="Owner only">
        <EmptyState
          icon={Lock}
          tone="muted"
          title="Access denied"
          message="Only the owner of the business can open this."
        />
      </Screen>
    );
  };
}
