import { createOwner } from "../factories/accounts";
import { expect, getButton, test } from "../harness/browser";
import { getPreview } from "./steps/prices";

test("a price that is switched off or deleted leaves the preview", async ({
  system,
  openApp,
}) => {
  const page = await openApp(await createOwner(system), "/prices");

  await getButton(page, /^Trap and fittings/).click();
  await page.getByRole("switch", { name: "Use this price" }).click();
  await getButton(page, "Save price").click();
  await expect(getPreview(page)).toContainText("$130–$170");

  await getButton(page, /^Leak repair labor/).click();
  await getButton(page, "Delete price").click();
  await getButton(page, "Yes, delete it").click();
  await expect(getPreview(page)).toContainText("Select prices");
});

test("the preview multiplies by the hours and the area entered", async ({
  system,
  openApp,
}) => {
  const tiling = { trade: "flooring", jobType: "tiling" };
  const owner = await createOwner(system, {
    trades: ["flooring"],
    taxRatePpm: 80_000,
    prices: [
      {
        ...tiling,
        name: "Labor",
        unit: "hour",
        minCents: 6000,
        maxCents: 8000,
      },
      { ...tiling, name: "Tiles", unit: "sqm", minCents: 2000, maxCents: 3000 },
    ],
  });
  const page = await openApp(owner, "/prices");
  await expect(getPreview(page)).toContainText(
    "$20–$30 per m² plus tax · Area needed",
  );

  await page.getByRole("textbox", { name: "Area in m²" }).fill("10");
  await getButton(page, "Increase hours").click();

  await expect(getPreview(page)).toContainText("$290–$420 plus tax");
});
