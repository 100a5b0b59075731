import type { ReactNode } from "react";
import { ConfirmSheet } from "../../ui/confirm-sheet";
import { useSignOut } from "./use-sign-out";

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactNode {
  const signOut = useSignOut();

  return (
    <ConfirmSheet
      title="Sign out?"
      message="This phone stops getting your notifications, and messages that are still queued won't be sent."
      confirmLabel="Sign out"
      cancelLabel="Stay signed in"
      mutation={signOut}
      onConfirm={() => signOut.mutate()}
      onClose={onClose}
    />
  );
}
