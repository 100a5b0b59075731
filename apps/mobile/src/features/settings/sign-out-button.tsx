import { router } from "expo-router";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactNode } from "react";
import { MutationButton } from "../../components/mutation-button";
import { useAccount } from "../../platform/account";
import { Button } from "../../ui/button";
import { Sheet } from "../../ui/sheet";
import { Text } from "../../ui/text";
import { useSignOut } from "./use-sign-out";

/** Also links to Delete my data, because Settings opens only after onboarding. */
function OnboardingSignOutSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  const { user } = useAccount();
  const signOut = useSignOut();

  function openDeleteData(): void {
    onClose();
    router.push("/delete-data");
  }

  return (
    <Sheet
      title="Sign out?"
      onClose={onClose}
      footer={
        <>
          <MutationButton
            label="Sign out"
            mutation={signOut}
            onPress={signOut.mutate}
          />
          <Button
            label="Delete my data"
            icon={Trash}
            variant="danger"
            onPress={openDeleteData}
          />
        </>
      }
    >
      <Text color="muted">
        Sign in again with {user.email} to continue where you left off. Not
        coming back? You can delete your data.
      </Text>
    </Sheet>
  );
}

export function SignOutButton(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label="Sign out"
        variant="quiet"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <OnboardingSignOutSheet onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
