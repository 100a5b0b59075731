import { ApiError } from "@doorstep/contract/api-error";
import type { VNode } from "preact";

export function ErrorNotice({ error }: { error: unknown }): VNode | null {
  if (!error) return null;

  return (
    <p class="notice danger" role="alert">
      {error instanceof ApiError
        ? error.message
        : "Can't reach Doorstep. Check that npm run dev is running, then try again."}
    </p>
  );
}
