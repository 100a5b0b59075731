import { useState, type ReactNode } from "react";
import { VisitListSheet } from "../../components/visit-list-sheet";
import { formatCount } from "../../platform/format/count";
import type { Schemas } from "../../platform/runtime";
import { Button } from "../../ui/button";
import { Row } from "../../ui/layout";
import { Notice } from "../../ui/notice";
import { useUnmovedBookings } from "./use-unmoved-bookings";

const CAUSE_TEXTS = {
  time_off: "in this time off",
  weekly_hours: "outside these hours",
};

/** The bookings that a saved change conflicts with. */
export interface Conflicts {
  cause: keyof typeof CAUSE_TEXTS;
  bookings: Schemas["Booking"][];
  /** Set when `cause` is `time_off`. */
  timeOffId?: string;
}

export function ConflictsNotice({
  cause,
  bookings,
  onDismiss,
}: Conflicts & { onDismiss: () => void }): ReactNode {
  const [isReviewing, setIsReviewing] = useState(false);
  const unmovedBookings = useUnmovedBookings(bookings);
  if (unmovedBookings.length === 0) return null;

  return (
    <Notice
      tone="warning"
      title={`${formatCount(unmovedBookings.length, "booking falls", "bookings fall")} ${CAUSE_TEXTS[cause]}`}
      message="The change is saved. Nothing was cancelled."
    >
      <Row>
        <Button label="Dismiss" variant="quiet" fill onPress={onDismiss} />
        <Button
          label="Review"
          variant="quiet"
          fill
          onPress={() => setIsReviewing(true)}
        />
      </Row>
      {isReviewing && (
        <VisitListSheet
          title="Still booked"
          message="Open a job if you want to move it."
          visits={unmovedBookings}
          onClose={() => setIsReviewing(false)}
        />
      )}
    </Notice>
  );
}
