import type { VNode } from "preact";
import { buildIdParams, type Schemas } from "../../../../api-client";
import { ActionButton } from "../../components/action-button";
import { api } from "../../platform/api";

const NO_SHOW_TEXTS = {
  counted: "This visit was marked as a no-show, which goes on your record.",
  waived: "This visit was marked as a no-show. It doesn't go on your record.",
  disputed:
    "You disputed this no-show. It's off your record while support looks into it.",
};

/** Says whether the visit takes place, and lets the homeowner confirm it or dispute a no-show. */
export function AttendanceNotice({
  job,
}: {
  job: Schemas["Job"];
}): VNode | null {
  const params = buildIdParams(job.id);

  if (job.cancelledBy) {
    return (
      <p class="notice neutral" role="status">
        {job.cancelledBy === "client" ? "You" : "The business"} cancelled this
        job.
      </p>
    );
  }

  if (job.status === "booked" && job.confirmation === "confirmed") {
    return (
      <p class="notice success" role="status">
        You confirmed this visit.
      </p>
    );
  }

  if (job.status === "booked") {
    return (
      <div class="notice info row">
        <p>Will someone be home?</p>
        <ActionButton
          label="Confirm visit"
          variant="primary"
          action={() =>
            api.POST("/v1/client/jobs/{id}/confirm", {
              ...params,
              body: { slotStart: job.slotStart },
            })
          }
        />
      </div>
    );
  }
  if (job.status !== "no_show" || !job.noShowMark) return null;

  return (
    <div class="notice warning row">
      <p>{NO_SHOW_TEXTS[job.noShowMark]}</p>
      {job.noShowMark !== "disputed" && (
        <ActionButton
          label="Dispute no-show"
          action={() =>
            api.POST("/v1/client/jobs/{id}/dispute-no-show", params)
          }
        />
      )}
    </div>
  );
}
