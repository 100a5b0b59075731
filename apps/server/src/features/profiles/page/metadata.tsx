/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type { PublicProfile } from "@doorstep/contract/profiles";
import { getTradeLabel } from "@doorstep/domain/catalog";
import { MAX_STARS } from "@doorstep/domain/ratings";
import { round } from "es-toolkit";
import type { ComponentChildren } from "preact";
import type { ProfilePageData } from "./page-data";

/** "Plumbing and Electrical in New York, NY" */
export function describeServices({ trades, placeName }: PublicProfile): string {
  const tradeList = new Intl.ListFormat("en").format(trades.map(getTradeLabel));

  return placeName ? `${tradeList} in ${placeName}` : tradeList;
}

function resolveUrl(
  path: string | null,
  { pageUrl }: PublicProfile,
): string | undefined {
  return path ? new URL(path, pageUrl).href : undefined;
}

function buildStructuredData({ profile, reviews }: ProfilePageData): object {
  const { ratingAvg, ratingCount } = profile.ratings;
  const ratingScale = { worstRating: 1, bestRating: MAX_STARS };

  return {
    "@context": "https://schema.org",
    "@type": "HomeAndConstructionBusiness",
    name: profile.name,
    description: profile.bio || describeServices(profile),
    url: profile.pageUrl,
    logo: resolveUrl(profile.logoUrl, profile),
    image: resolveUrl(profile.coverUrl, profile),
    areaServed: profile.placeName,
    knowsAbout: profile.trades.map(getTradeLabel),
    currenciesAccepted: profile.currency,
    ...(ratingAvg !== null && {
      aggregateRating: {
        "@type": "AggregateRating",
        ratingValue: round(ratingAvg, 2),
        ratingCount,
        ...ratingScale,
      },
      review: reviews.items.map((review) => ({
        "@type": "Review",
        author: { "@type": "Person", name: review.clientFirstName },
        reviewBody: review.comment ?? undefined,
        reviewRating: {
          "@type": "Rating",
          ratingValue: review.stars,
          ...ratingScale,
        },
      })),
    }),
  };
}

/** HTML entities are not decoded in a script element, so "<" is escaped as JSON to keep user text from closing it. */
function serializeForScript(value: object): string {
  return JSON.stringify(value).replaceAll("<", "\\u003c");
}

/** Open Graph tags for link previews, and schema.org data for search engines. */
export function Metadata(data: ProfilePageData): ComponentChildren {
  const { profile } = data;
  const description = profile.bio || describeServices(profile);
  const imageUrl = resolveUrl(profile.coverUrl ?? profile.logoUrl, profile);

  return (
    <>
      <meta name="description" content={description} />
      <link rel="canonical" href={profile.pageUrl} />
      <meta property="og:type" content="website" />
      <meta property="og:site_name" content="Doorstep" />
      <meta property="og:title" content={profile.name} />
      <meta property="og:description" content={description} />
      <meta property="og:url" content={profile.pageUrl} />
      {imageUrl && <meta property="og:image" content={imageUrl} />}
      <script
        type="application/ld+json"
        dangerouslySetInnerHTML={{
          __html: serializeForScript(buildStructuredData(data)),
        }}
      />
    </>
  );
}
