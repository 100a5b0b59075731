import { ApiError } from "@doorstep/contract/api-error";
import type { Context } from "../../platform/context";
import { matchAny } from "../../platform/database/expressions";
import { authenticateToken, selectActiveSessions } from "../accounts/sessions";
import type { Connection } from "./connection";
import type { Hub } from "./hub";

/** Closes the connections whose session was revoked, and updates the role and business of the rest. */
export async function refreshSessions(
  { db }: Context,
  connections: readonly Connection[],
): Promise<void> {
  const checks = connections.flatMap((connection) =>
    connection.session ? { connection, actor: connection.session.actor } : [],
  );
  if (checks.length === 0) return;

  const sessionIds = checks.map(({ actor }) => actor.sessionId);
  const rows = await selectActiveSessions(db)
    .select(["sessions.id", "expiresAt"])
    .where("sessions.id", "=", matchAny(sessionIds))
    .execute();
  const rowsBySessionId = new Map(rows.map((row) => [row.id, row]));

  for (const { connection, actor } of checks) {
    const row = rowsBySessionId.get(actor.sessionId);
    if (!row) {
      connection.closeWithError(new ApiError("unauthenticated"));
      continue;
    }

    const { role, businessId, expiresAt } = row;
    connection.session = {
      actor: role ? { ...actor, kind: "user", role, businessId } : actor,
      expiresAtMs: expiresAt.getTime(),
    };
  }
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
  await refreshSessions(hub.context, [connection]);
  connection.clearAuthenticationTimer();
  connection.sendFrame({ type: "ready" });
}
