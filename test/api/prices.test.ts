import { expect, test } from "vitest";
import { LEAK_REPAIR_PRICES, createOwner } from "../factories/accounts";
import { createMember } from "../factories/members";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

function buildPrice(fields) {
  return { ...LEAK_REPAIR_PRICES[0], ...fields };
}

async function listNames(owner, query = {}) {
  const { items } = await owner.get(
    `/v1/price-items?${new URLSearchParams(query)}`,
  );

  return items.map((item) => item.name);
}

test("an edit replaces the item", async () => {
  const owner = await createOwner(system, { prices: [] });
  const item = await owner.post("/v1/price-items", buildPrice());

  await owner.put(`/v1/price-items/${item.id}`, {
    ...item,
    name: " ",
    active: false,
  });

  const { items } = await owner.get("/v1/price-items");
  expect(items).toEqual([{ ...item, name: null, active: false }]);
});

test("a deleted item leaves the list", async () => {
  const owner = await createOwner(system, { prices: [] });
  const item = await owner.post("/v1/price-items", buildPrice());

  await owner.delete(`/v1/price-items/${item.id}`);

  expect(await listNames(owner)).toEqual([]);
});

test.each([
  ["maxCents", { minCents: 9000, maxCents: 8999 }],
  ["minCents", { minCents: -1 }],
  ["calloutFeeCents", { calloutFeeCents: 2 ** 31 }],
  ["jobType", { jobType: "lawn_mowing" }],
])("an invalid %s is refused by name", async (field, fields) => {
  const owner = await createOwner(system, { prices: [] });

  await expect(
    owner.post("/v1/price-items", buildPrice(fields)),
  ).rejects.toMatchObject({ code: "invalid_input", field });
});

test("another business can neither edit nor delete an item", async () => {
  const owner = await createOwner(system, { prices: [] });
  const otherOwner = await createOwner(system, { prices: [] });
  const item = await owner.post("/v1/price-items", buildPrice());
  const path = `/v1/price-items/${item.id}`;

  await expect(otherOwner.put(path, item)).rejects.toMatchObject({
    code: "not_found",
  });
  await expect(otherOwner.delete(path)).rejects.toMatchObject({
    code: "not_found",
  });
});

test("a member cannot add a price", async () => {
  const member = await createMember(system, await createOwner(system));

  await expect(
    member.post("/v1/price-items", buildPrice()),
  ).rejects.toMatchObject({ code: "access_denied" });
});

test("pages list each item once, grouped by job type, with Other last", async () => {
  const owner = await createOwner(system, {
    prices: [
      buildPrice({ jobType: "other", name: "Permit" }),
      buildPrice({ jobType: "leak_repair", name: "Labor" }),
      buildPrice({ jobType: "water_heater", name: "Tank" }),
      buildPrice({ jobType: "leak_repair", name: "Fittings" }),
    ],
  });

  const firstPage = await owner.get("/v1/price-items?limit=1");
  const laterNames = await listNames(owner, { cursor: firstPage.nextCursor });

  expect([firstPage.items[0].name, ...laterNames]).toEqual([
    "Labor",
    "Fittings",
    "Tank",
    "Permit",
  ]);
});

test.each([
  ["SPULE", ['Spüle, 1/2"']],
  ["heater tank", ["Tank"]],
  ["%", ["10% deposit"]],
])("a search for %j finds %j", async (search, expectedNames) => {
  const owner = await createOwner(system, {
    prices: [
      buildPrice({ name: 'Spüle, 1/2"' }),
      buildPrice({ name: "10% deposit" }),
      buildPrice({ jobType: "water_heater", name: "Tank" }),
    ],
  });

  expect(await listNames(owner, { search })).toEqual(expectedNames);
});

test("a retried save adds one item", async () => {
  const owner = await createOwner(system, { prices: [] });
  const price = buildPrice({ id: crypto.randomUUID() });

  await owner.post("/v1/price-items", price);
  await owner.post("/v1/price-items", price);

  expect(await listNames(owner)).toEqual([price.name]);
});

test("a new item cannot take the id of another business's item", async () => {
  const owner = await createOwner(system, { prices: [] });
  const otherOwner = await createOwner(system, { prices: [] });
  const { id } = await owner.post("/v1/price-items", buildPrice());

  await expect(
    otherOwner.post("/v1/price-items", buildPrice({ id })),
  ).rejects.toMatchObject({ status: 404 });
});
