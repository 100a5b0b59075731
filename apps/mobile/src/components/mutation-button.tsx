import { useState, type ReactNode } from "react";
import { Button, type ButtonProps } from "../ui/button";
import { ConfirmSheet } from "../ui/confirm-sheet";
import { ErrorNotice } from "../ui/notice";

/** The part of a React Query mutation that its button needs. */
export interface MutationState {
  isPending: boolean;
  isSuccess: boolean;
  error: { message: string } | null;
  reset: () => void;
}

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Defaults to true. */
  isDestructive?: boolean;
}

interface MutationButtonProps extends ButtonProps {
  mutation: MutationState;
  /** Starts `mutation`. */
  onPress: () => void;
  /** With it, `onPress` runs only once the user has confirmed in a sheet. */
  confirmation?: Confirmation;
}

/** A button that starts a write, and shows its progress and its failure. */
export function MutationButton({
  mutation,
  onPress,
  confirmation,
  ...button
}: MutationButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);

  function openConfirmation(): void {
    if (!mutation.isPending) mutation.reset();
    setIsConfirming(true);
  }

  if (!confirmation) {
    return (
      <>
        <ErrorNotice error={mutation.error} />
        <Button {...button} isBusy={mutation.isPending} onPress={onPress} />
      </>
    );
  }

  return (
    <>
      <Button {...button} onPress={openConfirmation} />
      {isConfirming && !mutation.isSuccess && (
        <ConfirmSheet
          {...confirmation}
          mutation={mutation}
          onConfirm={onPress}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
