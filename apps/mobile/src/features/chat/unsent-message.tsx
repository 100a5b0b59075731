import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useState, type ReactNode } from "react";
import { Button } from "../../ui/button";
import { ConfirmSheet } from "../../ui/confirm-sheet";
import { Column, Row } from "../../ui/layout";
import { Text } from "../../ui/text";
import { SPACING } from "../../ui/tokens";
import { useAnnouncement } from "../../ui/use-announcement";
import { useLiveSocket } from "../live/live-context";
import { useOutbox, useOutboxState } from "./chat-provider";
import { DeliveryStatus } from "./delivery-status";
import type { OutboxEntry } from "./outbox-store";
import { QueuedPhotoBubble } from "./photo-bubble";
import { TextBubble } from "./text-bubble";

function EntryActions({ entry }: { entry: OutboxEntry }): ReactNode {
  const outbox = useOutbox();
  const socket = useLiveSocket();
  const [isConfirming, setIsConfirming] = useState(false);

  function retryEntry(): void {
    socket.checkConnection();
    outbox.retryEntry(entry.id);
  }

  return (
    <Row wrap justify="flex-end">
      <Button
        label="Delete"
        variant="danger"
        onPress={() => setIsConfirming(true)}
      />
      <Button
        label="Retry"
        variant="secondary"
        icon={RefreshCw}
        onPress={retryEntry}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete this message?"
          message="Doorstep will stop trying to send it."
          confirmLabel="Delete message"
          onConfirm={() => outbox.removeEntry(entry)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Row>
  );
}

/** Queued messages are sent together, so only the last one shows the actions. Each refused one shows its own. */
export function UnsentMessage({
  entry,
  isLast,
}: {
  entry: OutboxEntry;
  isLast: boolean;
}): ReactNode {
  const isSending = useOutboxState((state) =>
    state.sendingChannelUrls.includes(entry.channelUrl),
  );
  const pendingStatus = isSending ? "sending" : "queued";
  const status = entry.refusalReason ? "refused" : pendingStatus;
  useAnnouncement(entry.refusalReason);

  return (
    <Column
      role="article"
      aria-label="From you"
      gap="xs"
      align="flex-end"
      style={{ paddingBottom: SPACING.md }}
    >
      {entry.photo && <QueuedPhotoBubble photo={entry.photo} />}
      <TextBubble text={entry.text} variant="unsent" senderLabel="From you" />
      <DeliveryStatus status={status} />
      {status === "refused" && (
        <Text role="alert" variant="secondary" color="danger" align="right">
          {entry.refusalReason}
        </Text>
      )}
      {(status === "refused" || (status === "queued" && isLast)) && (
        <EntryActions key={entry.id} entry={entry} />
      )}
    </Column>
  );
}
