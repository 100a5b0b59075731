import { useEffect, useEffectEvent } from "react";
import { KeyboardEvents } from "react-native-keyboard-controller";

/** Calls `onShown` once the keyboard has opened and the layout has made room for it. */
export function useKeyboardShown(onShown: () => void): void {
  const handleShown = useEffectEvent(onShown);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener("keyboardDidShow", () =>
      handleShown(),
    );

    return () => subscription.remove();
  }, []);
}
