import { router } from "expo-router";
import Clock from "lucide-react-native/icons/clock";
import Contact from "lucide-react-native/icons/contact";
import Settings from "lucide-react-native/icons/settings";
import Store from "lucide-react-native/icons/store";
import Users from "lucide-react-native/icons/users";
import Wallet from "lucide-react-native/icons/wallet";
import type { ReactNode } from "react";
import { NameHeader } from "../../components/name-header";
import { Screen } from "../../components/screen";
import { useAccount, useBusiness } from "../../platform/account";
import { ListGroup, ListRow } from "../../ui/list-row";
import { Text } from "../../ui/text";

export function MenuScreen(): ReactNode {
  const { user } = useAccount();
  const business = useBusiness();
  const isOwner = user.role === "owner";

  return (
    <Screen title="Menu">
      <NameHeader name={business.name} photoUrl={business.logoUrl}>
        <Text variant="secondary">{user.displayName}</Text>
      </NameHeader>
      <ListGroup>
        <ListRow
          icon={Store}
          title="Profile"
          subtitle={
            isOwner
              ? "Public page, trades and service area"
              : "Public page and reviews"
          }
          onPress={() => router.push("/profile")}
        />
        {isOwner && [
          <ListRow
            key="clients"
            icon={Contact}
            title="Clients"
            subtitle="Contact details, notes and past jobs"
            onPress={() => router.push("/clients")}
          />,
          <ListRow
            key="payments"
            icon={Wallet}
            title="Payments"
            subtitle="What's paid and what's still owed"
            onPress={() => router.push("/payments")}
          />,
          <ListRow
            key="team"
            icon={Users}
            title="Team"
            subtitle="Invite people and set their trades"
            onPress={() => router.push("/team")}
          />,
        ]}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={Clock}
          title="Hours and time off"
          subtitle={isOwner ? "Set your week or pause offers" : "Set your week"}
          onPress={() => router.push("/availability")}
        />
        <ListRow
          icon={Settings}
          title="Settings"
          subtitle={
            isOwner
              ? "Payouts, tax and notifications"
              : "Notifications and account"
          }
          onPress={() => router.push("/settings")}
        />
      </ListGroup>
    </Screen>
  );
}
