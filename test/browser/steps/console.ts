/** Steps on the homeowner console. */
import { getButton } from "../../harness/browser";
import { requestCode } from "./sign-in";

/** Signs in with the code that the console's inbox shows. */
export async function signInAsHomeowner(page, email = "maya@example.com") {
  await requestCode(page, email);

  const mailText = await page
    .getByRole("region", { name: "Inbox" })
    .getByRole("group")
    .filter({ hasText: email })
    .innerText();
  await page
    .getByRole("textbox", { name: "Code" })
    .fill(/\d{6}/.exec(mailText)[0]);
  await getButton(page, "Sign in").click();
  await page.getByRole("heading", { name: "My jobs" }).waitFor();
}

/** Describes a leaking sink near the factories' CENTER, and returns the instant quote's card. */
export async function quoteLeakingSink(page) {
  await page.getByRole("link", { name: "Post a job" }).click();
  await getButton(page, "Leaking sink").click();
  await getButton(page, "Remove photo 1").waitFor();
  await page.getByRole("textbox", { name: "Address" }).fill("14 Alder Street");
  await page.getByRole("textbox", { name: "ZIP or postcode" }).fill("10011");
  await getButton(page, "See the price").click();

  return page.getByRole("region", { name: "Instant quote" });
}
