import {
  getNextJobStatus,
  type ProfessionalJobAction,
} from "@doorstep/domain/job-machine";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import type { ReactNode } from "react";
import {
  MutationButton,
  type Confirmation,
} from "../../components/mutation-button";
import { useApi, type Schemas } from "../../platform/runtime";
import { useNow } from "../../platform/server-time";
import type { ButtonProps } from "../../ui/button";
import { describeClientNotice } from "./client-notice";
import { useSetJob } from "./job-queries";
import { parseJobState } from "./job-state";

interface ActionWording {
  label: string;
  confirmation?: Confirmation;
  earlyConfirmation?: Confirmation;
}

const WORDING_BY_ACTION: Record<ProfessionalJobAction, ActionWording> = {
  depart: {
    label: "On my way",
    earlyConfirmation: {
      title: "Set off already?",
      message:
        "This job isn't booked for today. Once you're on the way, it can't be moved.",
      confirmLabel: "Yes, set off now",
      isDestructive: false,
    },
  },
  start: {
    label: "Start",
    earlyConfirmation: {
      title: "Start already?",
      message:
        "This job isn't booked for today. Once it's started, it can't be moved.",
      confirmLabel: "Yes, start now",
      isDestructive: false,
    },
  },
  cancel: {
    label: "Cancel job",
    confirmation: {
      title: "Cancel this job?",
      message: "The time becomes free again.",
      confirmLabel: "Yes, cancel the job",
    },
  },
  report_nobody_home: {
    label: "Nobody home",
    confirmation: {
      title: "Nobody home?",
      message:
        "The job is marked as a no-show, and the time becomes free again.",
      confirmLabel: "Mark as a no-show",
    },
  },
  close_without_charge: {
    label: "Close without charge",
    confirmation: {
      title: "Close without charge?",
      message: "The job is cancelled and the client pays nothing.",
      confirmLabel: "Yes, close the job",
    },
  },
  correct_to_worked: { label: "I did this job" },
  correct_to_absent: {
    label: "I couldn't make it",
    confirmation: {
      title: "You couldn't make it?",
      message:
        "The job counts as cancelled by you, and not as the client's no-show.",
      confirmLabel: "Yes, it was me",
    },
  },
};

/** Leaving `booked` cannot be undone, so `depart` and `start` ask first before the job's day. */
function getConfirmation(
  job: Schemas["JobDetail"],
  action: ProfessionalJobAction,
  now: Date,
): Confirmation | undefined {
  const isEarly =
    job.status === "booked" && differenceInCalendarDays(job.slotStart, now) > 0;
  const { confirmation, earlyConfirmation } = WORDING_BY_ACTION[action];

  if (earlyConfirmation && isEarly) return earlyConfirmation;
  if (confirmation && action === "cancel") {
    const message = `${confirmation.message} ${describeClientNotice(job)}`;

    return { ...confirmation, message };
  }

  return confirmation;
}

interface JobActionButtonProps extends Pick<ButtonProps, "variant"> {
  job: Schemas["JobDetail"];
  action: ProfessionalJobAction;
}

/** Renders nothing while the job's state machine does not allow `action`. */
export function JobActionButton({
  job,
  action,
  variant,
}: JobActionButtonProps): ReactNode {
  const now = useNow();
  const mutation = useApi().useMutation("post", "/v1/jobs/{id}/actions", {
    onSuccess: useSetJob(),
  });

  if (!getNextJobStatus(parseJobState(job), action, now)) return null;

  return (
    <MutationButton
      label={WORDING_BY_ACTION[action].label}
      variant={variant}
      mutation={mutation}
      confirmation={getConfirmation(job, action, now)}
      onPress={() =>
        mutation.mutate({ params: { path: { id: job.id } }, body: { action } })
      }
    />
  );
}
