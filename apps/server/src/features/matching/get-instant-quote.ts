import type { InstantQuote, QuoteInput } from "@doorstep/contract/requests";
import type { ClientActor } from "@doorstep/domain/permissions";
import { summarizeRanges } from "@doorstep/domain/quotes";
import type { Context } from "../../platform/context";
import { draftRequest } from "../requests/draft-request";
import { findMatches } from "./find-matches";

export async function getInstantQuote(
  context: Context,
  client: ClientActor,
  input: QuoteInput,
): Promise<InstantQuote> {
  const draft = await draftRequest(context, client, input);
  const matches = await findMatches(
    context.db,
    draft,
    context.ports.clock.getNow(),
  );

  const quotes = matches.map((match) => match.quote);
  const totals = summarizeRanges(
    quotes.filter((quote) => quote.kind === "range"),
  );
  const rates = summarizeRanges(
    quotes.filter((quote) => quote.kind === "area_needed"),
  );

  return {
    interpretation: {
      trade: draft.aiTrade,
      issue: draft.aiIssue,
      confidence: draft.aiConfidence,
      estHours: draft.estHours,
      jobTypes: draft.jobTypes,
    },
    currency: context.settings.currency,
    businessCount: matches.length,
    typicalRange: totals?.typical ?? null,
    fullRange: totals?.full ?? null,
    typicalRatePerSqm: rates?.typical ?? null,
    plusTax: matches.some((match) => match.business.taxRatePpm > 0),
  };
}
