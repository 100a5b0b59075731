import { createOwner } from "../factories/accounts";
import { getUnsubscribeUrl } from "../factories/client-emails";
import { createMember } from "../factories/members";
import { createOwnJob } from "../factories/own-jobs";
import { createOffer } from "../factories/requests";
import { expect, getButton, getText, test } from "../harness/browser";
import { waitForDeviceCount } from "./steps/devices";

async function openWithoutPermission(openApp, owner) {
  const page = await openApp(owner);
  await page.evaluate(() =>
    localStorage.setItem("doorstep.pushPermissionPending", "true"),
  );
  await page.reload();

  return page;
}

test("the bell leads to the offer, which is then read", async ({
  system,
  openApp,
}) => {
  const { owner } = await createOffer(system);
  await system.waitForTasks();
  const page = await openApp(owner);

  await getButton(page, "Notifications, 1 unread").click();
  await getButton(page, /^New job offer/).click();
  await expect(getButton(page, "Accept")).toBeVisible();
  await getButton(page, "Back").click();
  await expect(getButton(page, /^New job offer/)).toBeVisible();
  await expect(getText(page, "Unread")).toBeHidden();
  await getButton(page, "Back").click();

  await expect(getButton(page, "Notifications")).toBeVisible();
});

test("the notice of a reassigned job leads to Calendar, and is then read", async ({
  system,
  openApp,
}) => {
  const owner = await createOwner(system);
  const member = await createMember(system, owner);
  const { job } = await createOwnJob(system, { owner, assigneeId: member.id });
  await owner.post(`/v1/jobs/${job.id}/reassign`, { assigneeId: owner.id });
  await system.waitForTasks();
  const page = await openApp(member);

  await getButton(page, "Notifications, 1 unread").click();
  await getButton(page, /^Job given to someone else/).click();

  await expect(page.getByRole("heading", { name: "Calendar" })).toBeVisible();
  await expect(getButton(page, "Notifications")).toBeVisible();
});

test("a push that launches the app opens its offer", async ({
  system,
  openApp,
}) => {
  const owner = await createOwner(system);
  const page = await openApp(owner);
  await waitForDeviceCount(system, 1);
  await createOffer(system, { owner });
  await system.waitForTasks();

  const [push] = system.ports.pushSender.messages;
  await page.evaluate(
    (path) => localStorage.setItem("doorstep.tappedPushPath", path),
    push.data.path,
  );
  await page.reload();

  await expect(getButton(page, "Accept")).toBeVisible();
});

test("after the prompt is dismissed, Settings can still ask for permission", async ({
  system,
  openApp,
}) => {
  const page = await openWithoutPermission(openApp, await createOwner(system));
  await getButton(page, "Not now").click();
  await expect(getButton(page, "Turn on")).toBeHidden();

  await getButton(page, "Menu").click();
  await getButton(page, /^Settings/).click();
  await getButton(page, "Turn on notifications").click();

  await expect(getText(page, "Allowed on this phone.")).toBeVisible();
});

test("a client stops and resumes a business's e-mails", async ({
  system,
  page,
}) => {
  const { contact } = await createOwnJob(system);
  await page.goto(await getUnsubscribeUrl(system, contact));

  await getButton(page, "Stop these e-mails").click();
  await expect(getText(page, "You're unsubscribed")).toBeVisible();

  await getButton(page, "Get e-mails again").click();
  await expect(getText(page, "E-mails from Rivera Plumbing")).toBeVisible();
});
