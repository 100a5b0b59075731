import { readFile } from "node:fs/promises";
import { createOwner, signInUser } from "../factories/accounts";
import { getDeletionStatus } from "../factories/deletion";
import { createMemberJob } from "../factories/jobs";
import { createBilledJob } from "../factories/payments";
import { expect, getButton, getText, test } from "../harness/browser";
import { confirmDeletion } from "./steps/deletion";

test("an owner sees what deletion would end", async ({ system, openApp }) => {
  const { owner } = await createMemberJob(system);
  await createBilledJob(system, { owner, outcome: "fail" });

  const page = await openApp(owner, "/delete-data");

  await expect(getText(page, "1 upcoming job is cancelled")).toBeVisible();
  await expect(getText(page, "1 team member is released")).toBeVisible();
  await expect(getText(page, "$180 is still owed to you")).toBeVisible();
});

test("Download my data shares one JSON file", async ({ system, openApp }) => {
  const owner = await createOwner(system);
  const page = await openApp(owner, "/delete-data");

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    getButton(page, "Download my data").click(),
  ]);

  expect(download.suggestedFilename()).toBe("doorstep-data.json");
  expect(
    JSON.parse(await readFile(await download.path(), "utf8")),
  ).toMatchObject({
    account: { email: owner.email },
  });
});

test("a user can delete their data before finishing onboarding", async ({
  system,
  openApp,
}) => {
  const user = await signInUser(system);
  const page = await openApp(user);

  await getButton(page, "Sign out").click();
  await getButton(page, "Delete my data").click();
  await confirmDeletion(page);

  await expect(getText(page, "Your account is closed")).toBeVisible();
  expect(await getDeletionStatus(system, user)).toBe("open");
});

test("deletion wipes the offline cache from the device", async ({
  system,
  openApp,
}) => {
  const { member } = await createMemberJob(system);
  const page = await openApp(member, "/settings");
  const readDeviceStorage = () =>
    page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readDeviceStorage).toContain(member.email);

  await getButton(page, "Delete my data").click();
  await confirmDeletion(page);
  await getButton(page, "Done").click();

  await expect.poll(readDeviceStorage).not.toContain(member.id);
});
