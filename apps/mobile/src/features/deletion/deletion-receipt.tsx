import { getDeletionDeadline } from "@doorstep/domain/deletion";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { create } from "zustand";
import { Screen } from "../../components/screen";
import { useLocale } from "../../platform/format/use-format";
import type { Schemas } from "../../platform/runtime";
import { Button } from "../../ui/button";
import { EmptyState } from "../../ui/empty-state";

type DeletionRequest = Schemas["DeletionRequest"];

/** A store and not component state, because ending the session remounts every screen. */
const useReceiptStore = create<{ request: DeletionRequest | null }>(() => ({
  request: null,
}));

export function showDeletionReceipt(request: DeletionRequest): void {
  useReceiptStore.setState({ request });
}

function closeReceipt(): void {
  useReceiptStore.setState({ request: null });
}

/**
 * Confirms a deletion request before `children` are shown.
 * It is not a sheet, because iOS cannot present a Modal while the confirmation's Modal closes.
 */
export function DeletionReceiptGate({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const request = useReceiptStore((state) => state.request);
  const locale = useLocale();
  if (!request) return children;

  const deadlineText = getDeletionDeadline(
    new Date(request.requestedAt),
  ).toLocaleDateString(locale, { month: "long", day: "numeric" });

  return (
    <Screen
      title="Doorstep"
      onBack={null}
      footer={<Button label="Done" onPress={closeReceipt} />}
    >
      <EmptyState
        icon={CircleCheck}
        tone="success"
        title="Your account is closed"
        message={`Your data will be erased by ${deadlineText}. After that, you can start again with the same e-mail address.`}
      />
    </Screen>
  );
}
