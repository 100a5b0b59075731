import { expect, getButton } from "../../harness/browser";

/** `fields` holds the text to type, by field label. */
async function addPrice(page, { jobType, unit = "Per job", fields }) {
  await getButton(page, "Add price").click();
  await page.getByRole("radio", { name: jobType }).click();
  await page.getByRole("radio", { name: unit }).click();
  for (const [name, text] of Object.entries(fields))
    await page.getByRole("textbox", { name, exact: true }).fill(text);

  await getButton(page, "Save price").click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

/** Adds the items of LEAK_REPAIR_PRICES. */
export async function addLeakRepairPrices(page) {
  await addPrice(page, {
    jobType: "Leak repair",
    fields: {
      "Lowest price": "80",
      "Highest price": "120",
      "Callout fee": "50",
      Name: "Leak repair labor",
    },
  });
  await addPrice(page, {
    jobType: "Leak repair",
    fields: {
      "Lowest price": "20",
      "Highest price": "30",
      "Callout fee": "50",
      Name: "Trap and fittings",
    },
  });
}

export function getPreview(page) {
  return page.getByRole("status", { name: "Preview" });
}
