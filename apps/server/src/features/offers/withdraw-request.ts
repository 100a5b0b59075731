import { ApiError } from "@doorstep/contract/api-error";
import type { ClientJobRequest } from "@doorstep/contract/requests";
import type { ClientActor } from "@doorstep/domain/permissions";
import type { Context } from "../../platform/context";
import {
  runTransaction,
  type Transaction,
} from "../../platform/database/transaction";
import { getClientRequest } from "../requests/client-requests";
import { closeRequest, lockRequest } from "../requests/requests";
import { endPendingOffers } from "./offers";

/** Withdraws the request and expires its offers. Does nothing if the request is not open. */
export async function withdrawOpenRequest(
  tx: Transaction,
  requestId: string,
): Promise<void> {
  const request = await closeRequest(tx, requestId, "withdrawn");
  if (request)
    await endPendingOffers(tx, requestId, {
      status: "expired",
      expiryCause: "request_withdrawn",
    });
}

export async function withdrawRequest(
  context: Context,
  client: ClientActor,
  requestId: string,
): Promise<ClientJobRequest> {
  await runTransaction(context, async (tx) => {
    const request = await lockRequest(tx, requestId);
    if (request?.clientId !== client.id) throw new ApiError("not_found");
    if (request.status === "booked") throw new ApiError("request_booked");

    await withdrawOpenRequest(tx, requestId);
  });

  return getClientRequest(context, client, requestId);
}
