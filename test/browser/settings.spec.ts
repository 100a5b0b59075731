import { createOwner } from "../factories/accounts";
import { createMember } from "../factories/members";
import { expect, getButton, getText, test } from "../harness/browser";
import { waitForDeviceCount } from "./steps/devices";

test("a switch changes before the server answers, and is then stored", async ({
  system,
  openApp,
}) => {
  const owner = await createOwner(system);
  const page = await openApp(owner, "/settings");
  const heldRoute = new Promise((resolve) =>
    page.route("**/notification-settings/offer", resolve),
  );
  const offersSwitch = page.getByRole("switch", { name: "New offers" });

  await offersSwitch.click();
  await expect(offersSwitch).not.toBeChecked();
  await (await heldRoute).continue();

  await expect
    .poll(() => owner.get("/v1/notification-settings"))
    .toMatchObject({ offer: false });
});

test("a switch that cannot be saved goes back and says why", async ({
  system,
  openApp,
}) => {
  const page = await openApp(await createOwner(system), "/settings");
  const messagesSwitch = page.getByRole("switch", { name: "Messages" });
  await messagesSwitch.waitFor();
  await page.context().setOffline(true);

  await messagesSwitch.click();

  await expect(getText(page, "You're offline")).toBeVisible();
  await expect(messagesSwitch).toBeChecked();
});

test("a member can change their name and has no owner's settings", async ({
  system,
  openApp,
}) => {
  const member = await createMember(system, await createOwner(system));
  const page = await openApp(member, "/settings");

  await getButton(page, /^Your name/).click();
  await page.getByRole("textbox", { name: "Your name" }).fill("Samuel Okafor");
  await getButton(page, "Save").click();

  await expect(getButton(page, "Your name Samuel Okafor")).toBeVisible();
  await expect(getText(page, /^(Payout account|Tax|New offers)$/)).toHaveCount(
    0,
  );
});

test("signing out offline ends the device's pushes once it is back online", async ({
  system,
  openApp,
}) => {
  const page = await openApp(await createOwner(system), "/settings");
  await waitForDeviceCount(system, 1);
  await page.context().setOffline(true);

  await getButton(page, "Sign out").click();
  await getButton(page.getByRole("dialog"), "Sign out").click();
  await expect(getButton(page, "Send code")).toBeVisible();
  await page.context().setOffline(false);

  await waitForDeviceCount(system, 0);
});
