import { addLeakRepairPrices, getPreview } from "../browser/steps/prices";
import { createOwner } from "../factories/accounts";
import { expect, getText, test } from "../harness/browser";

test("items of $80–$120 and $20–$30 with a $50 callout fee preview as $150–$200", async ({
  system,
  openApp,
}) => {
  const page = await openApp(await createOwner(system, { prices: [] }));
  await page.getByRole("tab", { name: "Prices" }).click();
  await expect(getText(page, "No prices yet")).toBeVisible();

  await addLeakRepairPrices(page);

  await expect(getPreview(page)).toContainText("$150–$200");
});
