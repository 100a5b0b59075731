import { readFile } from "node:fs/promises";
import { createOwner } from "../factories/accounts";
import { createContact } from "../factories/contacts";
import { expect, getButton, getText, test } from "../harness/browser";
import { chooseCsvFile } from "./steps/csv";

async function chooseOption(page, rowName, optionName) {
  await getButton(page, rowName).click();
  await page.getByRole("radio", { name: optionName, exact: true }).click();
  await expect(getButton(page, rowName)).toContainText(optionName);
}

test("an import uses the columns and the trade chosen in its preview", async ({
  system,
  openApp,
}) => {
  const owner = await createOwner(system, {
    prices: [],
    trades: ["plumbing", "electrical"],
  });
  const page = await openApp(owner, "/import/prices");

  await chooseCsvFile(page, "Name;Betrag\nDimmer;1.250,50");
  await expect(getButton(page, "Import")).toBeDisabled();
  await chooseOption(page, /^Betrag/, "Price");
  await chooseOption(page, /^Trade/, "Electrical");
  await getButton(page, "Import 1 price").click();

  await expect(getText(page, "1 price added")).toBeVisible();
  expect((await owner.get("/v1/price-items")).items).toMatchObject([
    { name: "Dimmer", trade: "electrical", jobType: "other", minCents: 125050 },
  ]);
});

test("a bad row blocks the import until a fixed file is chosen", async ({
  system,
  openApp,
}) => {
  const page = await openApp(await createOwner(system), "/import/clients");

  await chooseCsvFile(page, "Name,Email\nAl,al@example.com\nBo,bo@example");
  await expect(getText(page, "Line 3")).toBeVisible();
  await expect(getText(page, /^E-mail “bo@example”/)).toBeVisible();
  await expect(getButton(page, "Import")).toBeDisabled();

  await chooseCsvFile(page, "Name,Email\nAl,al@example.com\nBo,bo@example.com");
  await expect(getButton(page, "Import 2 clients")).toBeEnabled();
});

test("Export hands over the client list as a file", async ({
  system,
  openApp,
}) => {
  const owner = await createOwner(system);
  await createContact(owner, { name: "Renée Dubois" });
  const page = await openApp(owner, "/clients");

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    getButton(page, "Export clients").click(),
  ]);

  expect(download.suggestedFilename()).toBe("clients.csv");
  expect(await readFile(await download.path(), "utf8")).toContain(
    "Renée Dubois",
  );
});
