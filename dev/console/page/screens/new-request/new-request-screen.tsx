import type { VNode } from "preact";
import { useState } from "preact/hooks";
import { QueryView } from "../../components/query-view";
import { useQuery } from "../../platform/queries";
import { QuoteCard } from "./quote-card";
import { fetchRequestDefaults, type RequestDraft } from "./request-draft";
import { RequestForm } from "./request-form";

/** With a `businessSlug` that is not empty, the request goes to that business only. */
export function NewRequestScreen({
  businessSlug,
}: {
  businessSlug: string;
}): VNode {
  const [draft, setDraft] = useState<RequestDraft | null>(null);
  const query = useQuery({
    queryKey: ["request-defaults", businessSlug],
    queryFn: () => fetchRequestDefaults(businessSlug),
  });
  const business = query.data?.business;

  return (
    <>
      <h1>{business ? `Book ${business.name}` : "Post a job"}</h1>
      <QueryView query={query}>
        {(defaults) => (
          <RequestForm
            defaults={defaults}
            hasQuote={draft !== null}
            onDraftChange={setDraft}
          />
        )}
      </QueryView>
      {businessSlug && query.isError && (
        <a class="button secondary" href="#/new">
          Post to other businesses
        </a>
      )}
      {draft && <QuoteCard draft={draft} onDraftChange={setDraft} />}
    </>
  );
}
