import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { ChatProvider } from "../chat/chat-provider";
import { LiveProvider } from "../live/live-provider";
import { PushListener } from "../notifications/push-listener";
import { OfflinePrefetcher } from "../offline/offline-prefetcher";

/** Hosts every screen of a user who belongs to an onboarded business. */
export function BusinessLayout(): ReactNode {
  return (
    <LiveProvider>
      <ChatProvider>
        <Stack
          screenOptions={{
            headerShown: false,
            animation: useReducedMotion() ? "none" : "default",
          }}
        />
      </ChatProvider>
      <OfflinePrefetcher />
      <PushListener />
    </LiveProvider>
  );
}
