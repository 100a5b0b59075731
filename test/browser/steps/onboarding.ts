import { getButton, getText } from "../../harness/browser";
import { addLeakRepairPrices } from "./prices";

async function continueToStep(page, stepNumber) {
  await getButton(page, "Continue").click();
  await getText(page, `Step ${stepNumber} of 4`).waitFor();
}

export async function enterBusinessDetails(
  page,
  { name = "Rivera Plumbing", displayName = "Rosa Rivera" } = {},
) {
  await page.getByRole("textbox", { name: "Business name" }).fill(name);
  await page.getByRole("textbox", { name: "Your name" }).fill(displayName);
  await continueToStep(page, 2);
}

export async function chooseTrade(page, { trade = "Plumbing" } = {}) {
  await page.getByRole("checkbox", { name: trade }).click();
  await continueToStep(page, 3);
}

/** The default postcode lies within 1 km of the factories' CENTER. */
export async function enterPostcode(page, { postcode = "10001" } = {}) {
  await page.getByRole("textbox", { name: "ZIP or postcode" }).fill(postcode);
  await continueToStep(page, 4);
}

/** Goes through all four steps, and stops on Payout setup. */
export async function completeOnboarding(
  page,
  { hasPrices = true, ...options } = {},
) {
  await enterBusinessDetails(page, options);
  await chooseTrade(page, options);
  await enterPostcode(page, options);

  if (hasPrices) await addLeakRepairPrices(page);
  await getButton(page, hasPrices ? "Continue" : "Skip prices").click();
  await page.getByRole("heading", { name: "Payout setup" }).waitFor();
}

/** Links the account on Payout setup, and leaves that screen. */
export async function linkPayoutAccount(page) {
  await getButton(page, "Link payout account").click();
  await getButton(page, "Done").click();
}
