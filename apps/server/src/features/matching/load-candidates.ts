import type { JobType } from "@doorstep/domain/catalog";
import type {
  MatchCandidate,
  MatchableRequest,
} from "@doorstep/domain/matching";
import type { QuotablePriceItem } from "@doorstep/domain/quotes";
import { getDefaultSlotMinutes } from "@doorstep/domain/working-hours";
import type { Database } from "../../platform/database/connection";
import { matchAny } from "../../platform/database/expressions";
import type { Row } from "../../platform/database/rows";
import { findServiceArea } from "../businesses/service-area";
import { loadPeople } from "../schedule/load-people";

export const CANDIDATE_COLUMNS = [
  "id",
  "trades",
  "centerLat",
  "centerLng",
  "radiusKm",
  "payoutsEnabled",
  "offersPaused",
  "taxRatePpm",
] as const;

export type CandidateBusiness = Pick<
  Row<"businesses">,
  (typeof CANDIDATE_COLUMNS)[number]
>;

export interface Candidate extends MatchCandidate {
  business: CandidateBusiness;
}

function loadPriceItems(
  db: Database,
  businessIds: string[],
  jobTypes: readonly JobType[],
): Promise<(QuotablePriceItem & { businessId: string })[]> {
  return db
    .selectFrom("priceItems")
    .select([
      "businessId",
      "trade",
      "jobType",
      "unit",
      "minCents",
      "maxCents",
      "calloutFeeCents",
      "active",
    ])
    .where("businessId", "=", matchAny(businessIds))
    .where("jobType", "=", matchAny<JobType>([...jobTypes, "general_work"]))
    .execute();
}

/** Adds prices and calendars to `businesses` in two queries, however many businesses there are. */
export async function loadCandidates(
  db: Database,
  businesses: readonly CandidateBusiness[],
  {
    jobTypes,
    window,
    estHours,
  }: Pick<MatchableRequest, "jobTypes" | "window" | "estHours">,
): Promise<Candidate[]> {
  const candidatesById = new Map<string, Candidate>();
  for (const business of businesses) {
    const area = findServiceArea(business);
    if (area)
      candidatesById.set(business.id, {
        business,
        area,
        people: [],
        priceItems: [],
      });
  }

  const businessIds = [...candidatesById.keys()];
  const maxSlotMinutes = getDefaultSlotMinutes(estHours, []);
  const [people, priceItems] = await Promise.all([
    loadPeople(db, { businessIds, window, maxSlotMinutes }),
    loadPriceItems(db, businessIds, jobTypes),
  ]);
  for (const person of people)
    candidatesById.get(person.businessId)?.people.push(person);
  for (const item of priceItems)
    candidatesById.get(item.businessId)?.priceItems.push(item);

  return [...candidatesById.values()];
}
