import type { ReactNode } from "react";
import type { ScreenHeaderProps } from "../../components/screen-header";

/** Shows one of the business's forms as a step of onboarding. */
export interface OnboardingStep extends ScreenHeaderProps {
  /** Shown above the fields. */
  intro: ReactNode;
  submitLabel: string;
  onSaved: () => void;
}

export interface BusinessFormProps {
  step?: OnboardingStep;
}
