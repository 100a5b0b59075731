import Repeat from "lucide-react-native/icons/repeat";
import type { ReactNode } from "react";
import { MutationButton } from "../../components/mutation-button";
import { useIsOwner } from "../../platform/account";
import { useApi, type Schemas } from "../../platform/runtime";
import { Card } from "../../ui/card";
import { Icon } from "../../ui/icon";
import { Row } from "../../ui/layout";
import { Text } from "../../ui/text";
import { describeClientNotice } from "../jobs/client-notice";
import { useSetJob } from "../jobs/job-queries";
import { SeriesConflicts } from "./series-conflicts";
import { formatInterval } from "./series-interval";

function SkipVisitButton({ job }: { job: Schemas["JobDetail"] }): ReactNode {
  const cancelJob = useApi().useMutation("post", "/v1/jobs/{id}/actions", {
    onSuccess: useSetJob(),
  });

  return (
    <MutationButton
      label="Skip this visit"
      variant="secondary"
      fill
      mutation={cancelJob}
      confirmation={{
        title: "Skip this visit?",
        message: `This visit is cancelled and its time becomes free. The other visits stay. ${describeClientNotice(job)}`,
        confirmLabel: "Yes, skip it",
      }}
      onPress={() =>
        cancelJob.mutate({
          params: { path: { id: job.id } },
          body: { action: "cancel" },
        })
      }
    />
  );
}

function EndSeriesButton({ job }: { job: Schemas["JobDetail"] }): ReactNode {
  const endSeries = useApi().useMutation("post", "/v1/jobs/{id}/end-series", {
    onSuccess: useSetJob(),
  });

  return (
    <MutationButton
      label="End series"
      variant="danger"
      fill
      mutation={endSeries}
      confirmation={{
        title: "End the series?",
        message: `This visit stays as it is. The upcoming visits after it are removed, and no more are booked. ${describeClientNotice(job)}`,
        confirmLabel: "Yes, end the series",
      }}
      onPress={() => endSeries.mutate({ params: { path: { id: job.id } } })}
    />
  );
}

export function SeriesCard({ job }: { job: Schemas["JobDetail"] }): ReactNode {
  const isOwner = useIsOwner();
  const isBooked = job.status === "booked";
  if (job.seriesIntervalWeeks === null) return null;

  return (
    <Card>
      <Row gap="md">
        <Icon glyph={Repeat} size={22} />
        <Text variant="strong" fill>
          {formatInterval(job.seriesIntervalWeeks)}
        </Text>
      </Row>
      {isOwner && <SeriesConflicts jobId={job.id} />}
      {(isBooked || isOwner) && (
        <Row wrap>
          {isBooked && <SkipVisitButton job={job} />}
          {isOwner && <EndSeriesButton job={job} />}
        </Row>
      )}
    </Card>
  );
}
