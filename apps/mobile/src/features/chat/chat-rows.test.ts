import { expect, test } from "vitest";
import { buildChatRows } from "./chat-rows";

/** Builds one professional's messages at the given local times, as a history. */
function buildHistory(...localTimes) {
  return localTimes
    .map((localTime, index) => ({
      id: `id-${index + 1}`,
      sequence: index + 1,
      sender: { id: "rosa", side: "pro" },
      createdAt: new Date(`2027-01-${localTime}`).toISOString(),
    }))
    .reverse();
}

test("a day separator precedes the first message of each local day", () => {
  const rows = buildChatRows(
    buildHistory("08T00:00", "08T23:59", "09T00:00"),
    [],
    0,
  );

  expect(rows.map((row) => row.startsDay)).toEqual([true, false, true]);
});

test("a read receipt ends a group, so that read and unread messages each show their status", () => {
  const rows = buildChatRows(
    buildHistory("08T09:00", "08T09:01", "08T09:02"),
    [],
    2,
  );

  expect(rows).toMatchObject([
    { isRead: true, endsGroup: false },
    { isRead: true, endsGroup: true },
    { isRead: false, endsGroup: true },
  ]);
});

test("an unacknowledged message that is already in the history is shown once", () => {
  const rows = buildChatRows(
    buildHistory("08T09:00"),
    [{ id: "id-1" }, { id: "id-2" }],
    0,
  );

  expect(rows).toMatchObject([
    { id: "id-1", kind: "stored" },
    { id: "id-2", kind: "unsent" },
  ]);
});
