import { router } from "expo-router";
import { useEffect, useRef } from "react";
import { useSetAccount } from "../../platform/account";
import { useApi } from "../../platform/runtime";

/** Marks onboarding as finished, then opens Payout setup. */
export function useCompleteOnboarding() {
  const setAccount = useSetAccount();
  const isCompleteRef = useRef(false);

  // Payout setup is a protected route that opens in the same render that unmounts onboarding.
  useEffect(
    () => () => {
      if (isCompleteRef.current) router.push("/payouts");
    },
    [],
  );

  return useApi().useMutation("post", "/v1/business/complete-onboarding", {
    onSuccess(account) {
      isCompleteRef.current = true;
      setAccount(account);
    },
  });
}
