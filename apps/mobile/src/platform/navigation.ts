import { router, useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";

const TAB_PATHS = ["/", "/calendar", "/chats", "/prices", "/insights"];

/** Opens `path` from any screen. The tabs lie beneath all others, so navigating to one would stack a second set. */
export function openPath(path: string): void {
  if (TAB_PATHS.includes(path) && router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

/** Goes back, or to Jobs when a link opened this screen directly. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Returns the `[id]` segment of the current route. */
export function useRouteId(): string {
  return useLocalSearchParams<{ id: string }>().id;
}

/** Has Android's back button call `onBack` while the screen is focused. Null leaves the button to the navigator. */
export function useHardwareBack(onBack: (() => void) | null): void {
  useFocusEffect(
    useCallback(() => {
      if (!onBack || Platform.OS !== "android") return;

      const subscription = BackHandler.addEventListener(
        "hardwareBackPress",
        () => {
          onBack();

          return true;
        },
      );

      return () => subscription.remove();
    }, [onBack]),
  );
}
