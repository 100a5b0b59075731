import type { ErrorBoundaryProps } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { use, useEffect, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { MonitorContext } from "../../platform/monitor";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { CONTENT_COLUMN, SPACING, useColors } from "../../ui/tokens";

/** Replaces the root layout after a rendering error, so it cannot use that layout's providers. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const colors = useColors();
  const monitor = use(MonitorContext);

  useEffect(() => monitor?.reportError(error), [monitor, error]);

  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: colors.canvas }}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title="Something went wrong"
          message="Doorstep couldn't show this screen. Everything you've saved is safe."
        >
          <Button label="Try again" onPress={() => void retry()} />
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    justifyContent: "center",
    padding: SPACING.lg,
  },
});
