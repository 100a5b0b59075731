import { useMutation, useQuery } from "@tanstack/react-query";
import type { PushPermission } from "../../platform/push-service";
import { useRuntime } from "../../platform/runtime";

interface PushPermissionState {
  /** Undefined until the system has answered. */
  permission: PushPermission | undefined;
  requestPermission: () => void;
}

/** The permission is read again after a request, and whenever the app returns to the foreground. */
export function usePushPermission(): PushPermissionState {
  const { push } = useRuntime().services;
  const query = useQuery({
    queryKey: ["push-permission"],
    queryFn: () => push.getPermission(),
    networkMode: "always",
    staleTime: 0,
  });
  const request = useMutation({ mutationFn: () => push.requestPermission() });

  return { permission: query.data, requestPermission: () => request.mutate() };
}
