import { DAY_MS, addMilliseconds } from "./time";

export const MAX_STARS = 5;

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

const RATING_WINDOW_MS = 14 * DAY_MS;

interface RatableJob {
  /** Null for a job with the business's own client. */
  offerId: string | null;
  paidAt: Date | null;
  /** True when the client's e-mail address is also that of someone in the business. */
  isClientInBusiness: boolean;
}

/** Returns when the job's ratings close, or null if the job cannot be rated. */
export function getRatingDeadline(job: RatableJob): Date | null {
  if (job.paidAt === null || job.offerId === null || job.isClientInBusiness)
    return null;

  return addMilliseconds(job.paidAt, RATING_WINDOW_MS);
}

export function isRatingOpen(closesAt: Date | null, now: Date): boolean {
  return closesAt !== null && now < closesAt;
}

/** Includes a reveal that is due at `now` but not yet stored. */
export function isRatingRevealed(
  rating: { revealedAt: Date | null; windowClosesAt: Date },
  now: Date,
): boolean {
  return (
    rating.revealedAt !== null || !isRatingOpen(rating.windowClosesAt, now)
  );
}

/** Formats with one decimal: "4.8", "5.0". */
export function formatRatingAverage(average: number, locale: string): string {
  return average.toLocaleString(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
}
