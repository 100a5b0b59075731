import {
  addLineItem,
  getBillTotal,
  requestPayment,
} from "../browser/steps/bill";
import { createBookedJob } from "../factories/jobs";
import { listCharges } from "../factories/payments";
import { expect, getButton, getText, test } from "../harness/browser";

async function startAndBillJob(page) {
  await getButton(page, "Start").click();
  await getButton(page, "Yes, start now").click();
  await addLineItem(page, { priceItem: "Leak repair labor", price: "110" });
  await addLineItem(page, { priceItem: "Trap and fittings" });
  await addLineItem(page, { priceItem: "Callout fee" });
  await expect(getBillTotal(page)).toContainText("$180.00");
  await requestPayment(page);
}

test("when the provider succeeds, a job of 18,000 cents becomes paid", async ({
  system,
  openApp,
}) => {
  const { owner, job } = await createBookedJob(system);
  const page = await openApp(owner, `/jobs/${job.id}`);

  await startAndBillJob(page);

  await expect(getText(page, "Paid by card")).toBeVisible();
  expect(await owner.get(`/v1/jobs/${job.id}`)).toMatchObject({
    status: "paid",
  });
  expect(listCharges(system)).toMatchObject([{ amountCents: 18000 }]);
});

test("when the provider fails, the job stays completed with Retry shown", async ({
  system,
  openApp,
}) => {
  const { owner, job } = await createBookedJob(system);
  const page = await openApp(owner, `/jobs/${job.id}`);
  system.ports.paymentProvider.nextOutcome = "fail";

  await startAndBillJob(page);

  await expect(getText(page, "The card was declined.")).toBeVisible();
  expect(await owner.get(`/v1/jobs/${job.id}`)).toMatchObject({
    status: "completed",
  });

  await getButton(page, "Retry").click();
  await expect(getText(page, "Paid by card")).toBeVisible();
  await expect(getButton(page, "Retry")).toBeHidden();
});
