import {
  NO_SHOW_CORRECTION_WINDOW_MS,
  NO_SHOW_DELAY_MS,
} from "@doorstep/domain/job-machine";
import type { NoShowMark } from "@doorstep/domain/no-show-mark";
import { MINUTE_MS, addMilliseconds } from "@doorstep/domain/time";
import type { ReactNode } from "react";
import { useDateFormat } from "../../platform/format/use-format";
import type { Schemas } from "../../platform/runtime";
import { useNow } from "../../platform/server-time";
import { Notice } from "../../ui/notice";

function describeMark(mark: NoShowMark, clientName: string): string {
  switch (mark) {
    case "counted":
      return `It counts as a no-show on ${clientName}'s record.`;
    case "waived":
      return `It doesn't count against ${clientName}, who neither asked for this time nor confirmed it.`;
    case "disputed":
      return `${clientName} disputes the no-show, so it doesn't count against them. Support has been told.`;
  }
}

/** Explains a no-show: how it came about, whom it counts against and how long it can be corrected. */
export function NoShowNotice({
  job,
}: {
  job: Schemas["JobDetail"];
}): ReactNode {
  const now = useNow();
  const { formatDayAndTime } = useDateFormat();
  if (job.noShowAt === null) return null;

  const wasReported = job.timeline.some((event) => event.type === "departed");
  const correctionDeadline = addMilliseconds(
    new Date(job.noShowAt),
    NO_SHOW_CORRECTION_WINDOW_MS,
  );
  const sentences = [
    "The time is free again.",
    job.noShowMark && describeMark(job.noShowMark, job.clientName),
    now < correctionDeadline &&
      `Not what happened? You can put it right until ${formatDayAndTime(correctionDeadline)}.`,
  ];

  return (
    <Notice
      tone="warning"
      title={
        wasReported
          ? "Nobody was home"
          : `Not started within ${NO_SHOW_DELAY_MS / MINUTE_MS} minutes`
      }
      message={sentences.filter(Boolean).join(" ")}
    />
  );
}
