import type { Schemas } from "../../platform/runtime";

/** Describes whether the client is notified of a change to the job automatically. */
export function describeClientNotice({
  clientName,
  canNotifyClient,
}: Schemas["JobDetail"]): string {
  return canNotifyClient
    ? `We'll tell ${clientName}.`
    : `Tell ${clientName} yourself: they get no e-mail from Doorstep.`;
}
