import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { createURL } from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";
import { readData } from "../../platform/http-client";
import { useRuntime, type Runtime } from "../../platform/runtime";

async function linkPayoutAccount({ http }: Runtime): Promise<void> {
  const { onboardingUrl } = await readData(
    http.POST("/v1/business/payout-account"),
  );
  if (!onboardingUrl) return;

  await openAuthSessionAsync(onboardingUrl, createURL("payouts"));

  // Linking is idempotent, so this call stores the new state without waiting for the provider's event.
  await http.POST("/v1/business/payout-account");
}

/** Linking that the provider finishes later reaches the app as a live update of the business. */
export function useLinkPayoutAccount(): UseMutationResult<void, Error, void> {
  const runtime = useRuntime();

  return useMutation({ mutationFn: () => linkPayoutAccount(runtime) });
}
