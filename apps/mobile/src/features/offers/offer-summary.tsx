import { upperFirst } from "es-toolkit/string";
import type { ReactNode } from "react";
import { JobSummary } from "../../components/job-summary";
import type { Schemas } from "../../platform/runtime";

export function OfferSummary({
  offer,
  ...props
}: {
  offer: Schemas["Offer"];
  isLarge?: boolean;
  trailing?: ReactNode;
}): ReactNode {
  const { trade, distanceKm, jobRequest } = offer;

  return (
    <JobSummary
      {...props}
      title={upperFirst(jobRequest.aiIssue)}
      trade={trade}
      clientName={jobRequest.clientFirstName}
      distanceKm={distanceKm}
    />
  );
}
