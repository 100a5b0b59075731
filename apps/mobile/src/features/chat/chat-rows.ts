import type { Message } from "@doorstep/contract/chat";
import { MINUTE_MS } from "@doorstep/domain/time";
import { isSameDay } from "date-fns/isSameDay";
import type { History } from "./history";
import type { OutboxEntry } from "./outbox-store";

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;

/** A group is a run of one sender's messages that share a name above and a time and status beneath. */
export interface StoredRow {
  kind: "stored";
  id: string;
  message: Message;
  isRead: boolean;
  startsDay: boolean;
  startsGroup: boolean;
  endsGroup: boolean;
}

interface UnsentRow {
  kind: "unsent";
  id: string;
  entry: OutboxEntry;
}

export type ChatRow = StoredRow | UnsentRow;

/** Returns the rows of a chat from top to bottom: stored messages in the server's order, then unsent ones. */
export function buildChatRows(
  history: History,
  entries: readonly OutboxEntry[],
  otherSideReadSequence: number,
): ChatRow[] {
  const messages = [...history].reverse();
  const isRead = (message: Message): boolean =>
    message.sender?.side === "pro" && message.sequence <= otherSideReadSequence;

  const isSameGroup = (earlier?: Message, later?: Message): boolean =>
    earlier !== undefined &&
    later !== undefined &&
    earlier.sender?.id === later.sender?.id &&
    isRead(earlier) === isRead(later) &&
    isSameDay(earlier.createdAt, later.createdAt) &&
    Date.parse(later.createdAt) - Date.parse(earlier.createdAt) <
      MAX_GROUP_GAP_MS;

  const storedRows = messages.map((message, index): StoredRow => {
    const previous = messages[index - 1];

    return {
      kind: "stored",
      id: message.id,
      message,
      isRead: isRead(message),
      startsDay: !previous || !isSameDay(previous.createdAt, message.createdAt),
      startsGroup: !isSameGroup(previous, message),
      endsGroup: !isSameGroup(message, messages[index + 1]),
    };
  });

  // An entry whose acknowledgement was lost can already be in the history.
  const unsentRows = entries
    .filter((entry) => !history.some((message) => message.id === entry.id))
    .map((entry): UnsentRow => ({ kind: "unsent", id: entry.id, entry }));

  return [...storedRows, ...unsentRows];
}
