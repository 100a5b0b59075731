import {
  channelParamsSchema,
  chatThreadSchema,
  messageListQuerySchema,
  messageSchema,
} from "@doorstep/contract/chat";
import { unreadCountSchema } from "@doorstep/contract/fields";
import {
  createPageSchema,
  pageQuerySchema,
} from "@doorstep/contract/pagination";
import type { Feature } from "../../platform/feature";
import { defineRoute, type Route } from "../../platform/http/route";
import { defineSubscription } from "../../platform/tasks/subscription";
import { appendJobEvents } from "./append-job-events";
import { listMessages } from "./list-messages";
import { countUnreadMessages, listThreads } from "./list-threads";
import { getThread } from "./thread-view";

/** Both sides read chats through the same routes. Messages and read receipts are sent over the WebSocket. */
function defineChatRoutes(
  access: "professional" | "client",
  basePath: string,
): Route[] {
  return [
    defineRoute({
      method: "GET",
      url: basePath,
      summary: `List the ${access}'s chats, most recently active first`,
      access,
      query: pageQuerySchema,
      response: createPageSchema(chatThreadSchema),
      handle: ({ context, actor, query }) => listThreads(context, actor, query),
    }),
    defineRoute({
      method: "GET",
      url: `${basePath}/unread-count`,
      summary: `Count the ${access}'s unread messages`,
      access,
      response: unreadCountSchema,
      handle: ({ context, actor }) => countUnreadMessages(context.db, actor),
    }),
    defineRoute({
      method: "GET",
      url: `${basePath}/:channelUrl`,
      summary: `Get one of the ${access}'s chats, also before its first message`,
      access,
      params: channelParamsSchema,
      response: chatThreadSchema,
      handle: ({ context, actor, params }) =>
        getThread(context, actor, params.channelUrl),
    }),
    defineRoute({
      method: "GET",
      url: `${basePath}/:channelUrl/messages`,
      summary: `List the messages of one of the ${access}'s chats, newest first`,
      access,
      params: channelParamsSchema,
      query: messageListQuerySchema,
      response: createPageSchema(messageSchema),
      handle: ({ context, actor, params, query }) =>
        listMessages(context.db, actor, params.channelUrl, query),
    }),
  ];
}

export const chatFeature: Feature = {
  routes: [
    ...defineChatRoutes("professional", "/v1/chats"),
    ...defineChatRoutes("client", "/v1/client/chats"),
  ],
  subscriptions: [
    defineSubscription({
      eventName: "job.event_recorded",
      taskName: "append_job_events_to_chat",
      handle: appendJobEvents,
    }),
  ],
};
