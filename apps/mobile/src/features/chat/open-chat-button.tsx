import { getChannelUrl } from "@doorstep/contract/channel-url";
import { router } from "expo-router";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactNode } from "react";
import { Button, type ButtonProps } from "../../ui/button";

export function OpenChatButton({
  offerId,
  label,
  variant = "secondary",
}: Pick<ButtonProps, "label" | "variant"> & { offerId: string }): ReactNode {
  return (
    <Button
      label={label}
      variant={variant}
      icon={MessageCircle}
      onPress={() => router.push(`/chat/${getChannelUrl(offerId)}`)}
    />
  );
}
