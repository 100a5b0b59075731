import { expect, test } from "vitest";
import { registerClientDevice } from "../factories/notifications";
import { createOffer, getJanuaryTime } from "../factories/requests";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

async function setRadius(owner, radiusKm) {
  await owner.patch("/v1/business", { radiusKm });
  await system.waitForTasks();
}

/** Creates an offer 12 km away, then shrinks the service area to exclude it. */
async function createHiddenOffer() {
  const scenario = await createOffer(system);
  const clientDevice = await registerClientDevice(system, scenario.client);
  await setRadius(scenario.owner, 5);

  return { ...scenario, clientDevice };
}

test("a hidden offer cannot be accepted", async () => {
  const { owner, offer } = await createHiddenOffer();

  expect(await owner.get(`/v1/offers/${offer.id}`)).toMatchObject({
    isCovered: false,
  });
  await expect(
    owner.post(`/v1/offers/${offer.id}/accept`, {
      slotStart: getJanuaryTime("10:00"),
    }),
  ).rejects.toMatchObject({ code: "offer_out_of_area" });
});

test("the client's count leaves out an offer only while it is hidden", async () => {
  const { owner, client, request } = await createHiddenOffer();
  const path = `/v1/client/requests/${request.id}`;
  expect(await client.get(path)).toMatchObject({ pendingOfferCount: 0 });

  await setRadius(owner, 20);

  expect(await client.get(path)).toMatchObject({ pendingOfferCount: 1 });
});

test("the client is told when the last offer is hidden, and not again when it expires", async () => {
  const { clientDevice } = await createHiddenOffer();
  expect(await clientDevice.listTitles()).toEqual([
    "No professional has taken your job",
  ]);

  await system.advanceClock({ hours: 24 });

  expect(await clientDevice.listTitles()).toHaveLength(1);
});

test("an offer that expires while hidden leaves the acceptance rate alone", async () => {
  const { owner } = await createHiddenOffer();

  await system.advanceClock({ hours: 24 });

  const { current } = await owner.get("/v1/insights");
  expect(current.acceptanceRate.denominator).toBe(0);
});
