import { useQueryClient } from "@tanstack/react-query";
import { noop } from "es-toolkit/function";
import { useEffect } from "react";
import { useApi, useRuntime } from "../../platform/runtime";

const UNREAD_COUNT_ROUTE = "/v1/notifications/unread-count";

const NOTIFICATION_PATH_PATTERN =
  /^\/((offers|jobs|chat)\/[\w-]+|clients|calendar)$/;

export function useUnreadNotificationCount(): number {
  return useApi().useQuery("get", UNREAD_COUNT_ROUTE).data?.unreadCount ?? 0;
}

/** Marks the notifications that lead to the open screen as read, however the user got there. */
export function useMarkPathRead(path: string): void {
  const { http } = useRuntime();
  const queryClient = useQueryClient();
  const unreadCount = useUnreadNotificationCount();

  useEffect(() => {
    if (unreadCount === 0 || !NOTIFICATION_PATH_PATTERN.test(path)) return;

    // Not a mutation, which would refetch the screen that has just loaded. A failure leaves them unread.
    http.POST("/v1/notifications/read", { body: { path } }).then(({ data }) => {
      if (data?.unreadCount === unreadCount) return;

      for (const route of [UNREAD_COUNT_ROUTE, "/v1/notifications"])
        void queryClient.invalidateQueries({ queryKey: ["get", route] });
    }, noop);
  }, [http, queryClient, path, unreadCount]);
}
