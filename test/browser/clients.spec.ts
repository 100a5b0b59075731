import { createOwner } from "../factories/accounts";
import { createContact } from "../factories/contacts";
import { expect, getButton, getText, test } from "../harness/browser";

test("the list follows a client that is added, edited and deleted", async ({
  system,
  openApp,
}) => {
  const page = await openApp(await createOwner(system), "/clients");

  await getButton(page, "Add client").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Al Roy");
  await getButton(page, "Save client").click();
  await getButton(page, "Edit client").click();
  await page
    .getByRole("dialog", { name: "Edit client" })
    .getByRole("textbox", { name: "Address" })
    .fill("3 Pier Rd");
  await getButton(page, "Save client").click();
  await getButton(page, "Back").click();

  await getButton(page, /Al Roy.*3 Pier Rd/).click();
  await getButton(page, "Edit client").click();
  await getButton(page, "Delete client").click();
  await getButton(page, "Yes, delete the client").click();
  await expect(getText(page, "No clients yet")).toBeVisible();
});

test("typing in the search box narrows the list", async ({
  system,
  openApp,
}) => {
  const owner = await createOwner(system);
  await createContact(owner, { name: "Al Roy" });
  await createContact(owner, { name: "Renée Dubois" });
  const page = await openApp(owner, "/clients");
  await expect(getText(page, "Al Roy")).toBeVisible();

  await page.getByRole("searchbox").fill("renee");

  await expect(getText(page, "Al Roy")).toBeHidden();
  await expect(getText(page, "Renée Dubois")).toBeVisible();
});
