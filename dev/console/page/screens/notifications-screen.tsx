import type { VNode } from "preact";
import { ActionButton } from "../components/action-button";
import { ListRow } from "../components/list-row";
import { QueryView } from "../components/query-view";
import { api, fetchAllPages } from "../platform/api";
import { useQuery } from "../platform/queries";

export function NotificationsScreen(): VNode {
  const query = useQuery({
    queryKey: ["notifications"],
    queryFn: () =>
      fetchAllPages((query) =>
        api.GET("/v1/client/notifications", { params: { query } }),
      ),
  });

  return (
    <>
      <div class="split">
        <h1>Notifications</h1>
        {query.data?.some(({ readAt }) => !readAt) && (
          <ActionButton
            label="Mark all read"
            action={() =>
              api.POST("/v1/client/notifications/read", { body: {} })
            }
          />
        )}
      </div>
      <QueryView query={query}>
        {(notifications) => (
          <div class="list">
            {notifications.length === 0 && (
              <p class="list-row muted">
                Nothing yet. News about your jobs will appear here.
              </p>
            )}
            {notifications.map(({ id, path, title, body, readAt }) => (
              <ListRow key={id} path={path} title={title} detail={body}>
                {!readAt && <span class="badge info">New</span>}
              </ListRow>
            ))}
          </div>
        )}
      </QueryView>
    </>
  );
}
