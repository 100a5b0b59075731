import type { ReactNode } from "react";
import { Button, type ButtonProps } from "../../ui/button";
import { ErrorNotice } from "../../ui/notice";
import type { Submission } from "./use-submit";

/** A form's main button, with the failure that belongs to no field above it. */
export function SubmitButton({
  submission,
  ...button
}: ButtonProps & { submission: Submission }): ReactNode {
  return (
    <>
      <ErrorNotice error={submission.error} />
      <Button
        {...button}
        isBusy={submission.isPending}
        onPress={submission.submit}
      />
    </>
  );
}
