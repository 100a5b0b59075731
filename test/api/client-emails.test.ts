import { describe, expect, test, vi } from "vitest";
import { DECLINED_CARD_TOKEN } from "../../dev/fakes/fake-payment-provider";
import {
  listClientEmails,
  listEmailSubjects,
  listHeadlines,
} from "../factories/client-emails";
import {
  createPaidJob,
  createStartedJob,
  performJobAction,
} from "../factories/jobs";
import { createOwnJob, listUpcomingJobs } from "../factories/own-jobs";
import { getJanuaryTime } from "../factories/requests";
import { retryFailedTasks } from "../harness/run-task";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem({ logLevel: "silent" });

const INVOICE_SUBJECT = "Invoice from Rivera Plumbing: $180.00";
const RECEIPT_SUBJECT = "Receipt from Rivera Plumbing: $180.00";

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

    expect(await listHeadlines(system, contact)).toEqual([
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

    expect(await listHeadlines(system, contact)).toEqual([
      "Booked",
      "Cancelled",
    ]);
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

    expect(await listHeadlines(system, contact)).toEqual([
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

    expect(await listHeadlines(system, contact)).toEqual([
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

    expect(await listHeadlines(system, contact)).toEqual([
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
