/** Steps on Job detail, which must be open. */
import { getButton } from "../../harness/browser";

function getField(page, name) {
  return page.getByRole("textbox", { name, exact: true });
}

/** Fills the given fields of the open line item sheet. All values are text as typed. */
export async function fillLineItem(page, { label, price, quantity }) {
  if (label) await getField(page, "Description").fill(label);
  if (price) await getField(page, "Price").fill(price);
  if (quantity) await getField(page, "Quantity").fill(quantity);
}

async function submitSheet(page, buttonName) {
  const sheet = page.getByRole("dialog");
  await getButton(sheet, buttonName).click();
  await sheet.waitFor({ state: "detached" });
}

/** Adds a line that is typed (`label`) or picked from the price list (`priceItem`). */
export async function addLineItem(page, { priceItem, isDiscount, ...fields }) {
  await getButton(page, "Add line item").click();
  if (priceItem) await getButton(page, priceItem).click();
  if (isDiscount) await page.getByRole("switch", { name: "Discount" }).click();
  await fillLineItem(page, fields);
  await submitSheet(page, "Add to bill");
}

/** Requests the bill's total, or its approval where the 50% rule asks for one. */
export async function requestPayment(page) {
  await getButton(page, /^(Complete and request|Request) payment$/).click();
  await submitSheet(page, /^Request /);
}

/** Settles an own client's job that is in progress or completed. `method` is Cash, Check or Bank transfer. */
export async function recordPayment(page, method = "Cash") {
  await getButton(page, "Record payment").click();
  await page.getByRole("radio", { name: method }).click();
  await submitSheet(page, /as paid$/);
}

export function getBillTotal(page) {
  return page.getByRole("group", { name: /^Total / });
}
