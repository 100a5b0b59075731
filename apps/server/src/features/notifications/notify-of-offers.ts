import {
  formatMoneyRange,
  type MoneyLocale,
} from "@doorstep/domain/money-format";
import { upperFirst } from "es-toolkit";
import { sql } from "kysely";
import { matchAny } from "../../platform/database/expressions";
import type { Row } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";
import type { DomainEvent } from "../../platform/tasks/domain-events";
import { createNotifications } from "./create-notifications";

function formatQuote(
  {
    quoteMinCents,
    quoteMaxCents,
    taxRatePpm,
  }: Pick<Row<"offers">, "quoteMinCents" | "quoteMaxCents" | "taxRatePpm">,
  moneyLocale: MoneyLocale,
): string {
  if (quoteMinCents === null || quoteMaxCents === null)
    return "You set the price";

  const range = formatMoneyRange(quoteMinCents, quoteMaxCents, moneyLocale);

  return taxRatePpm > 0 ? `${range} plus tax` : range;
}

/** Notifies the owner of each offer that is still pending, with a fixed number of queries. */
export async function notifyOfOffers(
  tx: Transaction,
  { offerIds }: DomainEvent<"offers.created">,
  locale: string,
): Promise<void> {
  const offers = await tx.db
    .selectFrom("offers")
    .innerJoin("jobRequests", "jobRequests.id", "offers.jobRequestId")
    .innerJoin("businesses", "businesses.id", "offers.businessId")
    .innerJoin("users", "users.businessId", "offers.businessId")
    .select([
      "offers.id",
      "users.id as ownerId",
      "aiIssue",
      "quoteMinCents",
      "quoteMaxCents",
      "offers.taxRatePpm",
      "currency",
    ])
    .where("offers.id", "=", matchAny(offerIds))
    .where("offers.status", "=", "pending")
    .where("offers.expiresAt", ">", tx.now)
    .where("users.role", "=", sql.lit("owner"))
    .execute();

  await createNotifications(
    tx,
    offers.map((offer) => ({
      accountId: offer.ownerId,
      sourceId: offer.id,
      kind: "offer",
      title: "New job offer",
      body: `${upperFirst(offer.aiIssue)} · ${formatQuote(offer, { currency: offer.currency, locale })}`,
      path: `/offers/${offer.id}`,
      jobId: null,
    })),
  );
}
