import { router } from "expo-router";
import type { ReactNode } from "react";
import { formatCount } from "../../platform/format/count";
import { useDateFormat } from "../../platform/format/use-format";
import { useApi } from "../../platform/runtime";
import { Chip } from "../../ui/chips";
import { Row } from "../../ui/layout";
import { Notice } from "../../ui/notice";

/** Links to the series' other visits that could not get their slot. */
export function SeriesConflicts({ jobId }: { jobId: string }): ReactNode {
  const { formatDay } = useDateFormat();
  const { data } = useApi().useQuery("get", "/v1/jobs/{id}/series-conflicts", {
    params: { path: { id: jobId } },
  });
  if (!data?.jobs.length) return null;

  return (
    <Notice
      tone="warning"
      title={`${formatCount(data.jobs.length, "other visit clashes", "other visits clash")} with the calendar`}
      message="Open a visit to move it, skip it or give it to someone else."
    >
      <Row wrap>
        {data.jobs.map(({ id, slotStart }) => (
          <Chip
            key={id}
            label={formatDay(slotStart)}
            onPress={() => router.push(`/jobs/${id}`)}
          />
        ))}
      </Row>
    </Notice>
  );
}
