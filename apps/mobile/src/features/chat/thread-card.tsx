import type { Message } from "@doorstep/contract/chat";
import { JOB_EVENT_LABELS } from "@doorstep/domain/job-events";
import { isSameDay } from "date-fns/isSameDay";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { TRADE_ICONS } from "../../components/trades";
import { useAccount } from "../../platform/account";
import { useDateFormat } from "../../platform/format/use-format";
import type { Schemas } from "../../platform/runtime";
import { useNow } from "../../platform/server-time";
import { CountBadge } from "../../ui/badge";
import { Card } from "../../ui/card";
import { DoorIcon } from "../../ui/icon";
import { Column, Row } from "../../ui/layout";
import { Text } from "../../ui/text";
import { useDraft, useOutboxEntries } from "./chat-provider";
import { DeliveryStatus, type DeliveryStatusName } from "./delivery-status";

type Thread = Schemas["ChatThread"];

function summarizeMessage(
  { sender, jobEvent, text }: Message,
  userId: string,
): string {
  if (jobEvent) return JOB_EVENT_LABELS[jobEvent.type];

  const content = text || "Photo";
  if (sender?.side !== "pro") return content;

  return `${sender.id === userId ? "You" : sender.name}: ${content}`;
}

/** What has not been sent takes precedence over the last message, because it needs the user's attention. */
function usePreview({ channelUrl, lastMessage }: Thread): {
  text: string;
  status?: DeliveryStatusName;
} {
  const userId = useAccount().user.id;
  const draft = useDraft(channelUrl).trim();
  const entry = useOutboxEntries(channelUrl).at(-1);

  if (entry)
    return {
      text: entry.text || "Photo",
      status: entry.refusalReason ? "refused" : "queued",
    };
  if (draft) return { text: draft, status: "draft" };

  return { text: lastMessage ? summarizeMessage(lastMessage, userId) : "" };
}

function LastActivity({ lastMessageAt }: { lastMessageAt: string }): ReactNode {
  const { formatTime, formatDay } = useDateFormat();
  const formatInstant = isSameDay(lastMessageAt, useNow())
    ? formatTime
    : formatDay;

  return <Text variant="secondary">{formatInstant(lastMessageAt)}</Text>;
}

export function ThreadCard({ thread }: { thread: Thread }): ReactNode {
  const preview = usePreview(thread);
  const isUnread = thread.unreadCount > 0;

  return (
    <Card onPress={() => router.push(`/chat/${thread.channelUrl}`)}>
      <Row gap="md">
        <DoorIcon
          glyph={TRADE_ICONS[thread.trade]}
          tone={thread.readOnlyReason ? "muted" : "primary"}
          width={40}
        />
        <Column gap="none" fill>
          <Row>
            <Text variant="heading" numberOfLines={1} fill>
              {thread.clientName}
            </Text>
            {thread.lastMessageAt !== null && (
              <LastActivity lastMessageAt={thread.lastMessageAt} />
            )}
          </Row>
          <Text variant="secondary" numberOfLines={1}>
            {thread.jobId ? thread.title : `Offer · ${thread.title}`}
          </Text>
          <Row>
            <Text
              variant={isUnread ? "strong" : "body"}
              color={isUnread ? "text" : "muted"}
              numberOfLines={1}
              fill
            >
              {preview.text}
            </Text>
            {preview.status && <DeliveryStatus status={preview.status} />}
            {isUnread && (
              <View role="img" aria-label={`${thread.unreadCount} unread`}>
                <CountBadge count={thread.unreadCount} />
              </View>
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
