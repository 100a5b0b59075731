import { router } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Clock from "lucide-react-native/icons/clock";
import UserRound from "lucide-react-native/icons/user-round";
import type { ReactNode } from "react";
import { JobSummary } from "../../components/job-summary";
import { useAccount } from "../../platform/account";
import { useDateFormat } from "../../platform/format/use-format";
import type { Schemas } from "../../platform/runtime";
import { useNow } from "../../platform/server-time";
import { Card } from "../../ui/card";
import { DetailLine } from "../../ui/detail-line";
import { Column } from "../../ui/layout";
import { JobPriceAndStatus } from "./job-price";

export function JobCard({ job }: { job: Schemas["Job"] }): ReactNode {
  const { user } = useAccount();
  const now = useNow();
  const { formatPeriod, formatDayAndTime } = useDateFormat();
  const nextVisitStart = job.furtherVisitStarts.find(
    (start) => new Date(start) > now,
  );

  return (
    <Card onPress={() => router.push(`/jobs/${job.id}`)}>
      <JobSummary {...job} />
      <Column gap="xs">
        <DetailLine
          icon={Clock}
          color="text"
          text={formatPeriod(job.slotStart, job.slotEnd)}
        />
        {nextVisitStart && (
          <DetailLine
            icon={CalendarDays}
            color="text"
            text={`${job.status === "in_progress" ? "Next visit" : "Then"}: ${formatDayAndTime(nextVisitStart)}`}
          />
        )}
        {job.windowStart !== null && job.windowEnd !== null && (
          <DetailLine
            icon={CalendarClock}
            text={`Asked for: ${formatPeriod(job.windowStart, job.windowEnd)}`}
          />
        )}
        {job.assigneeId !== user.id && (
          <DetailLine icon={UserRound} text={job.assigneeName} />
        )}
      </Column>
      <JobPriceAndStatus job={job} />
    </Card>
  );
}
