import type { JobSegment } from "@doorstep/domain/job-machine";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Wrench from "lucide-react-native/icons/wrench";
import type { ReactNode } from "react";
import { PagedList } from "../../components/paged-list";
import { EmptyState } from "../../ui/empty-state";
import { JobCard } from "./job-card";
import { useJobList } from "./job-queries";

const EMPTY_STATES = {
  upcoming: {
    icon: CalendarCheck,
    title: "Nothing booked yet",
    message: "Booked jobs appear here, soonest first.",
  },
  in_progress: {
    icon: Wrench,
    title: "No job in progress",
    message: "Open an upcoming job and tap On my way when you set off.",
  },
  done: {
    icon: CircleCheck,
    title: "No finished jobs yet",
    message: "Finished jobs appear here, with unpaid ones on top.",
  },
};

export function JobList({ segment }: { segment: JobSegment }): ReactNode {
  return (
    <PagedList
      query={useJobList(segment)}
      renderItem={(job) => <JobCard job={job} />}
      emptyState={<EmptyState {...EMPTY_STATES[segment]} />}
    />
  );
}
