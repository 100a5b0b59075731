import type { ReactNode } from "react";
import {
  MutationButton,
  type Confirmation,
} from "../../components/mutation-button";
import { useApi } from "../../platform/runtime";
import type { ButtonProps } from "../../ui/button";
import { useSetBill } from "./use-bill";

const PATH_BY_ACTION = {
  retry: "/v1/jobs/{id}/payment/retry",
  withdraw: "/v1/jobs/{id}/payment/withdraw",
  refund: "/v1/jobs/{id}/payment/refund",
} as const;

interface BillActionButtonProps extends Pick<
  ButtonProps,
  "label" | "variant" | "blockedBy"
> {
  jobId: string;
  action: keyof typeof PATH_BY_ACTION;
  /** Without it, a press performs the action at once. */
  confirmation?: Confirmation;
}

export function BillActionButton({
  jobId,
  action,
  ...button
}: BillActionButtonProps): ReactNode {
  const mutation = useApi().useMutation("post", PATH_BY_ACTION[action], {
    onSuccess: useSetBill(),
  });

  return (
    <MutationButton
      {...button}
      mutation={mutation}
      onPress={() => mutation.mutate({ params: { path: { id: jobId } } })}
    />
  );
}
