import { createPaidJob, createStartedJob } from "../factories/jobs";
import { rateBusiness, rateClient } from "../factories/ratings";
import { expect, getButton, getText, test } from "../harness/browser";

async function getReceivedRating(client, job) {
  const { receivedRating } = await client.get(
    `/v1/client/jobs/${job.id}/ratings`,
  );

  return receivedRating;
}

test("the client sees the pro's rating only after rating too", async ({
  system,
  openApp,
}) => {
  const { owner, client, job } = await createPaidJob(system);
  const page = await openApp(owner, `/jobs/${job.id}`);

  await getButton(page, "Rate client").click();
  await page.getByRole("radio", { name: "4 stars" }).click();
  await page
    .getByLabel("Comment (optional)")
    .fill("Cleared the cabinet first.");
  await getButton(page, "Send rating").click();
  await expect(
    getText(page, "Hidden until Maya rates too, or until Jan 22."),
  ).toBeVisible();
  expect(await getReceivedRating(client, job)).toBeNull();

  await rateBusiness(client, job, { stars: 5, comment: "Fast and tidy." });

  await expect(getText(page, "Fast and tidy.")).toBeVisible();
  expect(await getReceivedRating(client, job)).toMatchObject({
    stars: 4,
    comment: "Cleared the cabinet first.",
  });
});

test("a client who does not rate sees the pro's rating after 14 days", async ({
  system,
}) => {
  const { owner, client, job } = await createPaidJob(system);
  await rateClient(owner, job, { stars: 4 });

  await system.advanceClock({ days: 13, hours: 23, minutes: 59 });
  expect(await getReceivedRating(client, job)).toBeNull();

  await system.advanceClock({ minutes: 1 });
  expect(await getReceivedRating(client, job)).toMatchObject({ stars: 4 });
});

test("Rate client appears on the open job when its payment settles", async ({
  system,
  openApp,
}) => {
  const { owner, job } = await createStartedJob(system);
  const page = await openApp(owner, `/jobs/${job.id}`);
  await expect(getButton(page, /^Complete and request payment/)).toBeVisible();
  await expect(getButton(page, "Rate client")).toBeHidden();

  await owner.post(`/v1/jobs/${job.id}/complete`);

  await expect(getButton(page, "Rate client")).toBeVisible();
});
