import { createBookedJob } from "../factories/jobs";
import {
  listMessageTexts,
  listMessages,
  sendMessage,
} from "../factories/messages";
import { createOffer } from "../factories/requests";
import { expect, getText } from "../harness/browser";
import { test } from "../harness/offline-device";
import {
  getChatPath,
  getMessageInput,
  readMessages,
  submitMessage,
  submitPhoto,
} from "./steps/chat";

const UNSENT_STATUS = /^(queued|sending)$/;

/** Sends "First" normally, then "Second" such that the server stores it and its acknowledgement is lost. */
async function loseAcknowledgement({ page, proxy }, client, offer) {
  await submitMessage(page, "First");
  await expect(getText(page, "sent")).toBeVisible();

  proxy.dropResponses();
  await submitMessage(page, "Second");
  await expect.poll(() => listMessageTexts(client, offer)).toContain("Second");
}

test("messages queued offline follow one that the client sent meanwhile, on both sides", async ({
  system,
  openDevice,
}) => {
  const { owner, client, offer } = await createBookedJob(system);
  const device = await openDevice(owner, getChatPath(offer));
  await expect(getText(device.page, /^Booked/)).toBeVisible();
  await device.goOffline();
  for (const text of ["A", "B", "C"]) await submitMessage(device.page, text);
  await sendMessage(system, client, offer, "X");

  await device.goOnline();

  const expectedTexts = ["X", "A", "B", "C"];
  await expect
    .poll(() => listMessageTexts(client, offer))
    .toEqual(expectedTexts);
  await expect.poll(() => readMessages(device.page)).toEqual(expectedTexts);
});

test("a message whose acknowledgement was lost is stored once and stops showing queued", async ({
  system,
  openDevice,
}) => {
  const { owner, client, offer } = await createOffer(system);
  const device = await openDevice(owner, getChatPath(offer));
  await loseAcknowledgement(device, client, offer);
  await device.goOffline();
  await expect(getText(device.page, "queued")).toBeVisible();

  await device.goOnline();
  await submitMessage(device.page, "Third");

  await expect
    .poll(() => listMessageTexts(client, offer))
    .toEqual(["First", "Second", "Third"]);
  await expect(getText(device.page, UNSENT_STATUS)).toHaveCount(0);
});

test("an app that is closed in mid-send delivers each message once when reopened", async ({
  system,
  openDevice,
}) => {
  const { owner, client, offer } = await createOffer(system);
  const device = await openDevice(owner, getChatPath(offer));
  await loseAcknowledgement(device, client, offer);
  await submitMessage(device.page, "Third");
  await device.page.goto("about:blank");
  await device.goOffline();

  await device.goOnline();
  await device.restartApp("/");

  await expect
    .poll(() => listMessageTexts(client, offer))
    .toEqual(["First", "Second", "Third"]);
});

test("a queued photo and a draft survive a restart with no network", async ({
  system,
  openDevice,
}) => {
  const { owner, client, offer } = await createOffer(system);
  const device = await openDevice(owner, getChatPath(offer));
  const { page } = device;
  await device.waitUntilStored("Leaking sink trap");
  await device.goOffline();
  await submitPhoto(page, { width: 3200, height: 2400 });
  await expect(getText(page, "queued")).toBeVisible();
  await getMessageInput(page).fill("This is the part that");

  await device.restartApp();

  await expect(getMessageInput(page)).toHaveValue("This is the part that");
  await device.goOnline();
  await expect
    .poll(() => listMessages(client, offer))
    .toMatchObject([{ photo: { width: 1600, height: 1200 } }]);
});

test("a queued message that the server refuses keeps its text and shows why", async ({
  system,
  openDevice,
}) => {
  const { owner, offer } = await createOffer(system);
  const device = await openDevice(owner, getChatPath(offer));
  await expect(getText(device.page, "No messages yet")).toBeVisible();
  await device.goOffline();
  await submitMessage(device.page, "Is the water off?");
  await system.advanceClock({ hours: 24 });

  await device.goOnline();

  await expect(device.page.getByRole("article")).toContainText(
    /Is the water off\?.*not sent.*This offer has ended, so the chat is read-only\./,
  );
});
