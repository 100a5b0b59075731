import { NOTIFICATION_KINDS } from "@doorstep/domain/notifications";
import { z } from "zod";

/** The app creates this channel, and the server names it in each Android push. */
export const ANDROID_CHANNEL_ID = "default";

export const deviceSchema = z.object({
  platform: z.enum(["ios", "android"]),
  token: z
    .string()
    .max(2000)
    .regex(/^[\w:-]+$/, "Use the device's APNs or FCM token."),
});
export type Device = z.output<typeof deviceSchema>;
export type DevicePlatform = Device["platform"];

const notificationKindSchema = z
  .enum(NOTIFICATION_KINDS)
  .meta({ id: "NotificationKind" });

const pathSchema = z
  .string()
  .max(200)
  .regex(/^(\/[\w-]+)+$/, "Use the path of a notification.");

/** What the app reads from a push. */
export const pushDataSchema = z.object({ path: pathSchema });

export const notificationSchema = z
  .object({
    id: z.string(),
    kind: notificationKindSchema,
    title: z.string(),
    body: z.string(),
    path: z
      .string()
      .describe(
        "The screen to open: /offers/{id}, /jobs/{id}, /chat/{channelUrl}, /requests/{id}, /calendar or /clients.",
      ),
    createdAt: z.date(),
    readAt: z.date().nullable(),
  })
  .meta({ id: "Notification" });
export type Notification = z.output<typeof notificationSchema>;

export const markReadSchema = z.object({
  path: pathSchema
    .optional()
    .describe("Marks only the notifications with this path. Omit it for all."),
});

export const notificationSettingsSchema = z
  .object({
    offer: z.boolean(),
    message: z.boolean(),
    job: z.boolean(),
    reminder: z.boolean(),
    payment: z.boolean(),
    rating: z.boolean(),
  })
  .describe("Whether each kind is pushed. Every kind is listed regardless.");
export type NotificationSettings = z.output<typeof notificationSettingsSchema>;

export const notificationKindParamsSchema = z.object({
  kind: z.enum(NOTIFICATION_KINDS),
});

export const notificationSwitchSchema = z.object({ enabled: z.boolean() });
