import { expect, onTestFinished, test } from "vitest";
import { createClient, createOwner } from "../factories/accounts";
import { createBookedJob } from "../factories/jobs";
import {
  createOffer,
  getJanuaryTime,
  listOffers,
  postRequest,
} from "../factories/requests";
import { createApiClient } from "../harness/api-client";
import { startServerProcess } from "../harness/server-process";
import { setUpSystem } from "../harness/set-up-system";

const system = setUpSystem();

function acceptOffer(owner, offer, fields) {
  return owner.post(`/v1/offers/${offer.id}/accept`, {
    slotStart: getJanuaryTime("10:00"),
    ...fields,
  });
}

async function listOutcomes(attempts) {
  const results = await Promise.allSettled(attempts);

  return results
    .map((result) => result.value?.status ?? result.reason.message)
    .sort();
}

async function raceAccepts(owners, time) {
  const offers = await Promise.all(owners.map(listOffers));

  return listOutcomes(
    owners.map((owner, index) =>
      acceptOffer(owner, offers[index][0], { slotStart: getJanuaryTime(time) }),
    ),
  );
}

test("accepting books a job and reveals the address", async () => {
  const { owner, offer } = await createOffer(system, {
    interpretation: { estHours: 1.2 },
  });

  expect(await acceptOffer(owner, offer)).toMatchObject({
    status: "booked",
    assigneeId: owner.id,
    slotEnd: getJanuaryTime("11:30"),
    addressText: "14 Alder Street, Englewood, NJ",
  });
});

test("repeated accepts of one offer return the same job", async () => {
  const { owner, offer } = await createOffer(system);
  const jobs = await Promise.all([
    acceptOffer(owner, offer),
    acceptOffer(owner, offer),
  ]);
  jobs.push(await acceptOffer(owner, offer));

  expect(new Set(jobs.map((job) => job.id)).size).toBe(1);
});

test("50 businesses accepting at once give one job and 49 rejections, in every round", async () => {
  const owners = await Promise.all(
    Array.from({ length: 50 }, () => createOwner(system)),
  );
  const client = await createClient(system);

  for (const time of ["08:00", "09:00", "10:00", "11:00", "12:00"]) {
    await postRequest(system, client);

    expect(await raceAccepts(owners, time)).toEqual([
      ...Array(49).fill("This job was just taken"),
      "booked",
    ]);
  }
});

test("accepts that race across two server processes give one job, in every round", async () => {
  const secondServer = await startServerProcess(system);
  onTestFinished(() => secondServer.kill());
  const owners = [
    await createOwner(system),
    createApiClient(secondServer.url, (await createOwner(system)).token),
  ];
  const client = await createClient(system);

  for (const time of ["08:00", "09:00", "10:00", "11:00", "12:00"]) {
    await postRequest(system, client);

    expect(await raceAccepts(owners, time)).toEqual([
      "This job was just taken",
      "booked",
    ]);
  }
});

test("two offers accepted at once for one slot give one job, and the other stays pending", async () => {
  const { owner, offer } = await createOffer(system);
  const { offer: secondOffer } = await createOffer(system, { owner });

  expect(
    await listOutcomes([
      acceptOffer(owner, offer),
      acceptOffer(owner, secondOffer),
    ]),
  ).toEqual(["Slot no longer free", "booked"]);
  expect(await listOffers(owner)).toHaveLength(1);
});

test("a slot inside another job's buffer is rejected", async () => {
  const { owner, offer } = await createOffer(system);
  await owner.put(`/v1/users/${owner.id}/availability`, {
    bufferMinutes: 30,
    availability: [{ weekday: 1, startMinute: 540, endMinute: 900 }],
  });
  await createBookedJob(system, { owner, slotStart: getJanuaryTime("11:00") });

  await expect(
    acceptOffer(owner, offer, { slotStart: getJanuaryTime("12:00") }),
  ).rejects.toThrow("Slot no longer free");
});

test("a free slot that does not overlap the client's window is rejected", async () => {
  const { owner, offer } = await createOffer(system);

  await expect(
    acceptOffer(owner, offer, { slotStart: getJanuaryTime("10:00", 12) }),
  ).rejects.toThrow("Slot no longer free");
});

test("a taken offer outranks an unavailable slot", async () => {
  const otherOwner = await createOwner(system);
  const { owner, offer } = await createOffer(system);
  await acceptOffer(otherOwner, (await listOffers(otherOwner))[0]);

  await expect(
    acceptOffer(owner, offer, { slotStart: getJanuaryTime("03:00") }),
  ).rejects.toThrow("This job was just taken");
});

test("an offer past its deadline is rejected before the worker has expired it", async () => {
  const { owner, offer } = await createOffer(system);
  system.ports.clock.setNow(new Date(offer.expiresAt));

  await expect(acceptOffer(owner, offer)).rejects.toMatchObject({
    code: "offer_expired",
  });
});

test("accepting is rejected after the provider has turned payouts off", async () => {
  const { owner, offer } = await createOffer(system);
  const { id: businessId, payoutAccountId: accountId } = owner.business;
  await system.ports.paymentProvider.sendEvent({
    type: "account",
    account: {
      businessId,
      accountId,
      payoutsEnabled: false,
      changedAt: new Date(),
    },
  });

  await expect(acceptOffer(owner, offer)).rejects.toThrow("Payments off");
});

test("a declined offer cannot be accepted", async () => {
  const { owner, offer } = await createOffer(system);
  await owner.post(`/v1/offers/${offer.id}/decline`, {
    declineReason: "Too far",
  });

  await expect(acceptOffer(owner, offer)).rejects.toMatchObject({
    code: "offer_declined",
  });
});

test("an offer without a quote needs a range on accepting", async () => {
  const { owner, offer } = await createOffer(system, {
    owner: await createOwner(system, { prices: [] }),
  });

  await expect(acceptOffer(owner, offer)).rejects.toMatchObject({
    code: "quote_required",
  });
  expect(
    await acceptOffer(owner, offer, {
      quote: { minCents: 100, maxCents: 900 },
    }),
  ).toMatchObject({ quoteMaxCents: 900 });
});

test("a person from another business cannot be the assignee", async () => {
  const { owner, offer } = await createOffer(system);
  const otherOwner = await createOwner(system);

  await expect(
    acceptOffer(owner, offer, { assigneeId: otherOwner.id }),
  ).rejects.toMatchObject({ field: "assigneeId" });
});

test("the picker lists slots that start in the window first, and marks earlier ones", async () => {
  const { owner, offer } = await createOffer(system, {
    windowStart: getJanuaryTime("10:00"),
    windowEnd: getJanuaryTime("11:00"),
  });

  expect((await owner.get(`/v1/offers/${offer.id}/slots`)).slots).toMatchObject(
    [
      { start: getJanuaryTime("10:00"), startsBeforeWindow: false },
      { start: getJanuaryTime("10:30"), startsBeforeWindow: false },
      { start: getJanuaryTime("09:30"), startsBeforeWindow: true },
    ],
  );
});
