import { DELETION_DEADLINE_DAYS } from "@doorstep/domain/deletion";
import { useMutation } from "@tanstack/react-query";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { MutationButton } from "../../components/mutation-button";
import { readData } from "../../platform/http-client";
import { useRuntime, type Runtime } from "../../platform/runtime";
import { endSession } from "../../platform/session";
import { showDeletionReceipt } from "./deletion-receipt";

async function requestDeletion(runtime: Runtime): Promise<void> {
  const request = await readData(runtime.http.POST("/v1/me/deletion-request"));

  showDeletionReceipt(request);
  runtime.services.push.unregisterDevice();
  await endSession(runtime);
}

export function DeleteDataButton({
  ownedBusinessName,
}: {
  ownedBusinessName: string | undefined;
}): ReactNode {
  const runtime = useRuntime();
  const deletion = useMutation({ mutationFn: () => requestDeletion(runtime) });
  const closureText = ownedBusinessName
    ? `Your account and ${ownedBusinessName} close now`
    : "Your account closes now";

  return (
    <MutationButton
      label="Delete my data"
      icon={Trash}
      variant="danger"
      mutation={deletion}
      confirmation={{
        title: "Delete your data?",
        message: `${closureText}, and your data is erased within ${DELETION_DEADLINE_DAYS} days. This can't be undone.`,
        confirmLabel: "Delete permanently",
        cancelLabel: "Keep my account",
      }}
      onPress={deletion.mutate}
    />
  );
}
