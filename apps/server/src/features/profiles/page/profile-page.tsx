/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import { getTradeLabel } from "@doorstep/domain/catalog";
import { formatRatingAverage } from "@doorstep/domain/ratings";
import type { ComponentChildren } from "preact";
import { renderDocument } from "./document";
import { Metadata, describeServices } from "./metadata";
import type { ProfilePageData } from "./page-data";
import { PricesSection } from "./prices-section";
import { ReviewsSection, Stars, formatReviewCount } from "./reviews-section";

function RatingLine({ profile, locale }: ProfilePageData): ComponentChildren {
  const { ratingAvg, ratingCount } = profile.ratings;
  if (ratingAvg === null)
    return (
      <p class="rating-line">
        <strong>New</strong> on Doorstep
      </p>
    );

  return (
    <p class="rating-line">
      <strong>{formatRatingAverage(ratingAvg, locale)}</strong>
      <Stars value={ratingAvg} />
      <a href="#reviews">{formatReviewCount(ratingCount, locale)}</a>
    </p>
  );
}

function ProfileHeader(data: ProfilePageData): ComponentChildren {
  const { name, coverUrl, logoUrl, placeName, trades } = data.profile;

  return (
    <header>
      {coverUrl ? (
        <img class="cover" src={coverUrl} alt="" />
      ) : (
        <div class="cover" />
      )}
      <div class="column identity">
        {logoUrl ? (
          <img
            class="logo"
            src={`${logoUrl}?size=thumbnail`}
            alt={`${name} logo`}
          />
        ) : (
          <div class="logo" aria-hidden="true">
            {Array.from(name)[0]?.toUpperCase()}
          </div>
        )}
        <h1>{name}</h1>
        {placeName && <p class="muted">Serves {placeName} and nearby</p>}
        <RatingLine {...data} />
        <ul class="trades" aria-label="Trades">
          {trades.map((trade) => (
            <li key={trade}>{getTradeLabel(trade)}</li>
          ))}
        </ul>
      </div>
    </header>
  );
}

export function renderProfilePage(data: ProfilePageData): string {
  const { profile } = data;

  return renderDocument({
    title: `${profile.name} · ${describeServices(profile)}`,
    brandColor: profile.brandColor,
    head: <Metadata {...data} />,
    body: (
      <>
        <ProfileHeader {...data} />
        <main class="column sections">
          <div class="stack">
            {profile.bio && (
              <section class="card">
                <h2>About</h2>
                <p class="user-text" dir="auto">
                  {profile.bio}
                </p>
              </section>
            )}
            <PricesSection {...data} />
          </div>
          <ReviewsSection {...data} />
        </main>
        <footer class="column muted">
          Every review comes from a client who booked and paid through{" "}
          <strong>Doorstep</strong>.
        </footer>
      </>
    ),
  });
}
