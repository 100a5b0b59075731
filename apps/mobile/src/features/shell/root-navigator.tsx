import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { QueryFallback } from "../../components/query-view";
import { Screen } from "../../components/screen";
import { AccountContext } from "../../platform/account";
import { useApi } from "../../platform/runtime";
import { useSession } from "../../platform/session";

/** Shows Sign in, Onboarding or the business's screens, as the account's state requires. */
export function RootNavigator(): ReactNode {
  const isSignedIn = useSession() !== null;
  const accountQuery = useApi().useQuery("get", "/v1/me", undefined, {
    enabled: isSignedIn,
  });
  const account = accountQuery.data;
  const isOnboarded = Boolean(account?.business?.onboardedAt);

  if (isSignedIn && !account) {
    return (
      <Screen title="Doorstep" onBack={null}>
        <QueryFallback query={accountQuery} />
      </Screen>
    );
  }

  return (
    <AccountContext value={account}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(business)" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn && !isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="delete-data" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </AccountContext>
  );
}
