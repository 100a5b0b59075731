import { useEffect, useRef } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Has the screen reader speak `message` when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Does on iOS what `aria-live` does elsewhere: speaks `message` when it changes, but not on mount. */
export function useLiveRegionFallback(message: string | undefined): void {
  const previousMessageRef = useRef(message);

  useEffect(() => {
    if (
      Platform.OS === "ios" &&
      message &&
      message !== previousMessageRef.current
    )
      AccessibilityInfo.announceForAccessibility(message);
    previousMessageRef.current = message;
  }, [message]);
}
