import { MAX_CLIENT_EMAILS_PER_DAY } from "@doorstep/domain/notifications";
import { describe, expect, test, vi } from "vitest";
import { DECLINED_CARD_TOKEN } from "../../dev/fakes/fake-payment-provider";
import { createOwner } from "../factories/accounts";
import {
  getUnsubscribeUrl,
  listClientEmails,
  listEmailSubjects,
} from "../factories/client-emails";
import { createContact } from "../factories/contacts";
import {
  createBookedJob,
  createPaidJob,
  createStartedJob,
  getJob,
  performJobAction,
} from "../factories/jobs";
import { listNotifications } from "../factories/notifications";
import { createOwnJob, listUpcomingJobs } from "../factories/own-jobs";
import { getJanuaryTime } from "../factories/requests";
import { retryFailedTasks, runTask } from "../harness/run-task";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem({ logLevel: "silent" });

const INVOICE_SUBJECT = "Invoice from Rivera Plumbing: $180.00";
const RECEIPT_SUBJECT = "Receipt from Rivera Plumbing: $180.00";

async function listHeadlines(recipient) {
  const subjects = await listEmailSubjects(system, recipient);

  return subjects.map((subject) => subject.split(":")[0]);
}

describe("an own client", () => {
  test("gets a confirmation in the business's name and zone", async () => {
    const { owner, contact } = await createOwnJob(system);

    expect(await listClientEmails(system, contact)).toMatchObject([
      {
        fromName: "Rivera Plumbing",
        replyTo: owner.email,
        subject: "Booked: Leak repair with Rivera Plumbing",
        text: expect.stringMatching(/When: Mon, Jan 11, 10:00\sAM EST/),
      },
    ]);
  });

  test("gets the new time of a moved job", async () => {
    const { owner, contact, job } = await createOwnJob(system);
    await system.waitForTasks();
    await owner.post(`/v1/jobs/${job.id}/move`, {
      slotStart: getJanuaryTime("13:00", 12),
    });

    const [, mail] = await listClientEmails(system, contact);
    expect(mail.subject).toBe("New time: Leak repair with Rivera Plumbing");
    expect(mail.text).toMatch(/When: Tue, Jan 12, 1:00\sPM EST/);
  });

  test("gets the time of a further visit", async () => {
    const { owner, contact, job } = await createOwnJob(system);
    await performJobAction(owner, job, "start");
    await system.waitForTasks();
    await owner.put(`/v1/jobs/${job.id}/visits/${crypto.randomUUID()}`, {
      slotStart: getJanuaryTime("09:00", 13),
    });

    const [, mail] = await listClientEmails(system, contact);
    expect(mail.text).toMatch(/When: Wed, Jan 13, 9:00\sAM EST/);
  });

  test("gets both reminders", async () => {
    const { contact } = await createOwnJob(system);
    await system.setClock(getJanuaryTime("10:00", 10));
    await system.setClock(getJanuaryTime("08:00"));

    expect(await listHeadlines(contact)).toEqual([
      "Booked",
      "Reminder",
      "Starting soon",
    ]);
  });

  test("gets the cancellation and then no reminder", async () => {
    const { owner, contact, job } = await createOwnJob(system);
    await system.waitForTasks();
    await performJobAction(owner, job, "cancel");
    await system.setClock(getJanuaryTime("08:00"));

    expect(await listHeadlines(contact)).toEqual(["Booked", "Cancelled"]);
  });

  test("gets the invoice and then the receipt, each as a PDF", async () => {
    const { owner, contact, job } = await createOwnJob(system);
    await performJobAction(owner, job, "start");
    await system.waitForTasks();
    await owner.post(`/v1/jobs/${job.id}/complete`);
    await system.waitForTasks();
    await owner.post(`/v1/jobs/${job.id}/payment/record`, { method: "cash" });

    const [, ...bills] = await listClientEmails(system, contact);
    expect(bills).toMatchObject([
      {
        subject: INVOICE_SUBJECT,
        attachments: [{ filename: expect.stringMatching(/^invoice.*\.pdf$/i) }],
      },
      {
        subject: RECEIPT_SUBJECT,
        attachments: [{ filename: expect.stringMatching(/^receipt.*\.pdf$/i) }],
      },
    ]);
  });
});

