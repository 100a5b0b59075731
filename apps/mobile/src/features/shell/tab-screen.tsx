import { router } from "expo-router";
import Menu from "lucide-react-native/icons/menu";
import type { ReactNode } from "react";
import { Screen, type ScreenProps } from "../../components/screen";
import { IconButton } from "../../ui/icon-button";
import { NotificationsButton } from "../notifications/notifications-button";

/** The frame of a tab. Its header ends with Notifications and Menu, after at most two `actions`. */
export function TabScreen({
  actions,
  ...screen
}: Omit<ScreenProps, "onBack" | "isTab">): ReactNode {
  return (
    <Screen
      {...screen}
      isTab
      onBack={null}
      actions={
        <>
          {actions}
          <NotificationsButton />
          <IconButton
            label="Menu"
            icon={Menu}
            onPress={() => router.push("/menu")}
          />
        </>
      }
    />
  );
}
