import { useQueryClient } from "@tanstack/react-query";
import { createContext, use } from "react";
import { useApi, type Schemas } from "./runtime";

export const AccountContext = createContext<Schemas["Account"] | undefined>(
  undefined,
);

/** For screens behind sign-in. */
export function useAccount(): Schemas["Account"] {
  const account = use(AccountContext);
  if (!account)
    throw new Error("useAccount was called without a signed-in account");

  return account;
}

/** For screens that are shown only once the user has a business. */
export function useBusiness(): Schemas["Business"] {
  const { business } = useAccount();
  if (!business)
    throw new Error("useBusiness was called for an account without a business");

  return business;
}

export function useIsOwner(): boolean {
  return useAccount().user.role === "owner";
}

/** Returns an `onSuccess` handler that shows the account from a write's response without waiting for a refetch. */
export function useSetAccount(): (account: Schemas["Account"]) => void {
  const queryClient = useQueryClient();
  const { queryKey } = useApi().queryOptions("get", "/v1/me");

  return (account) => {
    queryClient.setQueryData(queryKey, account);
  };
}

export function useUpdateBusiness() {
  return useApi().useMutation("patch", "/v1/business", {
    onSuccess: useSetAccount(),
  });
}
