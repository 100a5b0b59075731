import type { ReactNode } from "react";
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import { GuardedSheet } from "./guarded-sheet";
import { SubmitButton } from "./submit-button";
import { useSubmit } from "./use-submit";

interface FormSheetProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel?: string;
  save: (values: Output) => Promise<unknown>;
  /** Called after saving, and on dismissal. */
  onClose: () => void;
  children: ReactNode;
}

/** A sheet that edits one short form, and asks before unsaved changes are lost. */
export function FormSheet<Values extends FieldValues, Output>({
  title,
  form,
  submitLabel = "Save",
  save,
  onClose,
  children,
}: FormSheetProps<Values, Output>): ReactNode {
  const { isDirty } = useFormState({ control: form.control });
  const submission = useSubmit(form, async (values) => {
    await save(values);
    onClose();
  });

  return (
    <GuardedSheet
      title={title}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={<SubmitButton label={submitLabel} submission={submission} />}
    >
      {children}
    </GuardedSheet>
  );
}
