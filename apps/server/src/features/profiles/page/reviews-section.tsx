/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { getJobTypeLabel } from "@doorstep/domain/catalog";
import {
  MAX_STARS,
  STAR_VALUES,
  formatRatingAverage,
} from "@doorstep/domain/ratings";
import { clamp, round } from "es-toolkit";
import type { ComponentChildren } from "preact";
import type { ProfilePageData } from "./page-data";

const STAR_POINTS =
  "10,1.5 12.6,7 18.6,7.8 14.2,12 15.3,18 10,15 4.7,18 5.8,12 1.4,7.8 7.4,7";

export function formatReviewCount(count: number, locale: string): string {
  return `${count.toLocaleString(locale)} ${count === 1 ? "review" : "reviews"}`;
}

function Star({ emptyShare }: { emptyShare: number }): ComponentChildren {
  const clipPath = `inset(0 ${round(100 * emptyShare)}% 0 0)`;

  return (
    <svg viewBox="0 0 20 20">
      <polygon class="fill" points={STAR_POINTS} style={{ clipPath }} />
      <polygon points={STAR_POINTS} />
    </svg>
  );
}

export function Stars({ value }: { value: number }): ComponentChildren {
  return (
    <span
      class="stars"
      role="img"
      aria-label={`${round(value, 1)} out of ${MAX_STARS} stars`}
    >
      {STAR_VALUES.map((stars) => (
        <Star key={stars} emptyShare={clamp(stars - value, 0, 1)} />
      ))}
    </span>
  );
}

function RatingBreakdown({
  profile,
  locale,
}: ProfilePageData): ComponentChildren {
  const { ratingAvg, ratingCount, breakdown } = profile.ratings;
  if (ratingAvg === null)
    return (
      <p class="muted">
        No reviews yet. Clients can leave one after a paid job.
      </p>
    );

  return (
    <div class="breakdown">
      <p>
        <strong>{formatRatingAverage(ratingAvg, locale)}</strong>
        <small class="muted">{formatReviewCount(ratingCount, locale)}</small>
      </p>
      <ul aria-label="Reviews by number of stars">
        {breakdown.map((row) => (
          <li key={row.stars}>
            <span>{row.stars === 1 ? "1 star" : `${row.stars} stars`}</span>
            <span class="bar">
              <span
                style={{
                  width: `${round((100 * row.ratingCount) / ratingCount, 1)}%`,
                }}
              />
            </span>
            <span>{row.ratingCount.toLocaleString(locale)}</span>
          </li>
        ))}
      </ul>
    </div>
  );
}

export function ReviewsSection(data: ProfilePageData): ComponentChildren {
  const { profile, reviews, isFirstPage, locale, timeZone } = data;
  const monthFormat = new Intl.DateTimeFormat(locale, {
    month: "long",
    year: "numeric",
    timeZone,
  });

  return (
    <section class="card" id="reviews">
      <h2>Reviews</h2>
      <RatingBreakdown {...data} />
      {reviews.items.map((review) => (
        <article key={review.id}>
          <div class="review-heading">
            <h3>{review.clientFirstName}</h3>
            <Stars value={review.stars} />
          </div>
          <small class="muted">
            {getJobTypeLabel(review.jobType)} ·{" "}
            {monthFormat.format(review.createdAt)}
          </small>
          {review.comment && (
            <p class="user-text" dir="auto">
              {review.comment}
            </p>
          )}
        </article>
      ))}
      {(!isFirstPage || reviews.nextCursor) && (
        <nav aria-label="Review pages">
          {!isFirstPage && (
            <a href={`${profile.pageUrl}#reviews`}>Newest reviews</a>
          )}
          {reviews.nextCursor && (
            <a rel="next" href={`?cursor=${reviews.nextCursor}#reviews`}>
              Older reviews
            </a>
          )}
        </nav>
      )}
    </section>
  );
}
