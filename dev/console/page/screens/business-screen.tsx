import { getJobTypeLabel, getTradeLabel } from "@doorstep/domain/catalog";
import { formatRatingAverage } from "@doorstep/domain/ratings";
import type { VNode } from "preact";
import { readBody, type Schemas } from "../../../api-client";
import { QueryView } from "../components/query-view";
import { RatingEntry } from "../components/rating-entry";
import { api } from "../platform/api";
import { locale } from "../platform/format";
import { useQuery } from "../platform/queries";
import { settings } from "../platform/tool-client";

const REVIEW_COUNT = 5;

export function fetchProfile(slug: string): Promise<Schemas["PublicProfile"]> {
  return readBody(
    api.GET("/v1/public/profiles/{slug}", { params: { path: { slug } } }),
  );
}

function LatestReviews({ slug }: { slug: string }): VNode {
  const params = { path: { slug }, query: { limit: REVIEW_COUNT } };
  const query = useQuery({
    queryKey: ["reviews", slug],
    queryFn: () =>
      readBody(api.GET("/v1/public/profiles/{slug}/reviews", { params })),
  });

  return (
    <section class="card stack">
      <h2>
        {query.data?.items.length === 0 ? "No reviews yet" : "Latest reviews"}
      </h2>
      <QueryView query={query}>
        {({ items }) =>
          items.map((review) => (
            <RatingEntry
              key={review.id}
              author={`${review.clientFirstName} · ${getJobTypeLabel(review.jobType)}`}
              rating={review}
            />
          ))
        }
      </QueryView>
    </section>
  );
}

function describeBusiness({
  trades,
  placeName,
  ratings,
}: Schemas["PublicProfile"]): string {
  const ratingText =
    ratings.ratingAvg === null
      ? "New"
      : `★ ${formatRatingAverage(ratings.ratingAvg, locale)} (${ratings.ratingCount})`;

  return [ratingText, ...trades.map(getTradeLabel), placeName]
    .filter(Boolean)
    .join(" · ");
}

export function BusinessScreen({ slug }: { slug: string }): VNode {
  const query = useQuery({
    queryKey: ["profile", slug],
    queryFn: () => fetchProfile(slug),
  });

  return (
    <QueryView query={query}>
      {(profile) => (
        <>
          <section class="card stack">
            {profile.coverUrl && (
              <img
                class="cover"
                src={settings.apiUrl + profile.coverUrl}
                alt=""
              />
            )}
            <div class="row">
              {profile.logoUrl && (
                <img
                  class="logo"
                  src={settings.apiUrl + profile.logoUrl}
                  alt=""
                />
              )}
              <div>
                <h1>{profile.name}</h1>
                <p class="muted">{describeBusiness(profile)}</p>
              </div>
            </div>
            <p>{profile.bio}</p>
            <div class="row">
              <a class="button primary" href={`#/new/${slug}`}>
                Book this business
              </a>
              <a
                class="button secondary"
                href={profile.pageUrl}
                target="_blank"
              >
                Open public page
              </a>
            </div>
          </section>
          <LatestReviews slug={slug} />
        </>
      )}
    </QueryView>
  );
}
