import { submitMessage } from "../browser/steps/chat";
import { createBookedJob } from "../factories/jobs";
import { listMessageTexts } from "../factories/messages";
import { expect, getButton, getText } from "../harness/browser";
import { test } from "../harness/offline-device";

test("a message sent while offline shows queued and is delivered after reconnecting", async ({
  system,
  openDevice,
}) => {
  const { owner, client, offer, job } = await createBookedJob(system);
  const device = await openDevice(owner, `/jobs/${job.id}`);
  const { page } = device;
  await getButton(page, "Message Maya").click();
  await submitMessage(page, "I'm outside");
  await expect(getText(page, "sent")).toBeVisible();

  await device.goOffline();
  await submitMessage(page, "I'm in the basement");

  await expect(getText(page, "queued")).toBeVisible();
  await expect(getButton(page, "Retry")).toBeVisible();
  expect(device.proxy.countConnections()).toBe(0);
  expect(await listMessageTexts(client, offer)).toEqual(["I'm outside"]);

  await device.goOnline();

  await expect
    .poll(() => listMessageTexts(client, offer))
    .toEqual(["I'm outside", "I'm in the basement"]);
  await expect(getText(page, /^(queued|sending)$/)).toHaveCount(0);
});
