import type { VNode } from "preact";
import { ListRow } from "../../components/list-row";
import { QueryView } from "../../components/query-view";
import { api, fetchAllPages } from "../../platform/api";
import { useQuery } from "../../platform/queries";

export function ChatListScreen(): VNode {
  const query = useQuery({
    queryKey: ["chats"],
    queryFn: () =>
      fetchAllPages((query) =>
        api.GET("/v1/client/chats", { params: { query } }),
      ),
  });

  return (
    <>
      <h1>Chats</h1>
      <QueryView query={query}>
        {(threads) => (
          <div class="list">
            {threads.length === 0 && (
              <p class="list-row muted">
                No chats yet. One starts when a business asks about a job or
                accepts it.
              </p>
            )}
            {threads.map(
              ({
                id,
                channelUrl,
                businessName,
                title,
                lastMessage,
                unreadCount,
              }) => (
                <ListRow
                  key={id}
                  path={`/chat/${channelUrl}`}
                  title={businessName}
                  detail={[title, lastMessage?.text]
                    .filter(Boolean)
                    .join(" · ")}
                >
                  {unreadCount > 0 && (
                    <span class="badge info">{unreadCount} unread</span>
                  )}
                </ListRow>
              ),
            )}
          </div>
        )}
      </QueryView>
    </>
  );
}
