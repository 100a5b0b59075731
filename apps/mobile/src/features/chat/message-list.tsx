import { FlashList } from "@shopify/flash-list";
import { useMemo, type ReactNode } from "react";
import { useDateFormat } from "../../platform/format/use-format";
import { Button } from "../../ui/button";
import { SPACING } from "../../ui/tokens";
import { buildChatRows } from "./chat-rows";
import type { History } from "./history";
import { useOlderMessages, type OlderMessages } from "./history-queries";
import type { OutboxEntry } from "./outbox-store";
import { StoredMessage } from "./stored-message";
import { UnsentMessage } from "./unsent-message";
import { useScrollToNewest } from "./use-scroll-to-newest";

function OlderMessagesButton({
  hasOlderMessages,
  status,
  loadOlderMessages,
}: OlderMessages): ReactNode {
  if (!hasOlderMessages) return null;

  return (
    <Button
      label={
        status === "failed"
          ? "Earlier messages didn't load. Try again"
          : "Show earlier messages"
      }
      variant="quiet"
      isBusy={status === "loading"}
      onPress={loadOlderMessages}
    />
  );
}

interface MessageListProps {
  channelUrl: string;
  history: History;
  entries: OutboxEntry[];
  otherSideReadSequence: number;
}

export function MessageList({
  channelUrl,
  history,
  entries,
  otherSideReadSequence,
}: MessageListProps): ReactNode {
  const dateFormat = useDateFormat();
  const olderMessages = useOlderMessages(channelUrl, history);
  const rows = useMemo(
    () => buildChatRows(history, entries, otherSideReadSequence),
    [history, entries, otherSideReadSequence],
  );
  const newestEntryId = entries.at(-1)?.id;
  const scrollProps = useScrollToNewest(newestEntryId);

  return (
    <FlashList
      {...scrollProps}
      data={rows}
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.kind}
      renderItem={({ item: row }) =>
        row.kind === "stored" ? (
          <StoredMessage row={row} dateFormat={dateFormat} />
        ) : (
          <UnsentMessage entry={row.entry} isLast={row.id === newestEntryId} />
        )
      }
      ListHeaderComponent={<OlderMessagesButton {...olderMessages} />}
      onStartReached={olderMessages.loadOlderMessages}
      onStartReachedThreshold={0.5}
      maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
