import Bell from "lucide-react-native/icons/bell";
import CheckCheck from "lucide-react-native/icons/check-check";
import type { ReactNode } from "react";
import { MutationButton } from "../../components/mutation-button";
import { PagedList } from "../../components/paged-list";
import { RefreshButton } from "../../components/refresh-button";
import { Screen } from "../../components/screen";
import { useApi } from "../../platform/runtime";
import { usePagingOptions } from "../../platform/use-paging-options";
import { EmptyState } from "../../ui/empty-state";
import { NotificationCard } from "./notification-card";
import { useUnreadNotificationCount } from "./unread-notifications";

function MarkAllReadButton(): ReactNode {
  const markRead = useApi().useMutation("post", "/v1/notifications/read");

  return (
    <MutationButton
      label="Mark all as read"
      variant="secondary"
      icon={CheckCheck}
      mutation={markRead}
      onPress={() => markRead.mutate({ body: {} })}
    />
  );
}

export function NotificationsScreen(): ReactNode {
  const unreadCount = useUnreadNotificationCount();
  const query = useApi().useInfiniteQuery(
    "get",
    "/v1/notifications",
    {},
    usePagingOptions(),
  );

  return (
    <Screen
      title="Notifications"
      isScrollable={false}
      actions={<RefreshButton />}
      footer={unreadCount > 0 && <MarkAllReadButton />}
    >
      <PagedList
        query={query}
        renderItem={(notification) => (
          <NotificationCard notification={notification} />
        )}
        emptyState={
          <EmptyState
            icon={Bell}
            title="Nothing new"
            message="Every notification is kept here for four weeks, in case you miss it on your phone."
          />
        }
      />
    </Screen>
  );
}
