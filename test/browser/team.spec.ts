import { createOwner, signInUser } from "../factories/accounts";
import { sendInvitation } from "../factories/members";
import { createOffer } from "../factories/requests";
import { expect, getButton, getText, test } from "../harness/browser";
import { signIn } from "./steps/sign-in";

const MEMBER_EMAIL = "sam@example.com";

test("a member is invited, joins, works a job, loses it and is removed", async ({
  system,
  openApp,
}) => {
  const { owner, offer } = await createOffer(system);
  const ownerPage = await openApp(owner, "/team");
  const memberPage = await openApp(null);

  await test.step("the owner invites", async () => {
    await getButton(ownerPage, "Invite a member").click();
    await ownerPage.getByRole("textbox", { name: "E-mail" }).fill(MEMBER_EMAIL);
    await getButton(ownerPage, "Send invitation").click();
    await expect(getText(ownerPage, MEMBER_EMAIL)).toBeVisible();
  });

  await test.step("the member joins, without the owner's tabs", async () => {
    await signIn(memberPage, system, MEMBER_EMAIL);
    await memberPage
      .getByRole("textbox", { name: "Your name" })
      .fill("Sam Okafor");
    await getButton(memberPage, "Join team").click();
    await expect(
      memberPage.getByRole("tab", { name: "Calendar" }),
    ).toBeVisible();
    await expect(
      memberPage.getByRole("tab", { name: /Offers|Prices|Insights/ }),
    ).toHaveCount(0);
  });

  await test.step("the owner assigns on accepting", async () => {
    await ownerPage.goto(`/offers/${offer.id}`);
    await getButton(ownerPage, "Accept").click();
    await ownerPage.getByRole("radio", { name: "Sam Okafor" }).click();
    await ownerPage.getByRole("radio", { name: "10:00 AM" }).click();
    await getButton(ownerPage, /^Book /).click();
  });

  await test.step("the member works the job", async () => {
    await getButton(memberPage, /Leaking sink trap/).click();
    await getButton(memberPage, "On my way").click();
    await getButton(memberPage, "Yes, set off now").click();
    await expect(getText(ownerPage, "On the way").first()).toBeVisible();
  });

  await test.step("reassigning ends the member's access", async () => {
    await getButton(ownerPage, /Reassign/).click();
    await ownerPage.getByRole("radio", { name: "Rosa Rivera" }).click();
    await getButton(ownerPage, "Assign to Rosa Rivera").click();
    await expect(getText(memberPage, "Access denied")).toBeVisible();
  });

  await test.step("removal signs the member out", async () => {
    await ownerPage.goto("/team");
    await getButton(ownerPage, /^Sam Okafor/).click();
    await getButton(ownerPage, "Remove from team").click();
    await getButton(ownerPage, "Yes, remove them").click();
    await expect(getText(ownerPage, "It's just you so far")).toBeVisible();
    await expect(getButton(memberPage, "Send code")).toBeVisible();
  });
});

test("declining an invitation leads to Onboarding", async ({
  system,
  openApp,
}) => {
  const { email } = await sendInvitation(system, await createOwner(system));
  const page = await openApp(await signInUser(system, email));

  await getButton(page, "Decline").click();
  await getButton(page, "Decline invitation").click();

  await expect(getText(page, "Step 1 of 4")).toBeVisible();
});
