import type { VNode } from "preact";
import type { ToolState } from "../../tool-contract";
import { QueryView } from "../components/query-view";
import { useQuery } from "../platform/queries";
import { callTool } from "../platform/tool-client";
import { ClockTool } from "./clock-tool";
import { Inbox, PushList } from "./message-lists";
import { PaymentTool } from "./payment-tool";
import { SampleJobTool } from "./sample-job-tool";

const POLL_INTERVAL_MS = 1500;

export function ToolPanel(): VNode {
  const query = useQuery({
    queryKey: ["tools"],
    queryFn: () => callTool<ToolState>("state"),
    refetchInterval: POLL_INTERVAL_MS,
  });

  return (
    <aside class="tools stack" aria-labelledby="tools-heading">
      <h2 id="tools-heading">Developer tools</h2>
      <QueryView query={query}>
        {(state) => (
          <>
            <SampleJobTool businesses={state.businesses} />
            <Inbox mails={state.mails} />
            <ClockTool now={state.now} />
            <PaymentTool state={state} />
            <PushList pushes={state.pushes} />
          </>
        )}
      </QueryView>
    </aside>
  );
}
