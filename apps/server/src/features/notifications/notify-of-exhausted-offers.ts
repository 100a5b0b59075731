import { formatVisitTime } from "@doorstep/domain/visit-time-format";
import { upperFirst } from "es-toolkit";
import type { Row } from "../../platform/database/rows";
import type { Transaction } from "../../platform/database/transaction";
import type { DomainEvent } from "../../platform/tasks/domain-events";
import { getTimeZoneAtPoint } from "../places/time-zones";
import { createNotifications } from "./create-notifications";

/** An open request can still be accepted, so posting it again without withdrawing it could book the job twice. */
function describeNextStep(request: Row<"jobRequests">, locale: string): string {
  if (request.status !== "open")
    return "Post it again with other times to reach more businesses.";

  const timeZone = getTimeZoneAtPoint({
    lat: request.addressLat,
    lng: request.addressLng,
  });
  const windowEnd = formatVisitTime(request.windowEnd, { locale, timeZone });

  return `It stays open until ${windowEnd}. To try other times, withdraw it and post again.`;
}

/** Notifies the client at most once while the request is open, and once when it expires. */
export async function notifyOfExhaustedOffers(
  tx: Transaction,
  { jobRequestId, eventId }: DomainEvent<"request.offers_exhausted">,
  locale: string,
): Promise<void> {
  const request = await tx.db
    .selectFrom("jobRequests")
    .selectAll()
    .where("id", "=", jobRequestId)
    .where("status", "in", ["open", "expired"])
    .executeTakeFirst();
  if (!request) return;

  await createNotifications(tx, [
    {
      accountId: request.clientId,
      sourceId: request.status === "open" ? jobRequestId : eventId,
      kind: "offer",
      title: "No professional has taken your job",
      body: `${upperFirst(request.aiIssue)} · ${describeNextStep(request, locale)}`,
      path: `/requests/${jobRequestId}`,
      jobId: null,
    },
  ]);
}
