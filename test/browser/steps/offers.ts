import { getButton } from "../../harness/browser";

/** Accepts the offer whose screen is open. */
export async function acceptOffer(page, startTime) {
  await getButton(page, "Accept").click();
  await page.getByRole("radio", { name: startTime, exact: true }).click();
  await getButton(page, /^Book /).click();
}
