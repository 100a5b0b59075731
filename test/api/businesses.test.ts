import { expect, test } from "vitest";
import { CENTER, createOwner, signInUser } from "../factories/accounts";
import { createMember } from "../factories/members";
import { uploadPhoto } from "../factories/photos";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

test("creating a business twice at once makes one", async () => {
  const user = await signInUser(system);

  const [first, second] = await Promise.all([
    user.post("/v1/business", { name: "Rivera Plumbing" }),
    user.post("/v1/business", { name: "Rivera Plumbing" }),
  ]);

  expect(second.business.id).toBe(first.business.id);
});

test("businesses with one name get different slugs", async () => {
  const first = await createOwner(system, { name: "Müller & Sons" });
  const second = await createOwner(system, { name: "Müller & Sons" });

  expect(first.business.slug).toBe("mueller-and-sons");
  expect(second.business.slug).toMatch(/^mueller-and-sons-\d+$/);
});

test("onboarding cannot finish without trades and a service area", async () => {
  const user = await signInUser(system);
  await user.post("/v1/business", { name: "Rivera Plumbing" });

  await expect(
    user.post("/v1/business/complete-onboarding"),
  ).rejects.toMatchObject({ code: "invalid_input" });
});

test("place name and time zone follow a moved center", async () => {
  const owner = await createOwner(system);

  const { business } = await owner.patch("/v1/business", {
    centerLat: 41.92,
    centerLng: -87.65,
  });

  expect(business).toMatchObject({
    placeName: "Chicago, IL",
    timeZone: "America/Chicago",
  });
});

test("an unchanged center keeps an edited time zone", async () => {
  const owner = await createOwner(system, { timeZone: "America/Chicago" });

  const { business } = await owner.patch("/v1/business", {
    centerLat: CENTER.lat,
    centerLng: CENTER.lng,
  });

  expect(business.timeZone).toBe("America/Chicago");
});

test.each([
  ["radiusKm", { radiusKm: 4 }],
  ["radiusKm", { radiusKm: 101 }],
  ["bio", { bio: "x".repeat(501) }],
  ["trades", { trades: [] }],
  ["timeZone", { timeZone: "+05:00" }],
  ["centerLng", { centerLat: 40 }],
])("an invalid %s is refused by name", async (field, changes) => {
  const user = await signInUser(system);
  await user.post("/v1/business", { name: "Rivera Plumbing" });

  await expect(user.patch("/v1/business", changes)).rejects.toMatchObject({
    code: "invalid_input",
    field,
  });
});

test("another account's photo cannot become the logo", async () => {
  const photo = await uploadPhoto(await signInUser(system));
  const owner = await createOwner(system);

  await expect(
    owner.patch("/v1/business", { logoPhotoId: photo.id }),
  ).rejects.toMatchObject({ code: "photo_unknown" });
});

test("a member cannot rename the business by creating it again", async () => {
  const member = await createMember(system, await createOwner(system));

  await expect(
    member.post("/v1/business", { name: "Okafor Plumbing" }),
  ).rejects.toMatchObject({ code: "already_in_business" });
});

test("a member does not see the payout account", async () => {
  const member = await createMember(system, await createOwner(system));

  const { business } = await member.get("/v1/me");

  expect(business.payoutAccountId).toBeNull();
});
