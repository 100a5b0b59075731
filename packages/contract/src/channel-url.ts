import { z } from "zod";

const CHANNEL_URL_PREFIX = "offer-";

export const channelUrlSchema = z
  .string()
  .regex(
    /^offer-[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/,
    'Use a channelUrl: "offer-" and the id of the offer.',
  );

/** Returns the address of an offer's chat thread, which is also its job's. It is known before the first message. */
export function getChannelUrl(offerId: string): string {
  return CHANNEL_URL_PREFIX + offerId;
}

export function getChannelOfferId(channelUrl: string): string {
  return channelUrl.slice(CHANNEL_URL_PREFIX.length);
}
