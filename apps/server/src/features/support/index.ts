import type { Feature } from "../../platform/feature";
import { defineSubscription } from "../../platform/tasks/subscription";
import { emailSupportFlag } from "./email-support-flag";

export const supportFeature: Feature = {
  subscriptions: [
    defineSubscription({
      eventName: "support.flagged",
      taskName: "email_support_flag",
      port: "mailer",
      handle: (context, event) =>
        emailSupportFlag(context, event.supportFlagId),
    }),
  ],
};
