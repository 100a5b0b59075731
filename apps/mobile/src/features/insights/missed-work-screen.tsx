import type { ReactNode } from "react";
import { QueryView } from "../../components/query-view";
import { Screen } from "../../components/screen";
import { useApi } from "../../platform/runtime";
import { MissedWork } from "./missed-work";

export function MissedWorkScreen(): ReactNode {
  const query = useApi().useQuery("get", "/v1/insights/missed-work");

  return (
    <Screen title="Work you missed">
      <QueryView query={query} skeletonCardCount={2}>
        {(missedWork) => <MissedWork missedWork={missedWork} />}
      </QueryView>
    </Screen>
  );
}
