import { useIsOwner } from "../../platform/account";
import { useApi } from "../../platform/runtime";

/** Loads nothing for a member. */
export function useTeam() {
  return useApi().useQuery("get", "/v1/team", undefined, {
    enabled: useIsOwner(),
  });
}
