import { unreadCountSchema } from "@doorstep/contract/fields";
import {
  deviceSchema,
  markReadSchema,
  notificationKindParamsSchema,
  notificationSchema,
  notificationSettingsSchema,
  notificationSwitchSchema,
} from "@doorstep/contract/notifications";
import {
  createPageSchema,
  pageQuerySchema,
} from "@doorstep/contract/pagination";
import { runTransaction } from "../../platform/database/transaction";
import { defineRoute, type Route } from "../../platform/http/route";
import {
  countUnreadNotifications,
  listNotifications,
  markNotificationsRead,
} from "./notification-list";
import {
  getNotificationSettings,
  setPushEnabled,
} from "./notification-settings";
import { registerDevice } from "./register-device";

/** Professionals and clients have the same routes, each under their own `prefix`. */
export function defineNotificationRoutes(
  prefix: string,
  access: "user" | "client",
): Route[] {
  return [
    defineRoute({
      method: "PUT",
      url: `${prefix}/device`,
      summary: "Register this session's push token",
      access,
      body: deviceSchema,
      handle: ({ context, actor, body }) =>
        registerDevice(context, actor, body),
    }),
    defineRoute({
      method: "GET",
      url: `${prefix}/notifications`,
      summary: "List the last 28 days' notifications, newest first",
      access,
      query: pageQuerySchema,
      response: createPageSchema(notificationSchema),
      handle: ({ context, actor, query }) =>
        listNotifications(context.db, actor.id, query),
    }),
    defineRoute({
      method: "GET",
      url: `${prefix}/notifications/unread-count`,
      summary: "Count unread notifications, up to 100",
      access,
      response: unreadCountSchema,
      handle: ({ context, actor }) =>
        countUnreadNotifications(context.db, actor.id),
    }),
    defineRoute({
      method: "POST",
      url: `${prefix}/notifications/read`,
      summary: "Mark notifications as read",
      access,
      body: markReadSchema,
      response: unreadCountSchema,
      handle: ({ context, actor, body }) =>
        runTransaction(context, (tx) =>
          markNotificationsRead(tx, actor.id, body.path),
        ),
    }),
    defineRoute({
      method: "GET",
      url: `${prefix}/notification-settings`,
      summary: "Get which kinds of notification are pushed",
      access,
      response: notificationSettingsSchema,
      handle: ({ context, actor }) =>
        getNotificationSettings(context.db, actor.id),
    }),
    defineRoute({
      method: "PUT",
      url: `${prefix}/notification-settings/:kind`,
      summary: "Turn pushes of one kind on or off",
      access,
      params: notificationKindParamsSchema,
      body: notificationSwitchSchema,
      response: notificationSettingsSchema,
      handle: ({ context, actor, params, body }) =>
        runTransaction(context, (tx) =>
          setPushEnabled(tx, actor.id, params.kind, body.enabled),
        ),
    }),
  ];
}