describe("a series", () => {
  test("is confirmed once, with its interval", async () => {
    const { contact } = await createOwnJob(system, { intervalWeeks: 2 });

    expect(await listClientEmails(system, contact)).toMatchObject([
      { text: expect.stringContaining("Repeats: every 2 weeks") },
    ]);
  });

  test("ends with one e-mail, even when that cancels a moved job", async () => {
    const { owner, contact, job } = await createOwnJob(system, {
      intervalWeeks: 1,
    });
    const { items: jobs } = await owner.get("/v1/jobs?segment=upcoming");
    await system.waitForTasks();
    await owner.post(`/v1/jobs/${jobs[1].id}/move`, {
      slotStart: getJanuaryTime("10:00", 19),
    });
    await system.waitForTasks();

    await owner.post(`/v1/jobs/${job.id}/end-series`);

    expect(await listHeadlines(contact)).toEqual([
      "Booked",
      "New time",
      "No longer repeating",
    ]);
  });

  test("that is ended at its last booked job is reported as ended", async () => {
    const { owner, contact } = await createOwnJob(system, { intervalWeeks: 4 });
    const lastJob = (await listUpcomingJobs(owner)).at(-1);
    await system.waitForTasks();

    await owner.post(`/v1/jobs/${lastJob.id}/end-series`);

    expect(await listHeadlines(contact)).toEqual([
      "Booked",
      "No longer repeating",
    ]);
  });

  test("that is ended twice during a mail outage is still reported as ended", async () => {
    const { owner, contact, job } = await createOwnJob(system, {
      intervalWeeks: 4,
    });
    await system.waitForTasks();
    vi.spyOn(system.ports.mailer, "sendMail").mockRejectedValueOnce(
      new Error("SMTP is down"),
    );
    await owner.post(`/v1/jobs/${job.id}/end-series`);
    await system.waitForTasks({ allowFailures: true });

    system.ports.clock.setNow(new Date(getJanuaryTime("09:01", 8)));
    await owner.post(`/v1/jobs/${job.id}/end-series`);
    await retryFailedTasks(system);

    expect(await listHeadlines(contact)).toEqual([
      "Booked",
      "No longer repeating",
    ]);
  });
});

describe("a marketplace client", () => {
  test("gets only the receipt when the card is charged at once", async () => {
    const { client } = await createPaidJob(system);

    expect(await listEmailSubjects(system, client)).toEqual([RECEIPT_SUBJECT]);
  });

  test("without a card gets the invoice, and the receipt after paying", async () => {
    const { owner, client, job } = await createStartedJob(system, {
      cardToken: undefined,
    });
    await owner.post(`/v1/jobs/${job.id}/complete`);
    await system.waitForTasks();
    await client.post(`/v1/client/jobs/${job.id}/pay`, {
      cardToken: "tok_visa",
    });

    expect(await listEmailSubjects(system, client)).toEqual([
      INVOICE_SUBJECT,
      RECEIPT_SUBJECT,
    ]);
  });

  test("whose card fails twice gets one invoice", async () => {
    const { owner, client, job } = await createStartedJob(system, {
      cardToken: DECLINED_CARD_TOKEN,
    });
    await owner.post(`/v1/jobs/${job.id}/complete`);
    await system.waitForTasks();
    await owner.post(`/v1/jobs/${job.id}/payment/retry`);

    expect(await listEmailSubjects(system, client)).toEqual([INVOICE_SUBJECT]);
  });
});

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

    expect(await listHeadlines(contact)).toEqual(["Booked", "Reminder"]);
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
