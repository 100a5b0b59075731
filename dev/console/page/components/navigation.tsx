import { markReadSchema } from "@doorstep/contract/notifications";
import type { VNode } from "preact";
import { useEffect } from "preact/hooks";
import { readBody } from "../../../api-client";
import { api } from "../platform/api";
import { useAction, useQuery } from "../platform/queries";

function useUnreadCount(list: "chats" | "notifications"): number {
  const { data } = useQuery({
    queryKey: ["unread-count", list],
    queryFn: () => readBody(api.GET(`/v1/client/${list}/unread-count`)),
  });

  return data?.unreadCount ?? 0;
}

/** Marks the notifications that lead to `path` as read, also those that arrive while it is open. */
function useMarkNotificationsRead(path: string, unreadCount: number): void {
  const { runAction } = useAction();

  useEffect(() => {
    const { data: body } = markReadSchema.safeParse({ path });
    if (body && unreadCount > 0)
      runAction(() => api.POST("/v1/client/notifications/read", { body }));
  }, [path, unreadCount]);
}

export function Navigation({ path }: { path: string }): VNode {
  const notificationCount = useUnreadCount("notifications");
  useMarkNotificationsRead(path, notificationCount);

  const links = [
    { path: "/", label: "My jobs" },
    { path: "/chat", label: "Chats", unreadCount: useUnreadCount("chats") },
    {
      path: "/notifications",
      label: "Notifications",
      unreadCount: notificationCount,
    },
    { path: "/account", label: "Account" },
  ];

  return (
    <nav>
      {links.map(({ label, unreadCount = 0, ...link }) => (
        <a
          key={link.path}
          href={`#${link.path}`}
          aria-current={link.path === path && "page"}
        >
          {label}
          {unreadCount > 0 && <span class="counter">{unreadCount}</span>}
        </a>
      ))}
    </nav>
  );
}
