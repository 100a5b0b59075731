import { uniqBy } from "es-toolkit/array";
import { router } from "expo-router";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactNode } from "react";
import { PagedList } from "../../components/paged-list";
import { RefreshButton } from "../../components/refresh-button";
import { useIsOwner } from "../../platform/account";
import { Card } from "../../ui/card";
import { EmptyState } from "../../ui/empty-state";
import { Row } from "../../ui/layout";
import { Text } from "../../ui/text";
import { TabScreen } from "../shell/tab-screen";
import { useOutboxState } from "./chat-provider";
import { DeliveryStatus } from "./delivery-status";
import type { OutboxEntry } from "./outbox-store";
import { ThreadCard } from "./thread-card";
import { useListedThreads, useThreadList } from "./thread-queries";

/** Returns one unsent message of each thread that the list lacks: a new one, or one that the user has lost access to. */
function useUnlistedEntries(): OutboxEntry[] {
  const threads = useListedThreads();
  const entries = useOutboxState((state) => state.entries);

  return uniqBy(entries, (entry) => entry.channelUrl).filter(
    (entry) =>
      !threads.some((thread) => thread.channelUrl === entry.channelUrl),
  );
}

function UnlistedEntryCard({ entry }: { entry: OutboxEntry }): ReactNode {
  return (
    <Card onPress={() => router.push(`/chat/${entry.channelUrl}`)}>
      <Row>
        <Text numberOfLines={2} fill>
          {entry.text || "Photo"}
        </Text>
        <DeliveryStatus status={entry.refusalReason ? "refused" : "queued"} />
      </Row>
    </Card>
  );
}

export function ChatsScreen(): ReactNode {
  const unlistedEntries = useUnlistedEntries();

  return (
    <TabScreen title="Chats" isScrollable={false} actions={<RefreshButton />}>
      <PagedList
        query={useThreadList()}
        header={
          unlistedEntries.length > 0 &&
          unlistedEntries.map((entry) => (
            <UnlistedEntryCard key={entry.id} entry={entry} />
          ))
        }
        renderItem={(thread) => <ThreadCard thread={thread} />}
        emptyState={
          <EmptyState
            icon={MessageCircle}
            title="No chats yet"
            message={
              useIsOwner()
                ? "Ask a question on an offer, or accept one, and your chat with the client appears here."
                : "When a job is assigned to you, your chat with its client appears here."
            }
          />
        }
      />
    </TabScreen>
  );
}
