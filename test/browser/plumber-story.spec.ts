import { createOwner } from "../factories/accounts";
import { listExportedRows } from "../factories/csv";
import { expect, getButton, getText, test } from "../harness/browser";
import { addLineItem, recordPayment } from "./steps/bill";
import { importCsvFile } from "./steps/csv";

const PRICE_LIST =
  'Name,Unit Price,Unit Cost\n"Ball valve, 3/4""",38.5,9.0\nBoiler swap,"2,400.00",900.0';
const CLIENT_LIST =
  "First Name,Last Name,Phone,Street,City,Zip\nRenée,Dubois,(201) 555-0110,7 Birch St,Hoboken,7030\nTom,O'Hara,,3 Pier Rd,Hoboken,7030";

test("a plumber imports her prices and clients, books one and records cash", async ({
  system,
  openApp,
}) => {
  const owner = await createOwner(system, { prices: [] });
  const page = await openApp(owner, "/prices");

  await importCsvFile(page, "prices", PRICE_LIST);
  await expect(getText(page, "Boiler swap")).toBeVisible();

  await getButton(page, "Menu").click();
  await getButton(page, /^Clients/).click();
  await importCsvFile(page, "clients", CLIENT_LIST);

  await getButton(page, /Renée Dubois/).click();
  await getButton(page, "New job").click();
  await page.getByRole("radio", { name: "Leak repair" }).click();
  await page.getByRole("textbox", { name: "Price" }).fill("120");
  await page.getByRole("radio", { name: "10:00 AM" }).click();
  await getButton(page, /^Book /).click();
  await getButton(page, "Start").click();
  await expect(getText(page, "7 Birch St, Hoboken 07030")).toBeVisible();

  await addLineItem(page, { priceItem: /Ball valve/ });
  await recordPayment(page, "Cash");

  await getButton(page, "Back").click();
  await expect(getButton(page, /Leak repair.*\$158\.50.*Paid/)).toBeVisible();
  expect(await listExportedRows(owner, "payments")).toMatchObject([
    { Client: "Renée Dubois", Method: "Cash", Received: "158.50" },
  ]);
});
