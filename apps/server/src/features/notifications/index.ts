import {
  runTransaction,
  type Transaction,
} from "../../platform/database/transaction";
import type { Feature } from "../../platform/feature";
import type {
  DomainEvent,
  DomainEventName,
} from "../../platform/tasks/domain-events";
import {
  defineSubscription,
  type Subscription,
} from "../../platform/tasks/subscription";
import { deleteExpiredNotifications } from "./notification-list";
import { defineNotificationRoutes } from "./notification-routes";
import { notifyOfClientAction } from "./notify-of-client-action";
import { notifyOfEmailLimits } from "./notify-of-email-limits";
import { notifyOfExhaustedOffers } from "./notify-of-exhausted-offers";
import { notifyOfJobEvent } from "./notify-of-job-event";
import { notifyOfMessage } from "./notify-of-message";
import { notifyOfOffers } from "./notify-of-offers";
import { notifyOfRating } from "./notify-of-rating";
import { notifyOfReminder } from "./notify-of-reminder";
import { notifyOfUnassignment } from "./notify-of-unassignment";
import { pushNotifications } from "./push-notifications";

/** Subscribes `notify`, which stores an event's notifications in one transaction. */
function defineNotifier<Name extends DomainEventName>(
  eventName: Name,
  taskName: string,
  notify: (
    tx: Transaction,
    event: DomainEvent<Name>,
    locale: string,
  ) => Promise<void>,
): Subscription {
  return defineSubscription({
    eventName,
    taskName,
    handle: (context, event) =>
      runTransaction(context, (tx) =>
        notify(tx, event, context.settings.locale),
      ),
  });
}

export const notificationsFeature: Feature = {
  routes: [
    ...defineNotificationRoutes("/v1", "user"),
    ...defineNotificationRoutes("/v1/client", "client"),
  ],
  subscriptions: [
    defineNotifier("offers.created", "notify_of_offers", notifyOfOffers),
    defineNotifier(
      "request.offers_exhausted",
      "notify_of_exhausted_offers",
      notifyOfExhaustedOffers,
    ),
    defineNotifier(
      "job.event_recorded",
      "notify_of_job_event",
      notifyOfJobEvent,
    ),
    defineNotifier(
      "job.unassigned",
      "notify_of_unassignment",
      notifyOfUnassignment,
    ),
    defineNotifier(
      "payment.client_action_required",
      "notify_of_client_action",
      notifyOfClientAction,
    ),
    defineNotifier("reminder.due", "notify_of_reminder", notifyOfReminder),
    defineNotifier("message.sent", "notify_of_message", notifyOfMessage),
    defineNotifier("rating.revealed", "notify_of_rating", notifyOfRating),
    defineSubscription({
      eventName: "notifications.created",
      taskName: "push_notifications",
      port: "pushSender",
      handle: (context, event) =>
        pushNotifications(context, event.notificationIds),
    }),
  ],
  deadlineProcessors: [notifyOfEmailLimits, deleteExpiredNotifications],
};
