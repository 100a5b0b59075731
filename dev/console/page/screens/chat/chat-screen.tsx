import { createReadOnlyError } from "@doorstep/contract/chat";
import { JOB_EVENT_LABELS } from "@doorstep/domain/job-events";
import type { VNode } from "preact";
import { useEffect } from "preact/hooks";
import { readBody, type Schemas } from "../../../../api-client";
import { Photo } from "../../components/photos";
import { QueryView } from "../../components/query-view";
import { api, fetchAllPages } from "../../platform/api";
import { formatTime } from "../../platform/format";
import { useQuery } from "../../platform/queries";
import { markRead } from "../../platform/socket";
import { ApprovalNotice } from "../job/approval-notice";
import { Composer } from "./composer";

interface Chat {
  thread: Schemas["ChatThread"];
  /** Oldest first. */
  messages: Schemas["Message"][];
}

async function fetchChat(channelUrl: string): Promise<Chat> {
  const path = { channelUrl };
  const [thread, messages] = await Promise.all([
    readBody(api.GET("/v1/client/chats/{channelUrl}", { params: { path } })),
    fetchAllPages(({ cursor }) =>
      api.GET("/v1/client/chats/{channelUrl}/messages", {
        params: { path, query: cursor ? { cursor: Number(cursor) } : {} },
      }),
    ),
  ]);

  return { thread, messages: messages.toReversed() };
}

interface MessageLineProps {
  message: Schemas["Message"];
  isRead: boolean;
}

function MessageLine({ message, isRead }: MessageLineProps): VNode {
  const { jobEvent, sender, photo, text, createdAt } = message;
  if (jobEvent)
    return <p class="event-line muted">{JOB_EVENT_LABELS[jobEvent.type]}</p>;

  const isOwn = sender?.side === "client";
  const deliveryState = isRead ? "Read" : "Sent";

  return (
    <div class={isOwn ? "bubble own" : "bubble"}>
      {photo && <Photo url={photo.url} />}
      <p>{text}</p>
      <small>
        {isOwn ? deliveryState : sender?.name} · {formatTime(createdAt)}
      </small>
    </div>
  );
}

export function ChatScreen({ channelUrl }: { channelUrl: string }): VNode {
  const query = useQuery({
    queryKey: ["chat", channelUrl],
    queryFn: () => fetchChat(channelUrl),
  });

  // Runs after each fetch, so a receipt that was lost with the socket is sent again on reconnecting.
  useEffect(() => {
    const sequence = query.data?.messages.at(-1)?.sequence ?? 0;
    if (sequence > (query.data?.thread.lastReadSequence ?? 0))
      markRead({ channelUrl, sequence });
  }, [query.dataUpdatedAt]);

  return (
    <QueryView query={query}>
      {({ thread, messages }) => (
        <>
          <div class="split">
            <div>
              <h1>{thread.businessName}</h1>
              <p class="muted">{thread.title}</p>
            </div>
            {thread.jobId && (
              <a class="button secondary" href={`#/jobs/${thread.jobId}`}>
                Open job
              </a>
            )}
          </div>
          <section class="card stack">
            <div
              class="message-scroller"
              role="log"
              aria-label="Messages"
              tabIndex={0}
            >
              <div class="stack tight">
                {messages.map((message) => (
                  <MessageLine
                    key={message.id}
                    message={message}
                    isRead={message.sequence <= thread.otherSideReadSequence}
                  />
                ))}
              </div>
            </div>
            {thread.jobId && <ApprovalNotice jobId={thread.jobId} />}
            {thread.readOnlyReason ? (
              <p class="notice neutral">
                {createReadOnlyError(thread.readOnlyReason).message}
              </p>
            ) : (
              <Composer channelUrl={channelUrl} />
            )}
          </section>
        </>
      )}
    </QueryView>
  );
}
