import type { VNode } from "preact";
import type { PaymentOutcome } from "../../../fakes/fake-payment-provider";
import type { ToolState } from "../../tool-contract";
import { ActionButton } from "../components/action-button";
import { ErrorNotice } from "../components/error-notice";
import { useAction } from "../platform/queries";
import { callTool } from "../platform/tool-client";

const OUTCOME_LABELS: Record<PaymentOutcome, string> = {
  succeed: "Succeeds",
  fail: "Fails",
  timeout: "Times out",
  client_action: "Asks bank",
};

export function PaymentTool({ state }: { state: ToolState }): VNode {
  const { error, runAction } = useAction();

  return (
    <section class="stack tight">
      <h3>Next payment</h3>
      <div class="row">
        {Object.entries(OUTCOME_LABELS).map(([outcome, label]) => (
          <button
            key={outcome}
            class="chip"
            aria-pressed={outcome === state.nextPaymentOutcome}
            onClick={() =>
              runAction(() => callTool("payments/next-outcome", { outcome }))
            }
          >
            {label}
          </button>
        ))}
      </div>
      <ErrorNotice error={error} />
      {state.hasChargeAwaitingBank && (
        <ActionButton
          label="Confirm at the bank"
          variant="primary"
          action={() => callTool("payments/confirm", {})}
        />
      )}
    </section>
  );
}
