import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, type RefObject } from "react";
import type { ScrollViewProps } from "react-native";
import type { ChatRow } from "./chat-rows";

const END_THRESHOLD_POINTS = 40;

interface ScrollProps extends Pick<
  ScrollViewProps,
  "onScroll" | "onLayout" | "onContentSizeChange"
> {
  ref: RefObject<FlashListRef<ChatRow> | null>;
}

/**
 * Returns list props that keep the newest row in view until the user scrolls up, and again once they send a message.
 * FlashList's `autoscrollToBottomThreshold` stops following when a tall row or a burst of rows exceeds it.
 */
export function useScrollToNewest(
  newestEntryId: string | undefined,
): ScrollProps {
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const isFollowingRef = useRef(true);
  const offsetRef = useRef(0);

  useEffect(() => {
    if (!newestEntryId) return;

    isFollowingRef.current = true;
    listRef.current?.scrollToEnd({ animated: false });
  }, [newestEntryId]);

  function followNewestRow(): void {
    if (isFollowingRef.current)
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  return {
    ref: listRef,
    onLayout: followNewestRow,
    onContentSizeChange: followNewestRow,
    onScroll({
      nativeEvent: { contentOffset, contentSize, layoutMeasurement },
    }) {
      const distanceToEnd =
        contentSize.height - layoutMeasurement.height - contentOffset.y;

      if (distanceToEnd < END_THRESHOLD_POINTS) isFollowingRef.current = true;
      else if (contentOffset.y < offsetRef.current)
        isFollowingRef.current = false;
      offsetRef.current = contentOffset.y;
    },
  };
}
