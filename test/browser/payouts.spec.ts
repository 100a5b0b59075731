import { createOwner } from "../factories/accounts";
import { expect, getButton, getText, test } from "../harness/browser";

test("linking that the provider finishes later turns payments on", async ({
  system,
  openApp,
}) => {
  const owner = await createOwner(system, { hasPayouts: false });
  const provider = system.ports.paymentProvider;
  const account = { businessId: owner.business.id, accountId: "acct_hosted" };
  provider.linkAccount = async () => ({
    ...account,
    payoutsEnabled: false,
    changedAt: new Date(0),
    onboardingUrl: "about:blank",
  });
  const page = await openApp(owner, "/payouts");

  const providerPage = page.waitForEvent("popup");
  await getButton(page, "Link payout account").click();
  await (await providerPage).close();
  await expect(getButton(page, "Finish linking")).toBeEnabled();
  await expect(getText(page, "Payments off")).toBeVisible();

  await provider.sendEvent({
    type: "account",
    account: { ...account, payoutsEnabled: true, changedAt: new Date(1000) },
  });

  await expect(getText(page, "Payments on")).toBeVisible();
});
