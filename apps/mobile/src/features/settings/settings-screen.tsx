import { router } from "expo-router";
import CalendarSync from "lucide-react-native/icons/calendar-sync";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import User from "lucide-react-native/icons/user";
import { useState, type ReactNode } from "react";
import { Screen } from "../../components/screen";
import { useAccount } from "../../platform/account";
import { Icon } from "../../ui/icon";
import { ListGroup, ListRow } from "../../ui/list-row";
import { Section } from "../../ui/section";
import { NotificationSettings } from "../notifications/notification-settings";
import { BusinessSettings } from "./business-settings";
import { NameSheet } from "./name-sheet";
import { SignOutSheet } from "./sign-out-sheet";

export function SettingsScreen(): ReactNode {
  const { user } = useAccount();
  const [openSheet, setOpenSheet] = useState<"name" | "sign-out" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen title="Settings">
      <ListGroup>
        <ListRow
          icon={User}
          title="Your name"
          subtitle={user.displayName}
          onPress={() => setOpenSheet("name")}
        />
        <ListRow
          icon={CalendarSync}
          title="Calendar feed"
          subtitle="For Google, Apple or Outlook"
          onPress={() => router.push("/calendar-feed")}
        />
      </ListGroup>
      {user.role === "owner" && <BusinessSettings />}
      <NotificationSettings />
      <Section title="Account" hint={`Signed in as ${user.email}`}>
        <ListGroup>
          <ListRow
            icon={LogOut}
            title="Sign out"
            onPress={() => setOpenSheet("sign-out")}
          />
          <ListRow
            leading={<Icon glyph={Trash} color="danger" size={22} />}
            title="Delete my data"
            onPress={() => router.push("/delete-data")}
          />
        </ListGroup>
      </Section>
      {openSheet === "name" && <NameSheet onClose={closeSheet} />}
      {openSheet === "sign-out" && <SignOutSheet onClose={closeSheet} />}
    </Screen>
  );
}
