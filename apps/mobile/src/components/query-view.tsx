import { ApiError } from "@doorstep/contract/api-error";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Lock from "lucide-react-native/icons/lock";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";
import { isPermanentError } from "../platform/query-client";
import { Button } from "../ui/button";
import { EmptyState } from "../ui/empty-state";
import { Skeleton } from "../ui/skeleton";
import { Screen, type ScreenProps } from "./screen";
import { useRefresh } from "./use-refresh";

/** The part of a React Query result that decides what a screen shows. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  failureReason: unknown;
}

/** Returns cached data, unless the server has since denied access to it or removed it. */
export function getVisibleData<Data>(
  query: QueryState<Data>,
): Data | undefined {
  return isPermanentError(query.error) ? undefined : query.data;
}

/** The loading, denied or failed state of a query that has no data to show. */
export function QueryFallback({
  query,
  skeletonCardCount,
}: {
  query: QueryState<unknown>;
  skeletonCardCount?: number;
}): ReactNode {
  const { isRefreshing, refresh } = useRefresh();
  const failure = query.error ?? query.failureReason;
  if (!failure) return <Skeleton cardCount={skeletonCardCount} />;

  const { code, message } =
    failure instanceof ApiError ? failure : new ApiError("offline");
  if (code === "access_denied")
    return (
      <EmptyState
        icon={Lock}
        tone="muted"
        title="Access denied"
        message={message}
      />
    );
  if (code === "not_found")
    return (
      <EmptyState
        icon={SearchX}
        tone="muted"
        title="Not found"
        message={message}
      />
    );

  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title="This didn't load"
      message={message}
    >
      <Button
        label="Try again"
        variant="secondary"
        isBusy={isRefreshing}
        onPress={refresh}
      />
    </EmptyState>
  );
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeletonCardCount?: number;
  children: (data: Data) => ReactNode;
}

/** Renders `children` with the query's data, or else its fallback state. */
export function QueryView<Data>({
  children,
  ...props
}: QueryViewProps<Data>): ReactNode {
  const data = getVisibleData(props.query);

  return data === undefined ? <QueryFallback {...props} /> : children(data);
}

/** Like QueryView, for `children` that render a whole screen. The fallback gets a screen of its own. */
export function QueryScreen<Data>({
  query,
  children,
  ...screen
}: QueryViewProps<Data> & Pick<ScreenProps, "title" | "onBack">): ReactNode {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);

  return (
    <Screen {...screen}>
      <QueryFallback query={query} />
    </Screen>
  );
}
