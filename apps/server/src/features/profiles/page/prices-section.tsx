/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {
  getJobTypeLabel,
  getTradeLabel,
  type Trade,
} from "@doorstep/domain/catalog";
import { formatMoneyRange } from "@doorstep/domain/money-format";
import { PRICE_BASIS_LABELS } from "@doorstep/domain/public-profile";
import type { ComponentChildren } from "preact";
import type { ProfilePageData } from "./page-data";

function TradePrices({
  profile,
  locale,
  trade,
}: ProfilePageData & { trade: Trade }): ComponentChildren {
  const priceRanges = profile.priceRanges.filter(
    (range) => range.trade === trade,
  );
  if (priceRanges.length === 0) return null;

  return (
    <div>
      {profile.trades.length > 1 && <h3>{getTradeLabel(trade)}</h3>}
      <dl class="prices">
        {priceRanges.map(({ jobType, basis, minCents, maxCents }) => (
          <div key={jobType}>
            <dt>{getJobTypeLabel(jobType)}</dt>
            <dd>
              <strong>
                {formatMoneyRange(minCents, maxCents, {
                  currency: profile.currency,
                  locale,
                })}
              </strong>
              <small class="muted">{PRICE_BASIS_LABELS[basis]}</small>
            </dd>
          </div>
        ))}
      </dl>
    </div>
  );
}

export function PricesSection(data: ProfilePageData): ComponentChildren {
  const { trades, priceRanges, plusTax, quoteRecord } = data.profile;

  return (
    <section class="card">
      <h2>Prices</h2>
      {quoteRecord && (
        <p class="quote-record">
          <strong>
            {quoteRecord.withinQuoteShare.toLocaleString(data.locale, {
              style: "percent",
            })}
          </strong>{" "}
          of the last {quoteRecord.billCount} bills stayed within the quote
        </p>
      )}
      {trades.map((trade) => (
        <TradePrices key={trade} {...data} trade={trade} />
      ))}
      {priceRanges.length === 0 ? (
        <p class="muted">
          No prices listed yet. Each job is quoted on request.
        </p>
      ) : (
        <small class="muted">
          Prices per job and for the first hour include any callout fee.
          {plusTax && " All prices are plus tax."}
        </small>
      )}
    </section>
  );
}
