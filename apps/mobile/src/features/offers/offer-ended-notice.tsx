import { ApiError, type ErrorCode } from "@doorstep/contract/api-error";
import type { OfferStatus } from "@doorstep/domain/offer-machine";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "../../ui/button";
import { Notice } from "../../ui/notice";

interface OfferEndedNoticeProps {
  status: Exclude<OfferStatus, "pending">;
  jobId: string | null;
}

/** Replaces Accept once an offer is no longer pending. */
export function OfferEndedNotice({
  status,
  jobId,
}: OfferEndedNoticeProps): ReactNode {
  const errorCode: ErrorCode = `offer_${status}`;

  return (
    <>
      <Notice
        tone={jobId ? "success" : "warning"}
        title={new ApiError(errorCode).message}
      />
      {jobId ? (
        <Button
          label="Open job"
          onPress={() => router.replace(`/jobs/${jobId}`)}
        />
      ) : (
        <Button
          label="See other offers"
          variant="secondary"
          onPress={() => router.dismissTo("/")}
        />
      )}
    </>
  );
}
