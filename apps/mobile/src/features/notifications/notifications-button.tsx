import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import type { ReactNode } from "react";
import { IconButton } from "../../ui/icon-button";
import { useUnreadNotificationCount } from "./unread-notifications";

export function NotificationsButton(): ReactNode {
  const unreadCount = useUnreadNotificationCount();

  return (
    <IconButton
      label={
        unreadCount > 0
          ? `Notifications, ${unreadCount} unread`
          : "Notifications"
      }
      icon={Bell}
      badgeCount={unreadCount}
      onPress={() => router.push("/notifications")}
    />
  );
}
