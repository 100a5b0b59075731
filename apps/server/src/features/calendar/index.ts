import {
  calendarFeedQuerySchema,
  calendarFeedSchema,
  calendarQuerySchema,
  calendarSchema,
} from "@doorstep/contract/calendar";
import { runTransaction } from "../../platform/database/transaction";
import type { Feature } from "../../platform/feature";
import { defineFileRoute } from "../../platform/http/file-routes";
import { defineRoute } from "../../platform/http/route";
import {
  CALENDAR_FEED_PATH,
  createCalendarFeed,
  deleteCalendarFeed,
  getCalendarFeed,
} from "./calendar-feeds";
import { getCalendar } from "./get-calendar";
import { renderCalendarFeed } from "./render-calendar-feed";

export const calendarFeature: Feature = {
  routes: [
    defineRoute({
      method: "GET",
      url: "/v1/calendar",
      summary: "Get the bookings, time off and working hours of a period",
      access: "professional",
      query: calendarQuerySchema,
      response: calendarSchema,
      handle: ({ context, actor, query }) => getCalendar(context, actor, query),
    }),
    defineRoute({
      method: "GET",
      url: "/v1/me/calendar-feed",
      summary: "Get the URL of the user's iCalendar feed",
      access: "professional",
      response: calendarFeedSchema,
      handle: ({ context, actor }) => getCalendarFeed(context, actor.id),
    }),
    defineRoute({
      method: "POST",
      url: "/v1/me/calendar-feed",
      summary: "Turn on the user's iCalendar feed",
      access: "professional",
      response: calendarFeedSchema,
      handle: ({ context, actor }) => createCalendarFeed(context, actor),
    }),
    defineRoute({
      method: "DELETE",
      url: "/v1/me/calendar-feed",
      summary: "Revoke the user's iCalendar feed",
      access: "professional",
      handle: ({ context, actor }) =>
        runTransaction(context, (tx) => deleteCalendarFeed(tx, actor.id)),
    }),
    defineFileRoute({
      method: "GET",
      url: CALENDAR_FEED_PATH,
      summary: "Get one person's bookings in iCalendar format",
      access: "public",
      query: calendarFeedQuerySchema,
      contentType: "text/calendar; charset=utf-8",
      handle: ({ context, query }) => renderCalendarFeed(context, query.token),
    }),
  ],
};
