import { createClient, createOwner } from "../factories/accounts";
import { getAddressAtDistance, postRequest } from "../factories/requests";
import { expect, getButton, getText, test } from "../harness/browser";

async function openOffersWithRadius({ system, openApp }, radiusKm) {
  const owner = await createOwner(system, { radiusKm });
  await postRequest(system, await createClient(system), {
    interpretation: { trade: "plumbing" },
    ...getAddressAtDistance(12),
  });

  return openApp(owner, "/", { locale: "en-IE" });
}

test("a plumbing request 12 km away appears in Offers with a 20 km radius", async ({
  system,
  openApp,
}) => {
  const page = await openOffersWithRadius({ system, openApp }, 20);

  await expect(getButton(page, /Leaking sink trap/)).toContainText(
    "Plumbing · Maya · 12 km",
  );
});

test("the same request does not appear with a 10 km radius", async ({
  system,
  openApp,
}) => {
  const page = await openOffersWithRadius({ system, openApp }, 10);

  await expect(
    getText(page, "No offers yet — check your service area and availability."),
  ).toBeVisible();
});
