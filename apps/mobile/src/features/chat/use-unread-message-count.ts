import { useApi } from "../../platform/runtime";

export function useUnreadMessageCount(): number {
  return (
    useApi().useQuery("get", "/v1/chats/unread-count").data?.unreadCount ?? 0
  );
}
