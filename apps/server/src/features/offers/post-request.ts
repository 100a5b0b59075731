import type {
  ClientJobRequest,
  PostRequestInput,
} from "@doorstep/contract/requests";
import type { ClientActor } from "@doorstep/domain/permissions";
import { sql } from "kysely";
import type { Context } from "../../platform/context";
import type { Database } from "../../platform/database/connection";
import { runTransaction } from "../../platform/database/transaction";
import { findMatches } from "../matching/find-matches";
import { getClientRequest } from "../requests/client-requests";
import { draftRequest } from "../requests/draft-request";
import { insertRequest } from "../requests/requests";
import { insertOffers } from "./insert-offers";

/** Every posting transaction holds this advisory lock in shared mode. */
const POSTING_LOCK_KEY = sql`hashtext('post_request')`;

/** Resolves once every request that is being posted has committed, and so is visible. */
export async function waitForPendingPosts(db: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock(${POSTING_LOCK_KEY})`.execute(db);
}

/** Stores the request and its offers in one transaction. Repeating an `id` returns the stored request. */
export async function postRequest(
  context: Context,
  client: ClientActor,
  input: PostRequestInput,
): Promise<ClientJobRequest> {
  const draft = await draftRequest(context, client, input);
  const { id = crypto.randomUUID(), addressText, cardToken } = input;

  await runTransaction(context, async (tx) => {
    await sql`select pg_advisory_xact_lock_shared(${POSTING_LOCK_KEY})`.execute(
      tx.db,
    );

    const request = await insertRequest(tx, {
      ...draft,
      id,
      addressText,
      cardToken,
    });
    if (request)
      await insertOffers(
        tx,
        request,
        await findMatches(tx.db, request, tx.now),
      );
  });

  return getClientRequest(context, client, id);
}
