import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

export function watchConnectivity(
  listener: (isOnline: boolean) => void,
): () => void {
  const unsubscribe = NetInfo.addEventListener((state) =>
    listener(state.isConnected !== false),
  );

  // iOS does not report a change that happens while the app is in the background.
  const subscription = AppState.addEventListener("change", (state) => {
    if (state === "active") void NetInfo.refresh();
  });

  return () => {
    unsubscribe();
    subscription.remove();
  };
}
