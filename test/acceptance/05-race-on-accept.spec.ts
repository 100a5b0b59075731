import { createClient, createOwner } from "../factories/accounts";
import { postRequest } from "../factories/requests";
import { expect, getButton, getText, test } from "../harness/browser";

test("of two businesses that accept one request, one gets the job and the other is told it was taken", async ({
  system,
  openApp,
}) => {
  const owners = [
    await createOwner(system),
    await createOwner(system, { name: "Hudson Pipeworks" }),
  ];
  await postRequest(system, await createClient(system));
  const pages = await Promise.all(owners.map((owner) => openApp(owner)));
  for (const page of pages) {
    await getButton(page, /Leaking sink trap/).click();
    await getButton(page, "Accept").click();
    await page.getByRole("radio", { name: "10:00 AM" }).click();
  }

  // Both requests are held until both are sent, so that neither screen learns of the other's first.
  const heldRoutes = [];
  for (const page of pages) {
    await page.route("**/accept", (route) => heldRoutes.push(route));
    await getButton(page, /^Book /).click();
  }
  await expect.poll(() => heldRoutes.length).toBe(2);
  await Promise.all(heldRoutes.map((route) => route.continue()));

  const outcomes = await Promise.all(
    pages.map((page) =>
      getText(page, /^(On my way|This job was just taken)$/).textContent(),
    ),
  );
  expect(outcomes.sort()).toEqual(["On my way", "This job was just taken"]);
});
