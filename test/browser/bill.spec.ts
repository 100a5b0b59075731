import {
  createBookedJob,
  createPaidJob,
  createStartedJob,
  performJobAction,
} from "../factories/jobs";
import { createOwner } from "../factories/accounts";
import { createOwnJob } from "../factories/own-jobs";
import {
  createBilledJob,
  createYenOwner,
  getBill,
  listCharges,
} from "../factories/payments";
import { expect, getButton, getText, test } from "../harness/browser";
import {
  addLineItem,
  fillLineItem,
  getBillTotal,
  recordPayment,
  requestPayment,
} from "./steps/bill";

test("a US device's typed prices are read exactly, and each line is rounded", async ({
  system,
  openApp,
}) => {
  const { owner, job } = await createBookedJob(system);
  const page = await openApp(owner, `/jobs/${job.id}`);

  await addLineItem(page, { label: "Heater", price: "$1,250" });
  await addLineItem(page, { isDiscount: true, price: " 1250.00 " });
  await addLineItem(page, { label: "Pipe", price: "15.50", quantity: "1.15" });

  await expect(getButton(page, /^Heater/)).toContainText("$1,250.00");
  await expect(getButton(page, /^Discount/)).toContainText("-$1,250.00");
  await expect(getButton(page, /^Pipe/)).toContainText("$17.83");
  await expect(getBillTotal(page)).toContainText("$17.83");
});

test("a German device's decimal commas are read as decimals", async ({
  system,
  openApp,
}) => {
  const { owner, job } = await createBookedJob(system);
  const page = await openApp(owner, `/jobs/${job.id}`, { locale: "de-DE" });

  await addLineItem(page, {
    label: "Arbeit",
    price: "123,00",
    quantity: "1,5",
  });

  await expect(getBillTotal(page)).toContainText("184,50 $");
  expect(await getBill(owner, job)).toMatchObject({ totalCents: 18450 });
});

test("yen are typed and shown without decimals", async ({
  system,
  openApp,
}) => {
  const owner = await createYenOwner(system);
  const { job } = await createBookedJob(system, { owner });
  const page = await openApp(owner, `/jobs/${job.id}`);

  await addLineItem(page, { label: "Labor", price: "8000" });

  await expect(getBillTotal(page)).toHaveAccessibleName("Total ¥8,000");
  expect(await getBill(owner, job)).toMatchObject({ totalCents: 8000 });
});

test("a total over the 50% limit is flagged while typed, and paid once the client approves", async ({
  system,
  openApp,
}) => {
  const { owner, client, job } = await createStartedJob(system);
  const page = await openApp(owner, `/jobs/${job.id}`);
  await expect(getText(page, "$100–$300 needs no approval")).toBeVisible();

  await getButton(page, /^Labor and parts/).click();
  await fillLineItem(page, { price: "300.01" });
  await expect(
    getText(page, "Maya will need to approve the total"),
  ).toBeVisible();
  await getButton(page, "Save").click();
  await requestPayment(page);
  await expect(
    getText(page, "Waiting for Maya to approve $300.01"),
  ).toBeVisible();

  const { approvals } = await getBill(owner, job);
  await client.post(`/v1/client/jobs/${job.id}/approvals/${approvals[0].id}`, {
    status: "approved",
  });
  await expect(getText(page, "Paid by card")).toBeVisible();
});

test("tapping twice more after a lost reply charges once", async ({
  system,
  openApp,
}) => {
  const { owner, job } = await createStartedJob(system);
  const page = await openApp(owner, `/jobs/${job.id}`);
  await getButton(page, "Complete and request payment").click();

  // Every request reaches the server, and no reply reaches the app.
  await page.route("**/v1/jobs/**", async (route) => {
    await route.fetch();
    await route.abort();
  });
  for (let tapCount = 0; tapCount < 3; tapCount++) {
    const lostReply = page.waitForEvent("requestfailed", (request) =>
      request.url().includes("/complete"),
    );
    await getButton(page, "Request $180.00").click();
    await lostReply;
  }
  await expect(
    getText(page.getByRole("dialog"), "You're offline"),
  ).toBeVisible();
  await page.unrouteAll({ behavior: "ignoreErrors" });

  await expect(getText(page, "Paid by card")).toBeVisible();
  expect(listCharges(system)).toHaveLength(1);
});

test("a withdrawn request is corrected and requested again under its number", async ({
  system,
  openApp,
}) => {
  const { owner, job } = await createBilledJob(system, {
    cardToken: undefined,
  });
  const page = await openApp(owner, `/jobs/${job.id}`);

  await getButton(page, "Withdraw request").click();
  await getButton(page, "Yes, withdraw it").click();
  await getButton(page, /^Labor and parts/).click();
  await getButton(page, "Remove line").click();
  await getButton(page, "Yes, remove it").click();
  await expect(getText(page, "Add a line item first")).toBeVisible();
  await addLineItem(page, { label: "Labor", price: "160" });
  await requestPayment(page);

  await expect(getText(page, "Invoice No. 0001")).toBeVisible();
  await expect(getBillTotal(page)).toContainText("$160.00");
});

test("an own client's check is recorded with tax, and the receipt is shared", async ({
  system,
  openApp,
}) => {
  const owner = await createOwner(system);
  const page = await openApp(owner, "/payments");
  await getButton(page, /^Tax/).click();
  await page.getByRole("textbox", { name: "Tax rate (%)" }).fill("8.875");
  await getButton(page, "Save").click();
  await expect(getText(page, "8.875% on new jobs")).toBeVisible();

  const { job } = await createOwnJob(system, { owner });
  await performJobAction(owner, job, "start");
  await page.goto(`/jobs/${job.id}`);
  await recordPayment(page, "Check");
  await expect(getText(page, "Paid by check")).toBeVisible();
  await expect(getBillTotal(page)).toContainText("$195.98");

  const download = page.waitForEvent("download");
  await getButton(page, "Share receipt").click();
  expect((await download).suggestedFilename()).toBe("receipt-0001.pdf");
});

test("an owner opens a payment from the list and refunds it", async ({
  system,
  openApp,
}) => {
  const { owner } = await createPaidJob(system);
  const page = await openApp(owner, "/payments");

  await getButton(page, /^Maya/).click();
  await getButton(page, "Refund").click();
  await getButton(page, "Refund $180.00").click();
  await expect(getText(page, "Refunded in full")).toBeVisible();

  await getButton(page, "Back").click();
  await expect(getButton(page, /^Maya/)).toContainText("Refunded");
});
