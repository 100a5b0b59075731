import { completeOnboarding } from "../browser/steps/onboarding";
import { signInUser } from "../factories/accounts";
import { expect, getButton, getText, test } from "../harness/browser";

test("without payouts, Jobs is empty and Accept is disabled with 'Payments off'", async ({
  system,
  openApp,
}) => {
  const page = await openApp(await signInUser(system));

  await completeOnboarding(page, { hasPrices: false });
  await getButton(page, "Skip for now").click();

  await expect(
    getText(page, "No offers yet — check your service area and availability."),
  ).toBeVisible();
  await expect(getText(page, "Payments off")).toBeVisible();
  await expect(getButton(page, "Accept")).toBeDisabled();
});
