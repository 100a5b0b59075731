import { confirmDeletion } from "../browser/steps/deletion";
import { signIn } from "../browser/steps/sign-in";
import { createOwner } from "../factories/accounts";
import { getDeletionStatus } from "../factories/deletion";
import { expect, getButton, test } from "../harness/browser";

test("after a deletion request the next sign-in is refused, and the request is open", async ({
  system,
  openApp,
}) => {
  const owner = await createOwner(system);
  const page = await openApp(owner, "/settings");

  await getButton(page, "Delete my data").click();
  await confirmDeletion(page);
  await expect(page.getByText("erased by February 7")).toBeVisible();
  await getButton(page, "Done").click();
  await signIn(page, system, owner.email);

  await expect(page.getByRole("alert")).toContainText(
    "You asked us to delete this account",
  );
  expect(await getDeletionStatus(system, owner)).toBe("open");
});
