import { isSlotFree, listFreeSlots } from "@doorstep/domain/slots";
import { HOUR_MS, MINUTES_PER_DAY, MINUTE_MS } from "@doorstep/domain/time";
import { mergeWorkingRanges } from "@doorstep/domain/working-hours";
import { difference, uniq } from "es-toolkit/array";
import { range } from "es-toolkit/math";
import fc from "fast-check";
import { expect, test } from "vitest";
import { createClient, createOwner } from "../factories/accounts";
import { setWeeklyHours } from "../factories/calendar";
import { performJobAction } from "../factories/jobs";
import { uploadPhoto } from "../factories/photos";
import { createOffer } from "../factories/requests";
import { slotScenarioArbitrary } from "../factories/slot-scenarios";
import { setUpSystem } from "../harness/set-up-system";
import { walkFreeSlotStarts } from "../harness/slot-oracle";

const ALL_HOURS = range(7).map((weekday) => ({
  weekday,
  startMinute: 0,
  endMinute: MINUTES_PER_DAY,
}));

/** Each slot costs a request, an accept and a cancellation. */
const MAX_API_SLOT_COUNT = 8;

const system = setUpSystem();

/** Returns the starts that are one minute, half a step or one step from a free start and are not free. */
function listNeighboringStarts(freeStarts) {
  const starts = freeStarts.flatMap((startMs) =>
    [-30, 1, 15, 30].map((minutes) => startMs + minutes * MINUTE_MS),
  );

  return difference(uniq(starts), freeStarts);
}

function buildCalendar({ calendar }) {
  return {
    ...calendar,
    workingRanges: mergeWorkingRanges(calendar.workingRanges),
  };
}

test("listFreeSlots agrees with a minute-by-minute walk", () => {
  fc.assert(
    fc.property(slotScenarioArbitrary, (scenario) => {
      const slots = listFreeSlots(buildCalendar(scenario), scenario.query);

      expect(slots.map((slot) => slot.startMs)).toEqual(
        walkFreeSlotStarts(scenario),
      );
    }),
    { numRuns: 1000 },
  );
});

test("of all the minutes that a slot could start on, isSlotFree allows those that the walk finds", () => {
  fc.assert(
    fc.property(slotScenarioArbitrary, (scenario) => {
      const { window, durationMinutes, nowMs } = scenario.query;
      const calendar = buildCalendar(scenario);
      const durationMs = durationMinutes * MINUTE_MS;

      const allowedStarts = range(
        window.startMs - durationMs + MINUTE_MS,
        window.endMs,
        MINUTE_MS,
      ).filter((startMs) =>
        isSlotFree(calendar, { startMs, endMs: startMs + durationMs }, nowMs),
      );

      expect(allowedStarts).toEqual(walkFreeSlotStarts(scenario));
    }),
    { numRuns: 20 },
  );
});

/** Keeps at most one reservation, moved to a slot that can be booked under ALL_HOURS. */
function makeBookable(scenario) {
  const { calendar, query } = scenario;
  const emptyCalendar = {
    workingRanges: ALL_HOURS,
    timeOff: [],
    reservations: [],
  };
  const reservations = calendar.reservations
    .slice(0, 1)
    .flatMap((window) =>
      walkFreeSlotStarts({
        ...scenario,
        calendar: emptyCalendar,
        query: { ...query, window, durationMinutes: 60 },
      }).slice(0, 1),
    )
    .map((startMs) => ({ startMs, endMs: startMs + HOUR_MS }));

  return { ...scenario, calendar: { ...calendar, reservations } };
}

function hasFewSlotsAroundOrigin(scenario) {
  const { originMs } = scenario.clock;
  const starts = walkFreeSlotStarts(scenario);

  return (
    starts.length <= MAX_API_SLOT_COUNT &&
    starts[0] < originMs &&
    starts.at(-1) >= originMs
  );
}

async function createOfferInWindow(parties, { startMs, endMs }) {
  const { offer } = await createOffer(system, {
    ...parties,
    windowStart: new Date(startMs),
    windowEnd: new Date(endMs),
  });

  return offer;
}

function acceptOffer(owner, offer, startMs, durationMinutes) {
  return owner.post(`/v1/offers/${offer.id}/accept`, {
    slotStart: new Date(startMs),
    durationMinutes,
  });
}

/** Creates the scenario's business with `offerCount` offers, which are matched before its hours narrow. */
async function createBusiness({ calendar, query }, offerCount) {
  await system.setClock(query.nowMs);
  const owner = await createOwner(system, { timeZone: calendar.timeZone });
  const client = await createClient(system);
  const parties = { owner, client, photoIds: [(await uploadPhoto(client)).id] };
  await setWeeklyHours(owner, ALL_HOURS);

  const offers = await Promise.all(
    range(offerCount).map(() => createOfferInWindow(parties, query.window)),
  );
  for (const reservation of calendar.reservations)
    await acceptOffer(
      owner,
      await createOfferInWindow(parties, reservation),
      reservation.startMs,
      60,
    );
  for (const { startMs, endMs } of calendar.timeOff)
    await owner.post(`/v1/users/${owner.id}/time-off`, {
      start: new Date(startMs),
      end: new Date(endMs),
    });
  await setWeeklyHours(owner, calendar.workingRanges, calendar.bufferMinutes);

  return { owner, offers };
}

test("the API lists and accepts the slots that the walk finds, and refuses their neighbors", async () => {
  const property = fc.asyncProperty(
    slotScenarioArbitrary.map(makeBookable).filter(hasFewSlotsAroundOrigin),
    async (scenario) => {
      const { durationMinutes } = scenario.query;
      const expectedStarts = walkFreeSlotStarts(scenario);
      const { owner, offers } = await createBusiness(
        scenario,
        expectedStarts.length,
      );

      const { slots } = await owner.get(
        `/v1/offers/${offers[0].id}/slots?durationMinutes=${durationMinutes}`,
      );
      expect(new Set(slots.map((slot) => Date.parse(slot.start)))).toEqual(
        new Set(expectedStarts),
      );

      for (const startMs of listNeighboringStarts(expectedStarts))
        await expect(
          acceptOffer(owner, offers[0], startMs, durationMinutes),
        ).rejects.toMatchObject({ code: "slot_unavailable" });

      for (const [index, startMs] of expectedStarts.entries()) {
        const job = await acceptOffer(
          owner,
          offers[index],
          startMs,
          durationMinutes,
        );
        await performJobAction(owner, job, "cancel");
      }
    },
  );

  await fc.assert(
    property.afterEach(() => system.reset()),
    { numRuns: 4, endOnFailure: true },
  );
});
