import { ApiError } from "@doorstep/contract/api-error";
import type { Context } from "../../platform/context";
import { findActiveSession } from "../accounts/find-active-session";
import { authenticateToken } from "../accounts/sessions";
import type { Connection } from "./connection";
import type { Hub } from "./hub";

async function refreshSession(
  { db }: Context,
  connection: Connection,
): Promise<void> {
  if (!connection.session) return;

  const session = await findActiveSession(
    db,
    connection.session.actor.sessionId,
  );
  if (session) connection.session = session;
  else connection.closeWithError(new ApiError("unauthenticated"));
}

/** Closes the connections whose session was revoked, and updates the role and business of the rest. */
export async function refreshSessions(
  context: Context,
  connections: readonly Connection[],
): Promise<void> {
  await Promise.all(
    connections.map((connection) => refreshSession(context, connection)),
  );
}

export async function authenticateConnection(
  hub: Hub,
  connection: Connection,
  token: string,
): Promise<void> {
  const actor = await authenticateToken(hub.context, token);
  if (!connection.isOpen()) return;

  connection.session = { actor, expiresAtMs: Infinity };
  hub.subscribeConnection(connection, actor.id);

  // Reads the expiry, and catches a revocation that was announced before the subscription.
  await refreshSession(hub.context, connection);
  connection.clearAuthenticationTimer();
  connection.sendFrame({ type: "ready" });
}
