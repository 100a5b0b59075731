import type { JobType, Trade } from "./catalog";
import { getDistanceKm, type Point } from "./geo";
import { canWorkInTrade, type TradeSkills } from "./permissions";
import {
  calculateQuote,
  selectMatchingItems,
  type JobSize,
  type QuotablePriceItem,
  type Quote,
  type RequiredWork,
} from "./quotes";
import { listFreeSlots, type PersonCalendar } from "./slots";
import type { Interval } from "./time";
import { getDefaultSlotMinutes } from "./working-hours";

export const LOW_CONFIDENCE_THRESHOLD = 0.6;

export interface InterpretedRequest {
  aiTrade: Trade;
  aiConfidence: number;
  /** The client's own choice, used as the fallback trade. */
  selectedTrade: Trade;
  jobTypes: readonly JobType[];
}

export interface MatchableRequest extends InterpretedRequest, JobSize {
  location: Point;
  window: Interval;
}

export interface ServiceArea {
  trades: readonly Trade[];
  center: Point;
  radiusKm: number;
}

interface OfferSettings {
  payoutsEnabled: boolean;
  offersPaused: boolean;
}

export interface MatchCandidate {
  business: OfferSettings;
  area: ServiceArea;
  priceItems: QuotablePriceItem[];
  people: (TradeSkills & { calendar: PersonCalendar })[];
}

export interface Coverage extends RequiredWork {
  /** Rounded to whole kilometers. */
  distanceKm: number;
}

export interface Match {
  coverage: Coverage;
  quote: Quote;
}

/** Lists the work that a business could be offered for `request`, in order of preference. */
export function listWorkOptions(request: InterpretedRequest): RequiredWork[] {
  const options: RequiredWork[] = [
    { trade: request.aiTrade, jobTypes: request.jobTypes },
  ];
  if (
    request.aiConfidence < LOW_CONFIDENCE_THRESHOLD &&
    request.selectedTrade !== request.aiTrade
  ) {
    options.push({ trade: request.selectedTrade, jobTypes: ["general_work"] });
  }

  return options;
}

/** Applies the trade and distance rules. The result is empty when `request` is outside `area`. */
export function listCoverage(
  request: MatchableRequest,
  area: ServiceArea,
): Coverage[] {
  const distanceKm = getDistanceKm(area.center, request.location);
  if (distanceKm > area.radiusKm) return [];

  return listWorkOptions(request)
    .filter((work) => area.trades.includes(work.trade))
    .map(({ trade, jobTypes }) => ({
      trade,
      jobTypes,
      distanceKm: Math.round(distanceKm),
    }));
}

export function hasFreeSlot(
  calendar: PersonCalendar,
  { window, estHours }: Pick<MatchableRequest, "window" | "estHours">,
  nowMs: number,
): boolean {
  const durationMinutes = getDefaultSlotMinutes(
    estHours,
    calendar.workingRanges,
  );

  return listFreeSlots(calendar, { window, durationMinutes, nowMs }).length > 0;
}

export function canReceiveOffers(business: OfferSettings): boolean {
  return business.payoutsEnabled && !business.offersPaused;
}

/** Returns the offer terms for `candidate`, or null when `request` must not reach it. */
export function matchRequest(
  request: MatchableRequest,
  candidate: MatchCandidate,
  nowMs: number,
): Match | null {
  if (!canReceiveOffers(candidate.business)) return null;

  const coverage = listCoverage(request, candidate.area).find(({ trade }) =>
    candidate.people.some(
      (person) =>
        canWorkInTrade(person, trade) &&
        hasFreeSlot(person.calendar, request, nowMs),
    ),
  );
  if (!coverage) return null;

  return {
    coverage,
    quote: calculateQuote(
      selectMatchingItems(candidate.priceItems, coverage),
      request,
    ),
  };
}
