import { expect, test } from "vitest";
import { createClient, createOwner } from "../factories/accounts";
import { createContact } from "../factories/contacts";
import { addLineItem, createStartedJob } from "../factories/jobs";
import {
  createBilledJob,
  createStartedOwnJob,
  createYenOwner,
  listCharges,
  performPaymentAction,
  requestPayment,
} from "../factories/payments";
import { uploadPhoto } from "../factories/photos";
import { getJanuaryTime } from "../factories/requests";
import { readPdfPages } from "../harness/pdf-text";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

async function downloadInvoice(account, job, basePath = "/v1") {
  const response = await account.sendRequest(
    "GET",
    `${basePath}/jobs/${job.id}/invoice`,
  );
  expect(response.headers.get("content-type")).toBe("application/pdf");

  const content = Buffer.from(await response.arrayBuffer());
  const pages = readPdfPages(content);

  return {
    content,
    pages,
    text: pages.flat().join(" | "),
    disposition: response.headers.get("content-disposition"),
  };
}

test("an invoice lists the rounded lines, the tax and the total due", async () => {
  const owner = await createOwner(system, { taxRatePpm: 88750 });
  const { job } = await createStartedOwnJob(system, { owner });
  await addLineItem(owner, job, { label: "Pipe", qty: 1.15, unitCents: 1550 });
  await requestPayment(system, owner, job);

  const { text, disposition } = await downloadInvoice(owner, job);

  expect(disposition).toBe('attachment; filename="invoice-0001.pdf"');
  expect(text).toContain("Pipe | 1.15 | $15.50 | $17.83");
  expect(text).toContain(
    "Subtotal | $197.83 | Tax (8.875%) | $17.56 | Total due | $215.39",
  );
});

test("the client gets a receipt once the job is paid", async () => {
  const { client, job } = await createBilledJob(system);

  const { text } = await downloadInvoice(client, job, "/v1/client");

  expect(text).toContain("Receipt | No. 0001");
  expect(text).toContain("Total paid | $180.00");
});

test("a refund is dated in the business's time zone", async () => {
  const { owner, job } = await createBilledJob(system);
  await system.setClock(getJanuaryTime("23:30", 9));
  await performPaymentAction(system, { owner, job }, "refund");

  expect((await downloadInvoice(owner, job)).text).toContain(
    "Refunded | January 9, 2027",
  );
});

test("accented, Greek and Cyrillic names are printed", async () => {
  const name = "Zoë Dvořák-Nguyễn Łęcka Ψψ Жж";
  const owner = await createOwner(system);
  const { job } = await createStartedOwnJob(system, {
    owner,
    contact: await createContact(owner, { name }),
  });
  await requestPayment(system, owner, job);

  expect((await downloadInvoice(owner, job)).text).toContain(name);
});

test("the business's logo is embedded", async () => {
  const { owner, job } = await createBilledJob(system);
  await owner.patch("/v1/business", {
    logoPhotoId: (await uploadPhoto(owner)).id,
  });

  expect(
    (await downloadInvoice(owner, job)).content.includes("/Subtype /Image"),
  ).toBe(true);
});

test("a long bill runs over numbered pages and loses no line", async () => {
  const { owner, job } = await createStartedOwnJob(system);
  const labels = Array.from({ length: 45 }, (_, index) => `Part ${index}`);
  for (const label of labels)
    await addLineItem(owner, job, { label, unitCents: 100 });
  await requestPayment(system, owner, job);

  const { pages } = await downloadInvoice(owner, job);

  expect(pages.map((lines) => lines.at(-1))).toEqual([
    "Page 1 of 3",
    "Page 2 of 3",
    "Page 3 of 3",
  ]);
  expect(pages.flat().filter((line) => line.startsWith("Part "))).toEqual(
    labels,
  );
});

test("bills requested at once are numbered from 1 per business, without gaps", async () => {
  await createBilledJob(system);
  const owner = await createOwner(system);
  const scenarios = await Promise.all(
    [11, 12, 13, 14, 15].map((day) =>
      createStartedOwnJob(system, {
        owner,
        slotStart: getJanuaryTime("10:00", day),
      }),
    ),
  );

  const bills = await Promise.all(
    scenarios.map(({ job }) => requestPayment(system, owner, job)),
  );

  expect(bills.map(({ payment }) => payment.invoiceNumber).sort()).toEqual([
    1, 2, 3, 4, 5,
  ]);
});

test("8000 yen reach the provider as 8000, and are printed without decimals", async () => {
  const owner = await createYenOwner(system);

  const { job } = await createBilledJob(system, { owner, totalCents: 8000 });

  expect(listCharges(system)).toMatchObject([
    { amountCents: 8000, currency: "JPY" },
  ]);
  expect((await downloadInvoice(owner, job)).text).toContain(
    "Total paid | ¥8,000 |",
  );
});

test("there is no invoice before payment is requested", async () => {
  const { owner, job } = await createStartedJob(system);

  await expect(owner.get(`/v1/jobs/${job.id}/invoice`)).rejects.toMatchObject({
    code: "invoice_not_issued",
  });
});

test("another client cannot get the invoice", async () => {
  const { job } = await createBilledJob(system);
  const otherClient = await createClient(system);

  await expect(
    otherClient.get(`/v1/client/jobs/${job.id}/invoice`),
  ).rejects.toMatchObject({ code: "access_denied" });
});
