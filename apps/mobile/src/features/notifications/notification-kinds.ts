import type { NotificationKind } from "@doorstep/domain/notifications";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Inbox from "lucide-react-native/icons/inbox";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Star from "lucide-react-native/icons/star";
import Wallet from "lucide-react-native/icons/wallet";
import Wrench from "lucide-react-native/icons/wrench";
import type { Glyph } from "../../ui/icon";

export const NOTIFICATION_KIND_DETAILS: Record<
  NotificationKind,
  { icon: Glyph; title: string; subtitle?: string }
> = {
  offer: { icon: Inbox, title: "New offers" },
  message: { icon: MessageCircle, title: "Messages" },
  job: { icon: Wrench, title: "Job changes" },
  reminder: {
    icon: AlarmClock,
    title: "Reminders",
    subtitle: "24 h and 2 h before",
  },
  payment: { icon: Wallet, title: "Payments" },
  rating: { icon: Star, title: "Reviews" },
};
