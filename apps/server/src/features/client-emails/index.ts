import type { Feature } from "../../platform/feature";
import { defineSubscription } from "../../platform/tasks/subscription";
import { emailBill } from "./email-bill";
import { deleteExpiredEmailLog } from "./email-log";
import {
  emailReminder,
  emailScheduleChange,
  emailSeriesEnd,
} from "./email-schedule";
import { unsubscribeRoutes } from "./unsubscribe-routes";

export const clientEmailsFeature: Feature = {
  routes: unsubscribeRoutes,
  subscriptions: [
    defineSubscription({
      eventName: "job.event_recorded",
      taskName: "email_schedule_change",
      port: "mailer",
      handle: emailScheduleChange,
    }),
    defineSubscription({
      eventName: "job.event_recorded",
      taskName: "email_bill",
      port: "mailer",
      handle: emailBill,
    }),
    defineSubscription({
      eventName: "series.ended",
      taskName: "email_series_end",
      port: "mailer",
      handle: emailSeriesEnd,
    }),
    defineSubscription({
      eventName: "reminder.due",
      taskName: "email_reminder",
      port: "mailer",
      handle: emailReminder,
    }),
  ],
  deadlineProcessors: [deleteExpiredEmailLog],
};
