import type { QueryObserverResult } from "@tanstack/query-core";
import type { ComponentChildren, VNode } from "preact";
import { ErrorNotice } from "./error-notice";

interface QueryViewProps<Data> {
  query: QueryObserverResult<Data>;
  children: (data: Data) => ComponentChildren;
}

/** Shows the query's loading and error states. Data that was loaded before an error stays visible. */
export function QueryView<Data>({
  query,
  children,
}: QueryViewProps<Data>): VNode {
  return (
    <>
      <ErrorNotice error={query.error} />
      {query.isPending && (
        <div class="skeleton" role="status" aria-label="Loading" />
      )}
      {query.data !== undefined && children(query.data)}
    </>
  );
}
