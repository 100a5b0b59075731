import { useState, type ReactNode } from "react";
import { useAccount } from "../../platform/account";
import type { Schemas } from "../../platform/runtime";
import { DetailsScreen } from "../business/details-screen";
import { ServiceAreaScreen } from "../business/service-area-screen";
import { TradesScreen } from "../business/trades-screen";
import { SignOutButton } from "../settings/sign-out-button";
import { InvitationGate } from "../team/invitation-gate";
import { FirstPricesScreen } from "./first-prices-screen";
import { StepIntro } from "./step-intro";

const STEPS = [
  {
    title: "Your business",
    message: "Welcome to Doorstep. Four short steps, and jobs can find you.",
    StepScreen: DetailsScreen,
  },
  {
    title: "Trades",
    message: "What kind of work do you do? Choose all that apply.",
    StepScreen: TradesScreen,
  },
  {
    title: "Service area",
    message: "Where do you start from, and how far will you drive?",
    StepScreen: ServiceAreaScreen,
  },
  {
    title: "First prices",
    message: "Clients see a range from your prices before they post a job.",
    StepScreen: FirstPricesScreen,
  },
] as const;

/** Each step saves to the server, so the account determines where to resume after a restart. */
function countSavedSteps({ business }: Schemas["Account"]): number {
  if (!business) return 0;
  if (business.trades.length === 0) return 1;

  return business.centerLat === null ? 2 : 3;
}

function OnboardingSteps(): ReactNode {
  const savedStepCount = countSavedSteps(useAccount());
  const [requestedIndex, setRequestedIndex] = useState(STEPS.length - 1);

  // No step beyond the first unsaved one opens, so onboarding resumes there.
  const stepIndex = Math.min(requestedIndex, savedStepCount);
  const { title, message, StepScreen } = STEPS[stepIndex] ?? STEPS[0];

  return (
    <StepScreen
      step={{
        title,
        subtitle: `Step ${stepIndex + 1} of ${STEPS.length}`,
        actions: <SignOutButton />,
        intro: (
          <StepIntro
            stepIndex={stepIndex}
            stepCount={STEPS.length}
            message={message}
          />
        ),
        submitLabel: "Continue",
        onBack: stepIndex > 0 ? () => setRequestedIndex(stepIndex - 1) : null,
        onSaved: () => setRequestedIndex(stepIndex + 1),
      }}
    />
  );
}

export function OnboardingScreen(): ReactNode {
  return (
    <InvitationGate>
      <OnboardingSteps />
    </InvitationGate>
  );
}
