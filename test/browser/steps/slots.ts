import { getButton } from "../../harness/browser";

/** Chooses a slot in the open sheet and confirms it with the button that matches `confirmLabel`. */
export async function chooseSlot(page, { day, time, confirmLabel }) {
  await page.getByRole("radio", { name: day, exact: true }).click();
  await page.getByRole("radio", { name: time, exact: true }).click();
  await getButton(page.getByRole("dialog"), confirmLabel).click();
  await page.getByRole("dialog").waitFor({ state: "hidden" });
}
