import type { JobStatus } from "@doorstep/domain/job-machine";
import type { ReactNode } from "react";
import { JobSummary } from "../../components/job-summary";
import { PhotoGallery } from "../../components/photos/photo-gallery";
import { QueryScreen } from "../../components/query-view";
import { Screen } from "../../components/screen";
import { TimeZoneNote } from "../../components/time-zone-note";
import { useRouteId } from "../../platform/navigation";
import type { Schemas } from "../../platform/runtime";
import { useNow } from "../../platform/server-time";
import { Column } from "../../ui/layout";
import { Section } from "../../ui/section";
import { Text } from "../../ui/text";
import { OpenChatButton } from "../chat/open-chat-button";
import { ContactSection } from "../own-jobs/contact-section";
import { BillSection } from "../payments/bill-section";
import { useBill } from "../payments/use-bill";
import { RatingSection } from "../ratings/rating-section";
import { useJobRatings } from "../ratings/use-job-ratings";
import { useTeam } from "../team/use-team";
import { FurtherVisitsSection } from "./further-visits-section";
import { JobActionButton } from "./job-action-button";
import { JobBooking } from "./job-booking";
import { JobNotice } from "./job-notice";
import { JobPriceAndStatus } from "./job-price";
import { useJob } from "./job-queries";
import { JobTimeline } from "./job-timeline";
import { renderNextStep } from "./next-step";

/** Once work has started, the bill matters more than the time and the address. */
const BILL_FIRST_STATUSES: readonly JobStatus[] = [
  "in_progress",
  "completed",
  "paid",
];

function JobDetails({ job }: { job: Schemas["JobDetail"] }): ReactNode {
  return (
    <>
      <Column>
        <JobBooking job={job} />
        <TimeZoneNote />
        {job.offerId !== null && (
          <OpenChatButton
            offerId={job.offerId}
            label={`Message ${job.clientName}`}
          />
        )}
      </Column>
      <ContactSection job={job} />
      {job.description !== "" && (
        <Section title="The job">
          <Text selectable>{job.description}</Text>
          <PhotoGallery urls={job.photoUrls} />
        </Section>
      )}
    </>
  );
}

function JobContent({ job }: { job: Schemas["JobDetail"] }): ReactNode {
  const now = useNow();
  const isBillFirst = BILL_FIRST_STATUSES.includes(job.status);

  return (
    <Screen title="Job" footer={renderNextStep(job, now)}>
      <Column>
        <JobSummary {...job} isLarge />
        <JobPriceAndStatus job={job} />
        <JobNotice job={job} />
      </Column>
      <RatingSection job={job} />
      {!isBillFirst && <JobDetails job={job} />}
      <BillSection job={job} />
      {isBillFirst && <JobDetails job={job} />}
      <FurtherVisitsSection job={job} />
      <JobTimeline timeline={job.timeline} />
      <Column gap="none">
        <JobActionButton
          job={job}
          action="close_without_charge"
          variant="danger"
        />
        <JobActionButton job={job} action="cancel" variant="danger" />
      </Column>
    </Screen>
  );
}

export function JobScreen(): ReactNode {
  const jobId = useRouteId();

  // The sections' queries start here, so that they load beside the job and not after it.
  useBill(jobId);
  useJobRatings(jobId);
  useTeam();

  return (
    <QueryScreen title="Job" query={useJob(jobId)}>
      {(job) => <JobContent job={job} />}
    </QueryScreen>
  );
}
