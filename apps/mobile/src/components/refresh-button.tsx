import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { IconButton } from "../ui/icon-button";
import { useRefresh } from "./use-refresh";

/** The alternative to pulling down, which not everyone can do. */
export function RefreshButton(): ReactNode {
  const { isRefreshing, refresh } = useRefresh();

  return (
    <IconButton
      label="Refresh"
      icon={RefreshCw}
      isDisabled={isRefreshing}
      onPress={refresh}
    />
  );
}
