import {
  getJobTypeLabel,
  getTradeLabel,
  listRequestableJobTypes,
  type JobType,
} from "@doorstep/domain/catalog";
import { xor } from "es-toolkit/array";
import { upperFirst } from "es-toolkit/string";
import type { VNode } from "preact";
import { readBody, type Schemas } from "../../../../api-client";
import { ErrorNotice } from "../../components/error-notice";
import { api } from "../../platform/api";
import { formatBusinessCount, formatPriceRange } from "../../platform/format";
import { useAction } from "../../platform/queries";
import { openPath } from "../../platform/router";
import { quoteRequest, type RequestDraft } from "./request-draft";

function QuoteSummary({ quote }: { quote: Schemas["InstantQuote"] }): VNode {
  const { businessCount, typicalRange, fullRange, typicalRatePerSqm } = quote;
  if (businessCount === 0) {
    return (
      <p class="notice warning">
        No business nearby is free for this job then. Try another time or
        postcode, or post it anyway.
      </p>
    );
  }

  return (
    <>
      <p class="amount">
        {typicalRange ? formatPriceRange(typicalRange) : "No price yet"}
      </p>
      <p class="muted">
        {formatBusinessCount(businessCount)} can take this job.
        {fullRange &&
          businessCount > 1 &&
          ` Their prices span ${formatPriceRange(fullRange)}.`}
        {quote.plusTax && " Tax is extra."}
        {typicalRatePerSqm &&
          ` Some charge ${formatPriceRange(typicalRatePerSqm)} per m², so enter the area for a total.`}
      </p>
    </>
  );
}

function scrollToElement(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: "nearest" });
}

interface QuoteCardProps {
  draft: RequestDraft;
  onDraftChange: (draft: RequestDraft) => void;
}

export function QuoteCard({
  draft: { body, quote },
  onDraftChange,
}: QuoteCardProps): VNode {
  const { isPending, error, runAction } = useAction();
  const { trade, issue, confidence, estHours, jobTypes } = quote.interpretation;

  async function toggleJobType(jobType: JobType): Promise<void> {
    onDraftChange(
      await quoteRequest({ ...body, jobTypes: xor(jobTypes, [jobType]) }),
    );
  }

  async function postRequest(): Promise<void> {
    const request = await readBody(api.POST("/v1/client/requests", { body }));
    openPath(`/requests/${request.id}`);
  }

  return (
    <section
      class="card stack"
      aria-label="Instant quote"
      ref={scrollToElement}
    >
      <div>
        <h2>{upperFirst(issue)}</h2>
        <p class="muted">
          {getTradeLabel(trade)} · about {estHours} h ·{" "}
          {Math.round(confidence * 100)}% sure
        </p>
      </div>
      <div role="status">
        <QuoteSummary quote={quote} />
      </div>
      <fieldset class="row" disabled={isPending}>
        <legend>Not quite right? Change the kinds of work</legend>
        {listRequestableJobTypes(trade).map((jobType) => (
          <button
            key={jobType}
            class="chip"
            aria-pressed={jobTypes.includes(jobType)}
            disabled={jobTypes.length === 1 && jobTypes.includes(jobType)}
            onClick={() => runAction(() => toggleJobType(jobType))}
          >
            {getJobTypeLabel(jobType)}
          </button>
        ))}
      </fieldset>
      <ErrorNotice error={error} />
      <button
        class="button primary"
        disabled={isPending}
        onClick={() => runAction(postRequest)}
      >
        Post job
      </button>
    </section>
  );
}
