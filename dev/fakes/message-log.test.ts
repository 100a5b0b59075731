import { expect, test } from "vitest";
import { MailInbox } from "./mail-inbox";

test("a full inbox drops its oldest mail and keeps the others' sequence numbers", async () => {
  const inbox = new MailInbox(2);

  for (const subject of ["First", "Second", "Third"])
    await inbox.sendMail({ subject });

  expect(inbox.listNewestFirst()).toEqual([
    { subject: "Third", sequence: 2 },
    { subject: "Second", sequence: 1 },
  ]);
  expect(inbox.findMessage(1)).toEqual({ subject: "Second" });
});
