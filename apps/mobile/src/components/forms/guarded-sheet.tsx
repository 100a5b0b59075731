import { useState, type ComponentProps, type ReactNode } from "react";
import { Sheet } from "../../ui/sheet";
import { DiscardSheet } from "./discard-sheet";

/** A sheet that asks before it is dismissed with unsaved changes. */
export function GuardedSheet({
  hasUnsavedChanges,
  onClose,
  children,
  ...sheet
}: ComponentProps<typeof Sheet> & { hasUnsavedChanges: boolean }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Sheet
      {...sheet}
      onClose={hasUnsavedChanges ? () => setIsConfirming(true) : onClose}
    >
      {children}
      {isConfirming && (
        <DiscardSheet
          onDiscard={onClose}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Sheet>
  );
}
