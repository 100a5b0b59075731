import { createOwner } from "../factories/accounts";
import { createOffer, getJanuaryTime } from "../factories/requests";
import { expect, getButton, getText, test } from "../harness/browser";
import { acceptOffer } from "./steps/offers";

test("a declined offer leaves the list and keeps its reason", async ({
  system,
  openApp,
}) => {
  const { owner, offer } = await createOffer(system);
  const page = await openApp(owner);

  await getButton(page, /Leaking sink trap/).click();
  await getButton(page, "Decline").click();
  await page.getByRole("radio", { name: "Too far" }).click();
  await getButton(page, "Decline offer").click();

  await expect(
    getText(page, "No offers yet — check your service area and availability."),
  ).toBeVisible();
  expect(await owner.get(`/v1/offers/${offer.id}`)).toMatchObject({
    status: "declined",
    declineReason: "Too far",
  });
});

test("an offer without a quote is accepted with a typed range", async ({
  system,
  openApp,
}) => {
  const { owner, offer } = await createOffer(system, {
    owner: await createOwner(system, { prices: [] }),
  });
  const page = await openApp(owner, `/offers/${offer.id}`);
  await acceptOffer(page, "10:00 AM");
  await expect(getText(page, "Fill this in.")).toHaveCount(2);

  await page.getByRole("textbox", { name: "Lowest price" }).fill(" 1250.00 ");
  await page.getByRole("textbox", { name: "Highest price" }).fill("$1,500");
  await getButton(page, /^Book /).click();

  await expect(getText(page, "$1,250–$1,500")).toBeVisible();
});

test("a slot that has passed since it was chosen is refused, and another can be booked", async ({
  system,
  openApp,
}) => {
  await system.setClock(getJanuaryTime("09:55"));
  const { owner, offer } = await createOffer(system);
  const page = await openApp(owner, `/offers/${offer.id}`);
  await getButton(page, "Accept").click();
  await page.getByRole("radio", { name: "10:00 AM" }).click();

  system.ports.clock.setNow(new Date(getJanuaryTime("10:05")));
  await getButton(page, /^Book /).click();
  await expect(getText(page, "Slot no longer free")).toBeVisible();

  await page.getByRole("radio", { name: "11:00 AM" }).click();
  await getButton(page, /^Book /).click();
  await expect(getButton(page, "On my way")).toBeVisible();
});
