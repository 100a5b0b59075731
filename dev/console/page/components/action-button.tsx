import type { VNode } from "preact";
import { useAction } from "../platform/queries";
import { ErrorNotice } from "./error-notice";

interface ActionButtonProps {
  label: string;
  action: () => Promise<unknown>;
  variant?: "primary" | "secondary" | "danger";
  /** A question that must be answered with OK first. */
  confirmation?: string;
}

export function ActionButton({
  label,
  action,
  variant = "secondary",
  confirmation,
}: ActionButtonProps): VNode {
  const { isPending, error, runAction } = useAction();

  function handleClick(): void {
    if (!confirmation || confirm(confirmation)) runAction(action);
  }

  return (
    <>
      <button
        type="button"
        class={`button ${variant}`}
        disabled={isPending}
        onClick={handleClick}
      >
        {label}
      </button>
      <ErrorNotice error={error} />
    </>
  );
}
