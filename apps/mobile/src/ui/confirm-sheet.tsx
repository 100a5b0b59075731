import type { ReactNode } from "react";
import { Button } from "./button";
import { ErrorNotice } from "./notice";
import { Sheet } from "./sheet";
import { Text } from "./text";

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The state of the write that `onConfirm` starts. */
  mutation?: { isPending: boolean; error: { message: string } | null };
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = "Go back",
  isDestructive = true,
  mutation,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={mutation?.error} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? "destructive" : "primary"}
            isBusy={mutation?.isPending}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="quiet" onPress={onClose} />
        </>
      }
    >
      <Text color="muted">{message}</Text>
    </Sheet>
  );
}
