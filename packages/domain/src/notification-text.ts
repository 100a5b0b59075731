/** Server only: Hermes has no Intl.Segmenter. */

export interface NotificationText {
  title: string;
  body: string;
}

// An FCM message holds both texts twice, and a push payload is limited to 4,096 bytes.
const MAX_TITLE_BYTES = 200;
const MAX_BODY_BYTES = 600;

const ELLIPSIS = "…";

const encoder = new TextEncoder();
const graphemeSegmenter = new Intl.Segmenter();

/** Counts UTF-8 bytes after JSON escaping, which turns a control character into six. */
function countJsonBytes(text: string): number {
  return encoder.encode(JSON.stringify(text).slice(1, -1)).length;
}

function truncateText(text: string, maxBytes: number): string {
  if (countJsonBytes(text) <= maxBytes) return text;

  let byteCount = countJsonBytes(ELLIPSIS);
  let prefix = "";
  for (const { segment } of graphemeSegmenter.segment(text)) {
    byteCount += countJsonBytes(segment);
    if (byteCount > maxBytes) break;

    prefix += segment;
  }

  return prefix + ELLIPSIS;
}

/** Shortens both texts to fit a push payload, without splitting a character. */
export function truncateNotificationText({
  title,
  body,
}: NotificationText): NotificationText {
  return {
    title: truncateText(title, MAX_TITLE_BYTES),
    body: truncateText(body, MAX_BODY_BYTES),
  };
}
