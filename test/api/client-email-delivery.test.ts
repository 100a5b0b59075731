import { MAX_CLIENT_EMAILS_PER_DAY } from "@doorstep/domain/notifications";
import { describe, expect, test, vi } from "vitest";
import { createOwner } from "../factories/accounts";
import {
  getUnsubscribeUrl,
  listClientEmails,
  listHeadlines,
} from "../factories/client-emails";
import { createContact } from "../factories/contacts";
import { createBookedJob, getJob, performJobAction } from "../factories/jobs";
import { listNotifications } from "../factories/notifications";
import { createOwnJob } from "../factories/own-jobs";
import { getJanuaryTime } from "../factories/requests";
import { retryFailedTasks, runTask } from "../harness/run-task";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem({ logLevel: "silent" });

describe("delivery", () => {
  test("is retried after a mailer failure, under the same id", async () => {
    const { owner, contact, job } = await createOwnJob(system);
    await system.waitForTasks();
    const sendMail = vi
      .spyOn(system.ports.mailer, "sendMail")
      .mockRejectedValueOnce(new Error("451 Try again later"));
    vi.spyOn(system.server.context.logger, "error").mockReturnValue();

    await performJobAction(owner, job, "cancel");
    await retryFailedTasks(system);

    const [[failedMail]] = sendMail.mock.calls;
    const [, ...laterMails] = await listClientEmails(system, contact);
    expect(laterMails).toEqual([failedMail]);
  });

  test("is not repeated when a finished task runs again", async () => {
    const { contact } = await createOwnJob(system);
    await system.waitForTasks();
    const [{ id, revision }] = await system.query(
      "select id, revision from reservations",
    );
    const event = {
      eventId: crypto.randomUUID(),
      reservationId: id,
      revision,
      hoursBefore: 24,
    };

    await runTask(system, "email_reminder", event);
    await runTask(system, "email_reminder", event);

    expect(await listHeadlines(system, contact)).toEqual([
      "Booked",
      "Reminder",
    ]);
  });
});

describe("the daily limit", () => {
  /** Books four jobs, of which the second uses the day's last e-mail. */
  async function exceedLimit() {
    const { owner, contact } = await createOwnJob(system);
    await system.waitForTasks();
    await system.query("update email_quotas set email_count = $1", [
      MAX_CLIENT_EMAILS_PER_DAY - 1,
    ]);
    for (const time of ["11:00", "12:00", "13:00"])
      await createOwnJob(system, {
        owner,
        contact,
        slotStart: getJanuaryTime(time),
      });

    return { owner, contact };
  }

  test("stops e-mails until midnight in the business's zone", async () => {
    const { owner, contact } = await exceedLimit();
    expect(await listClientEmails(system, contact)).toHaveLength(2);

    await system.setClock(getJanuaryTime("00:00", 9));
    await createOwnJob(system, {
      owner,
      contact,
      slotStart: getJanuaryTime("14:00"),
    });

    expect(await listClientEmails(system, contact)).toHaveLength(3);
  });

  test("is reported to the owner once", async () => {
    const { owner } = await exceedLimit();
    await system.advanceClock({ minutes: 1 });
    await system.advanceClock({ minutes: 1 });

    expect(await listNotifications(system, owner)).toMatchObject([
      { title: "Client e-mails are paused until tomorrow" },
    ]);
  });
});

describe("canNotifyClient", () => {
  test.each([
    ["a marketplace client", createBookedJob],
    ["an own client with an address", createOwnJob],
  ])("is true for %s", async (_name, createJob) => {
    const { job } = await createJob(system);

    expect(job.canNotifyClient).toBe(true);
  });

  test("is false for an own client without an address", async () => {
    const owner = await createOwner(system);
    const contact = await createContact(owner, { email: null });

    const { job } = await createOwnJob(system, { owner, contact });

    expect(contact.receivesEmails).toBe(false);
    expect(job.canNotifyClient).toBe(false);
  });

  test("is false once the client has unsubscribed", async () => {
    const { owner, contact, job } = await createOwnJob(system);

    await fetch(await getUnsubscribeUrl(system, contact), { method: "POST" });

    expect(await getJob(owner, job)).toMatchObject({ canNotifyClient: false });
  });
});
