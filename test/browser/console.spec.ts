import { createOwner } from "../factories/accounts";
import { performJobAction } from "../factories/jobs";
import { requestPayment } from "../factories/payments";
import { createImage } from "../factories/photos";
import { rateClient } from "../factories/ratings";
import { getJanuaryTime, listOffers } from "../factories/requests";
import { expect, getButton, getText } from "../harness/browser";
import { test } from "../harness/console-browser";

/** Presses "Send me a job", and returns the offer that `owner` gets. */
async function sendJob(consolePage, owner) {
  await getButton(consolePage, "Send me a job").click();
  await getText(consolePage, /^Offered to 1 business/).waitFor();
  const [offer] = await listOffers(owner);

  return offer;
}

function bookOffer(owner, offer) {
  return owner.post(`/v1/offers/${offer.id}/accept`, {
    slotStart: getJanuaryTime("10:00"),
  });
}

test("a homeowner's message and photo are marked read when the business opens the chat", async ({
  system,
  openApp,
  consolePage,
}) => {
  const owner = await createOwner(system);
  const job = await bookOffer(owner, await sendJob(consolePage, owner));
  const buffer = await createImage().png().toBuffer();

  await consolePage.getByRole("link", { name: "Open chat" }).click();
  await consolePage
    .getByRole("textbox", { name: "Message" })
    .fill("Use the side door");
  await getButton(consolePage, "Send").click();
  await consolePage
    .getByLabel("Send a photo")
    .setInputFiles({ name: "door.png", mimeType: "image/png", buffer });
  await expect(getText(consolePage, /^Sent ·/)).toHaveCount(2);

  const page = await openApp(owner, `/chat/offer-${job.offerId}`);

  await expect(getText(page, "Use the side door")).toBeVisible();
  await expect(getText(consolePage, /^Read ·/)).toHaveCount(2);
});

test("a homeowner approves a high total, pays after a failure, gets the receipt and rates", async ({
  system,
  consolePage,
}) => {
  const owner = await createOwner(system);
  const job = await bookOffer(owner, await sendJob(consolePage, owner));
  await performJobAction(owner, job, "start");
  await owner.put(`/v1/jobs/${job.id}/line-items/${crypto.randomUUID()}`, {
    label: "New sink",
    qty: 1,
    unitCents: 45000,
  });
  await requestPayment(system, owner, job);

  await getButton(consolePage, "Fails").click();
  await consolePage
    .getByRole("button", { name: "Fails", pressed: true })
    .waitFor();
  await getButton(consolePage, "Approve total").click();
  await expect(getText(consolePage, /^The payment failed/)).toBeVisible();
  await getButton(consolePage, "Pay $450.00").click();

  const download = consolePage.waitForEvent("download");
  await getButton(consolePage, "Download receipt").click();
  expect((await download).suggestedFilename()).toMatch(/^receipt.*\.pdf$/);

  await rateClient(owner, job, { stars: 5, comment: "A pleasure" });
  await consolePage.getByRole("radio", { name: "4 stars" }).check();
  await getButton(consolePage, "Send rating").click();
  await expect(consolePage.getByRole("main")).toContainText("A pleasure");
});
