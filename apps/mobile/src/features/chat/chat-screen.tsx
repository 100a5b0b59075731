import { router, useLocalSearchParams } from "expo-router";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { QueryFallback, getVisibleData } from "../../components/query-view";
import { Screen } from "../../components/screen";
import { isPermanentError } from "../../platform/query-client";
import type { Schemas } from "../../platform/runtime";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";
import { Divider } from "../../ui/layout";
import { SPACING } from "../../ui/tokens";
import { useAnnouncement } from "../../ui/use-announcement";
import { useOutboxEntries } from "./chat-provider";
import { Composer } from "./composer";
import { useHistory } from "./history-queries";
import { MessageList } from "./message-list";
import { ReadOnlyNotice } from "./read-only-notice";
import { useThread } from "./thread-queries";
import { useReadReceipt } from "./use-read-receipt";

type Thread = Schemas["ChatThread"];

function SubjectButton({ thread }: { thread: Thread }): ReactNode {
  const { jobId, offerId } = thread;

  return (
    <Button
      label={jobId ? "View job" : "View offer"}
      variant="quiet"
      onPress={() =>
        router.navigate(jobId ? `/jobs/${jobId}` : `/offers/${offerId}`)
      }
    />
  );
}

function Conversation({
  channelUrl,
  thread,
}: {
  channelUrl: string;
  thread: Thread | undefined;
}): ReactNode {
  const historyQuery = useHistory(channelUrl);
  const history = getVisibleData(historyQuery);
  const entries = useOutboxEntries(channelUrl);
  const newestMessage = history?.[0];

  useReadReceipt(channelUrl, newestMessage?.sequence);
  useAnnouncement(
    newestMessage?.sender?.side === "client"
      ? `${newestMessage.sender.name}: ${newestMessage.text || "Photo"}`
      : undefined,
  );

  if (newestMessage || entries.length > 0) {
    return (
      <MessageList
        channelUrl={channelUrl}
        history={history ?? []}
        entries={entries}
        otherSideReadSequence={thread?.otherSideReadSequence ?? 0}
      />
    );
  }

  return (
    <ScrollView contentContainerStyle={{ padding: SPACING.lg }}>
      {history ? (
        <EmptyState
          icon={MessageCircle}
          title="No messages yet"
          message={
            thread?.readOnlyReason
              ? undefined
              : "Ask about the job. A question doesn't commit you to it."
          }
        />
      ) : (
        <QueryFallback query={historyQuery} skeletonCardCount={2} />
      )}
    </ScrollView>
  );
}

function renderFooter(
  channelUrl: string,
  thread: Thread | undefined,
): ReactNode {
  return thread?.readOnlyReason ? (
    <ReadOnlyNotice channelUrl={channelUrl} reason={thread.readOnlyReason} />
  ) : (
    <Composer channelUrl={channelUrl} hasJob={Boolean(thread?.jobId)} />
  );
}

/** The composer does not wait for the thread, so that a message can be queued for a chat that was never loaded. */
export function ChatScreen(): ReactNode {
  const { channelUrl } = useLocalSearchParams<{ channelUrl: string }>();
  const threadQuery = useThread(channelUrl);
  const thread = getVisibleData(threadQuery);

  return (
    <Screen
      title={thread?.clientName ?? "Chat"}
      subtitle={thread?.title}
      actions={thread && <SubjectButton thread={thread} />}
      isScrollable={false}
      footer={
        !isPermanentError(threadQuery.error) && renderFooter(channelUrl, thread)
      }
    >
      <Divider />
      <Conversation key={channelUrl} channelUrl={channelUrl} thread={thread} />
    </Screen>
  );
}
