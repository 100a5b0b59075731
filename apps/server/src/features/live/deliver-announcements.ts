import type { Change, ServerFrame } from "@doorstep/contract/live";
import type { Announcement } from "../../platform/live/changes";
import { findMessage } from "../chat/message-view";
import type { Hub } from "./hub";
import { refreshSessions } from "./live-sessions";
import { groupChangesByRecipient } from "./recipients";

type ChatAnnouncement = Exclude<Announcement, Change>;

/** Returns null when no member is connected to this process, or the message has been deleted. */
async function loadChatFrame(
  hub: Hub,
  announcement: ChatAnnouncement,
): Promise<ServerFrame | null> {
  if (!announcement.memberIds.some((id) => hub.isConnected(id))) return null;
  if (announcement.topic === "read_receipt")
    return { type: "read_receipt", receipt: announcement.receipt };

  const message = await findMessage(hub.context, announcement.messageId);

  return message && { type: "message", message };
}

/** Loads the frames concurrently, then sends them in commit order. */
async function deliverChatFrames(
  hub: Hub,
  announcements: readonly ChatAnnouncement[],
): Promise<void> {
  const deliveries = await Promise.all(
    announcements.map(async (announcement) => ({
      memberIds: announcement.memberIds,
      frame: await loadChatFrame(hub, announcement),
    })),
  );

  for (const { memberIds, frame } of deliveries) {
    if (frame) hub.sendToAccounts(memberIds, frame);
  }
}

export async function deliverAnnouncements(
  hub: Hub,
  announcements: readonly Announcement[],
): Promise<void> {
  if (hub.connections.size === 0) return;

  const changes = announcements.filter((announcement) => "id" in announcement);
  const chatAnnouncements = announcements.filter(
    (announcement) => "memberIds" in announcement,
  );

  // Revocations come first, so that nothing committed after one reaches its socket.
  await refreshSessions(
    hub.context,
    changes
      .filter((change) => change.topic === "account")
      .flatMap((change) => hub.getConnections(change.id)),
  );
  await deliverChatFrames(hub, chatAnnouncements);

  const changesByAccountId = await groupChangesByRecipient(
    hub.context.db,
    changes,
  );
  for (const [accountId, accountChanges] of changesByAccountId)
    hub.sendToAccounts([accountId], {
      type: "changed",
      changes: accountChanges,
    });
}

/** Makes up for missed announcements: checks every session again, and has the remaining devices refetch. */
export async function resyncConnections(hub: Hub): Promise<void> {
  const connections = [...hub.connections].filter(({ session }) => session);

  await refreshSessions(hub.context, connections);
  for (const connection of connections)
    connection.sendFrame({ type: "resync" });
}
