import { createOwner } from "../factories/accounts";
import {
  addLineItem,
  createBookedJob,
  createMemberJob,
  createStartedJob,
} from "../factories/jobs";
import { listMessageTexts, sendMessage } from "../factories/messages";
import { createOwnJob } from "../factories/own-jobs";
import { createOffer, getJanuaryTime } from "../factories/requests";
import { expect, getButton, getText } from "../harness/browser";
import { test } from "../harness/offline-device";
import { getChatPath, submitMessage } from "./steps/chat";
import { signIn } from "./steps/sign-in";

test("an offer made while the server was unreachable appears after reconnecting", async ({
  system,
  openDevice,
}) => {
  const owner = await createOwner(system);
  const { page, proxy } = await openDevice(owner);
  await expect(getText(page, /^No offers yet/)).toBeVisible();

  proxy.cutConnections();
  await expect(getText(page, "Reconnecting")).toBeVisible();
  await createOffer(system, { owner });
  proxy.allowConnections();

  await expect(getButton(page, /Leaking sink trap/)).toBeVisible();
  await expect(getText(page, "Reconnecting")).toHaveCount(0);
});

test("accepting with no network says so and keeps the chosen slot", async ({
  system,
  openDevice,
}) => {
  const { owner, offer } = await createOffer(system);
  const device = await openDevice(owner, `/offers/${offer.id}`);
  const slotChip = device.page.getByRole("radio", { name: "10:00 AM" });
  await getButton(device.page, "Accept").click();
  await slotChip.click();

  await device.goOffline();
  await getButton(device.page, /^Book /).click();

  await expect(getText(device.page, "You're offline")).toBeVisible();
  await expect(slotChip).toBeChecked();
});

test("jobs, bills and chats that were never opened can be read after a cold start with no network", async ({
  system,
  openDevice,
}) => {
  const { owner, client, offer } = await createBookedJob(system);
  const { job: startedJob } = await createStartedJob(system, {
    owner,
    slotStart: getJanuaryTime("14:00"),
  });
  await sendMessage(system, client, offer, "The gate code is 4711");
  await sendMessage(system, client, offer, "See you Monday");
  const device = await openDevice(owner);
  const { page } = device;
  await device.waitUntilStored("Labor and parts");
  await addLineItem(owner, startedJob, {
    label: "Shutoff valve",
    unitCents: 2400,
  });
  await device.waitUntilStored("Shutoff valve");
  await device.waitUntilStored("The gate code is 4711");

  await device.goOffline();
  await device.restartApp();

  await page.getByRole("tab", { name: "In progress" }).click();
  await getButton(page, /Leaking sink trap/).click();
  await expect(getText(page, "Shutoff valve")).toBeVisible();

  await getButton(page, "Back").click();
  await page.getByRole("tab", { name: "Upcoming" }).click();
  await getButton(page, /Leaking sink trap/).click();
  await expect(getText(page, "14 Alder Street, Englewood, NJ")).toBeVisible();

  await getButton(page, "Message Maya").click();
  await expect(getText(page, "The gate code is 4711")).toBeVisible();
});

test("the next user of a shared phone finds none of the previous user's jobs, chats or queue", async ({
  system,
  openDevice,
}) => {
  const { owner, client, offer } = await createBookedJob(system);
  const nextOwner = await createOwner(system, { name: "Hudson Pipeworks" });
  const device = await openDevice(owner, getChatPath(offer));
  const { page } = device;
  await device.waitUntilStored("14 Alder Street");
  await device.goOffline();
  await submitMessage(page, "Never sent");
  await getButton(page, "Back").click();
  await getButton(page, "Menu").click();
  await getButton(page, /^Settings/).click();
  await getButton(page, "Sign out").click();
  await getButton(page.getByRole("dialog"), "Sign out").click();
  await expect(getButton(page, "Send code")).toBeVisible();

  await device.goOnline();
  await signIn(page, system, nextOwner.email);
  await page.getByRole("tab", { name: "Chats" }).click();
  await expect(getText(page, "No chats yet")).toBeVisible();
  await device.goOffline();

  await page.getByRole("tab", { name: "Jobs" }).click();
  await page.getByRole("tab", { name: "Upcoming" }).click();
  await expect(getText(page, "Nothing booked yet")).toBeVisible();
  expect(await device.readStorage()).not.toMatch(
    /Alder Street|Maya|Never sent/,
  );
  expect(await listMessageTexts(client, offer)).toEqual([]);
});

test("a removed member's phone keeps none of the business's jobs", async ({
  system,
  openDevice,
}) => {
  const { owner, member } = await createMemberJob(system);
  const device = await openDevice(member);
  await device.waitUntilStored("14 Alder Street");

  await owner.delete(`/v1/team/members/${member.id}`);

  await expect.poll(device.readStorage).not.toMatch(/Alder Street|Maya/);
});

test("an offer expires on a phone with no network", async ({
  system,
  openDevice,
}) => {
  const { owner, offer } = await createOffer(system);
  const device = await openDevice(owner, "/", {});
  await device.page.clock.install();
  await device.restartApp(`/offers/${offer.id}`);
  await getButton(device.page, "Accept").waitFor();

  await device.goOffline();
  await device.page.clock.fastForward("25:00:00");

  await expect(getText(device.page, /^This offer .*expired/)).toBeVisible();
});

test("a job in the calendar is stored although it is beyond the list's first page", async ({
  system,
  openDevice,
}) => {
  const { owner, contact } = await createOwnJob(system, {
    description: "The key is under the mat",
    slotStart: getJanuaryTime("10:00", 15),
  });
  for (const dayOfMonth of [11, 12, 13, 14]) {
    for (const hour of ["08", "09", "10", "11", "12", "13", "14", "15"])
      await createOwnJob(system, {
        owner,
        contact,
        slotStart: getJanuaryTime(`${hour}:00`, dayOfMonth),
      });
  }

  const device = await openDevice(owner);

  await expect.poll(device.readStorage).toContain("The key is under the mat");
});
