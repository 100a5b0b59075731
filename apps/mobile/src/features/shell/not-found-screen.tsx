import { router } from "expo-router";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { Screen } from "../../components/screen";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Not found">
      <EmptyState
        icon={SearchX}
        tone="muted"
        title="There's nothing at this link"
        message="It may be mistyped or out of date."
      >
        <Button
          label="Go to Jobs"
          variant="secondary"
          onPress={() => router.dismissTo("/")}
        />
      </EmptyState>
    </Screen>
  );
}
