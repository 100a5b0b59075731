import { renderPicture } from "../../dev/demo/pictures";
import { listCharges } from "../factories/payments";
import { expect, getButton, getText } from "../harness/browser";
import { test } from "../harness/console-browser";
import { addLineItem, requestPayment } from "./steps/bill";
import { quoteLeakingSink, signInAsHomeowner } from "./steps/console";
import { acceptOffer } from "./steps/offers";
import { completeOnboarding, linkPayoutAccount } from "./steps/onboarding";
import { signIn } from "./steps/sign-in";

async function addLogo(page) {
  const buffer = await renderPicture("logo-plumbing");

  await getButton(page, "Add logo").click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    getButton(page, "Choose from library").click(),
  ]);
  await fileChooser.setFiles({
    name: "logo.jpg",
    mimeType: "image/jpeg",
    buffer,
  });
  await getButton(page, "Change logo").waitFor();
}

/** Includes failed requests, which the harness tolerates. */
async function listConsoleErrors(page) {
  const messages = await page.consoleMessages({ filter: "all" });

  return messages
    .filter((message) => message.type() === "error")
    .map((message) => `${message.text()} ${message.location().url}`);
}

test("a plumber goes from her first sign-in to a paid job", async ({
  system,
  openApp,
  consolePage,
}) => {
  const page = await openApp(null);

  await test.step("she signs in and sets up her business", async () => {
    await signIn(page, system, "rosa@example.com");
    await addLogo(page);
    await completeOnboarding(page);
    await linkPayoutAccount(page);
  });

  await test.step("a homeowner sees her price and posts the job", async () => {
    await signInAsHomeowner(consolePage);
    await expect(await quoteLeakingSink(consolePage)).toContainText(
      "$150–$200",
    );
    await getButton(consolePage, "Post job").click();
  });

  await test.step("she accepts the offer and learns the address", async () => {
    await getButton(page, /Leaking sink trap/).click();
    await acceptOffer(page, "10:00 AM");
    await expect(getText(page, "14 Alder Street")).toBeVisible();
  });

  await test.step("she drives over on Monday and starts", async () => {
    await system.setClock("2027-01-11T09:45:00-05:00");
    await getButton(page, "On my way").click();
    await expect(consolePage.getByRole("main")).toContainText("On the way");
    await getButton(page, "Start").click();
  });

  await test.step("she bills the work and is paid", async () => {
    await addLineItem(page, { priceItem: /Trap and fittings/, price: "30" });
    await addLineItem(page, { label: "Callout and labor", price: "150" });
    await requestPayment(page);
    await expect(getText(page, "Paid by card")).toBeVisible();
    await expect(getText(consolePage, /^Paid in full/)).toBeVisible();
  });

  expect(listCharges(system)).toMatchObject([{ amountCents: 18000 }]);
  expect(await listConsoleErrors(page)).toEqual([]);
  expect(await listConsoleErrors(consolePage)).toEqual([]);
});
