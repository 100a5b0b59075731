import type { BottomTabBarProps } from "expo-router/js-tabs";
import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChartColumn from "lucide-react-native/icons/chart-column";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Tag from "lucide-react-native/icons/tag";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsOwner } from "../../platform/account";
import { CountBadge } from "../../ui/badge";
import { Icon } from "../../ui/icon";
import { Row } from "../../ui/layout";
import { Text } from "../../ui/text";
import { CONTENT_COLUMN, RADIUS, SPACING, useColors } from "../../ui/tokens";
import { Touchable } from "../../ui/touchable";
import { useUnreadMessageCount } from "../chat/use-unread-message-count";

const SHARED_TABS = [
  { routeName: "index", label: "Jobs", icon: BriefcaseBusiness },
  { routeName: "calendar", label: "Calendar", icon: CalendarDays },
  { routeName: "chats", label: "Chats", icon: MessageCircle },
];

const OWNER_TABS = [
  ...SHARED_TABS,
  { routeName: "prices", label: "Prices", icon: Tag },
  { routeName: "insights", label: "Insights", icon: ChartColumn },
];

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const tabs = useIsOwner() ? OWNER_TABS : SHARED_TABS;
  const unreadMessageCount = useUnreadMessageCount();

  return (
    <View
      style={{
        backgroundColor: colors.surface,
        borderColor: colors.divider,
        borderTopWidth: 1,
        paddingBottom: insets.bottom,
      }}
    >
      <Row role="tablist" gap="none" style={CONTENT_COLUMN}>
        {tabs.map(({ routeName, label, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? "primary" : "muted";
          const unreadCount = routeName === "chats" ? unreadMessageCount : 0;

          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={
                unreadCount > 0 ? `${label}, ${unreadCount} unread` : label
              }
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <View
                style={[
                  styles.iconFrame,
                  isSelected && { backgroundColor: colors.tint.primary },
                ]}
              >
                <Icon glyph={icon} color={color} size={22} />
                <View style={styles.badge}>
                  <CountBadge count={unreadCount} />
                </View>
              </View>
              <Text
                variant="caption"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: SPACING.sm },
  iconFrame: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  badge: { position: "absolute", top: -SPACING.xs, right: 0 },
});
