import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import { goBack } from "../../platform/navigation";
import { Screen } from "../screen";
import type { ScreenHeaderProps } from "../screen-header";
import { DiscardSheet } from "./discard-sheet";
import { SubmitButton } from "./submit-button";
import { useSubmit } from "./use-submit";

interface FormScreenProps<
  Values extends FieldValues,
  Output,
  Result,
> extends ScreenHeaderProps {
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel?: string;
  blockedBy?: string;
  save: (values: Output) => Promise<Result>;
  /** Runs once the screen may be left. Defaults to going back. */
  onSaved?: (result: Result) => void;
  children: ReactNode;
}

/** A screen that edits one form. It pins the submit button, and asks before unsaved changes are lost. */
export function FormScreen<Values extends FieldValues, Output, Result>({
  form,
  submitLabel = "Save",
  blockedBy,
  save,
  onSaved = goBack,
  onBack,
  children,
  ...header
}: FormScreenProps<Values, Output, Result>): ReactNode {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const [saved, setSaved] = useState<{ result: Result } | null>(null);
  const [blockedExit, setBlockedExit] = useState<{
    leaveScreen: () => void;
  } | null>(null);
  const submission = useSubmit(form, async (values) =>
    setSaved({ result: await save(values) }),
  );

  const hasUnsavedChanges = isDirty && !saved;

  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    setBlockedExit({ leaveScreen: () => navigation.dispatch(data.action) }),
  );

  // `onBack` replaces the form within one route, which the navigator's guard does not see.
  const handleBack =
    onBack && hasUnsavedChanges
      ? () => setBlockedExit({ leaveScreen: onBack })
      : onBack;

  // Navigation waits for the render that lifts the guards above.
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (saved) handleSaved(saved.result);
  }, [saved]);

  return (
    <Screen
      {...header}
      onBack={handleBack}
      footer={
        <SubmitButton
          label={submitLabel}
          blockedBy={blockedBy}
          submission={submission}
        />
      }
    >
      {children}
      {blockedExit && (
        <DiscardSheet
          onDiscard={blockedExit.leaveScreen}
          onClose={() => setBlockedExit(null)}
        />
      )}
    </Screen>
  );
}
