import { expect, test } from "vitest";
import { createOwner, signInUser } from "../factories/accounts";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

async function lookUpPlace(body) {
  const user = await signInUser(system);

  return user.post("/v1/places/lookup", body);
}

test.each([
  ["02134", "Allston, MA", "America/New_York"],
  [" 60614-1234 ", "Chicago, IL", "America/Chicago"],
  ["968131234", "Honolulu, HI", "Pacific/Honolulu"],
  ["00601", "Adjuntas, PR", "America/Puerto_Rico"],
])("the postcode %j is in %s", async (postcode, name, timeZone) => {
  expect(await lookUpPlace({ postcode })).toMatchObject({ name, timeZone });
});

test("an unknown postcode is refused by name", async () => {
  await expect(lookUpPlace({ postcode: "00000" })).rejects.toMatchObject({
    code: "postcode_unknown",
    field: "postcode",
  });
});

test("a point keeps its coordinates and takes the nearest place's name", async () => {
  const point = { lat: 39.74, lng: -104.99 };

  expect(await lookUpPlace(point)).toMatchObject({
    ...point,
    name: "Denver, CO",
  });
});

test("a point far from every postcode takes no town's name", async () => {
  const place = await lookUpPlace({ lat: -33.87, lng: 21.2 });

  expect(place.name).toBe("the local area");
});

test("time zones are listed with their common names", async () => {
  const owner = await createOwner(system);

  const { timeZones } = await owner.get("/v1/time-zones");

  expect(timeZones).toContainEqual({
    id: "America/New_York",
    name: "Eastern Time",
  });
});
