import { ApiError } from "@doorstep/contract/api-error";
import { listJobTypes } from "@doorstep/domain/catalog";
import type { Point } from "@doorstep/domain/geo";
import { canWorkInTrade } from "@doorstep/domain/permissions";
import { selectMatchingItems } from "@doorstep/domain/quotes";
import { listFreeSlots } from "@doorstep/domain/slots";
import { DAY_MS, HOUR_MS, type Interval } from "@doorstep/domain/time";
import { getDefaultSlotMinutes } from "@doorstep/domain/working-hours";
import { getBusinessRow } from "@doorstep/server/features/businesses/businesses";
import { findServiceArea } from "@doorstep/server/features/businesses/service-area";
import { loadPeople } from "@doorstep/server/features/schedule/load-people";
import type { Context } from "@doorstep/server/platform/context";
import type { Row } from "@doorstep/server/platform/database/rows";
import { getCyclicItem } from "../demo/cycle";
import {
  isSampleJobType,
  type SampleJobType,
} from "../demo/data/job-descriptions";
import { getJobTypeTrade } from "../demo/data/job-pictures";
import { getNearbyPoint } from "../demo/nearby-point";
import { KEYWORD_RULES } from "../fakes/keyword-table";

interface SampleWork {
  jobType: SampleJobType;
  areaSqm: number | undefined;
}

export interface SampleJobPlan extends SampleWork {
  addressText: string;
  location: Point;
  window: Interval;
}

/** Inside the smallest service area. */
const DISTANCE_KM = 3;
const AREA_SQM = 20;
const SEARCH_DAY_COUNT = 90;
const MAX_WINDOW_MS = 4 * DAY_MS;

function createBusinessError(message: string): ApiError {
  return new ApiError("invalid_input", { field: "businessId", message });
}

/** Rotates through the job types that the business has a price for, or through all of its trades'. */
async function chooseWork(
  { db }: Context,
  { id, trades }: Row<"businesses">,
): Promise<SampleWork> {
  const priceItems = await db
    .selectFrom("priceItems")
    .selectAll()
    .where("businessId", "=", id)
    .execute();
  const { offerCount } = await db
    .selectFrom("offers")
    .select((eb) => eb.fn.countAll<number>().as("offerCount"))
    .where("businessId", "=", id)
    .executeTakeFirstOrThrow();

  const options = trades.flatMap((trade) =>
    listJobTypes(trade)
      .filter(isSampleJobType)
      .map((jobType) => ({
        jobType,
        items: selectMatchingItems(priceItems, { trade, jobTypes: [jobType] }),
      })),
  );
  const pricedOptions = options.filter(({ items }) => items.length > 0);
  const { jobType, items } = getCyclicItem(
    pricedOptions.length > 0 ? pricedOptions : options,
    offerCount,
  );
  const needsArea = items.some(({ unit }) => unit === "sqm");

  return { jobType, areaSqm: needsArea ? AREA_SQM : undefined };
}

/** Returns a window of a few days that begins at the business's next free slot for `jobType`. */
async function findWindow(
  { db, ports }: Context,
  business: Row<"businesses">,
  jobType: SampleJobType,
): Promise<Interval> {
  const trade = getJobTypeTrade(jobType);
  const estHours =
    KEYWORD_RULES[trade].find((rule) => rule.jobType === jobType)?.estHours ??
    1;
  const nowMs = ports.clock.getNow().getTime() + HOUR_MS;
  const window = { startMs: nowMs, endMs: nowMs + SEARCH_DAY_COUNT * DAY_MS };

  const people = await loadPeople(db, { businessIds: [business.id], window });
  const slots = people
    .filter((person) => canWorkInTrade(person, trade))
    .flatMap(({ calendar }) =>
      listFreeSlots(calendar, {
        window,
        nowMs,
        durationMinutes: getDefaultSlotMinutes(
          estHours,
          calendar.workingRanges,
        ),
      }),
    );
  if (slots.length === 0) {
    throw createBusinessError(
      `${business.name} has no free hours in the next ${SEARCH_DAY_COUNT} days. Add some in the app's Calendar.`,
    );
  }

  const startMs = Math.min(...slots.map((slot) => slot.startMs));
  const earlySlots = slots.filter(
    ({ endMs }) => endMs <= startMs + MAX_WINDOW_MS,
  );

  return { startMs, endMs: Math.max(...earlySlots.map((slot) => slot.endMs)) };
}

/** Plans a request that matches the business, or throws an `ApiError` that says why none can. */
export async function planSampleJob(
  context: Context,
  businessId: string,
): Promise<SampleJobPlan> {
  const business = await getBusinessRow(context.db, businessId);
  const { name, placeName } = business;

  const area = findServiceArea(business);
  if (!area || !business.onboardedAt)
    throw createBusinessError(`Finish setting up ${name} in the app first.`);
  if (!business.payoutsEnabled) {
    throw createBusinessError(
      `${name} has payments off, so no offer reaches it. Link its payout account in the app first.`,
    );
  }
  if (business.offersPaused) {
    throw createBusinessError(
      `${name} has paused new offers. Resume them in the app first.`,
    );
  }

  const work = await chooseWork(context, business);

  return {
    ...work,
    addressText: ["27 Juniper Court", placeName].filter(Boolean).join(", "),
    location: getNearbyPoint(area.center, DISTANCE_KM, 0),
    window: await findWindow(context, business, work.jobType),
  };
}
