import type { Session } from "@doorstep/contract/accounts";
import { ApiError } from "@doorstep/contract/api-error";
import type { Actor } from "@doorstep/domain/permissions";
import { addMilliseconds, DAY_MS } from "@doorstep/domain/time";
import type { Context } from "../../platform/context";
import {
  runTransaction,
  type Transaction,
} from "../../platform/database/transaction";
import { findActiveSession } from "./find-active-session";
import { readSessionId, signSessionToken } from "./session-tokens";

const SESSION_LIFETIME_MS = 90 * DAY_MS;

export async function createSession(
  { db, ports, settings }: Context,
  accountId: string,
): Promise<Session> {
  const expiresAt = addMilliseconds(ports.clock.getNow(), SESSION_LIFETIME_MS);
  const session = await db
    .insertInto("sessions")
    .values({ accountId, expiresAt })
    .returningAll()
    .executeTakeFirstOrThrow();

  return {
    token: await signSessionToken(settings.sessionSecret, session),
    userId: accountId,
  };
}

/** Checks the signature of `token` and that its session still exists, so that revocation is immediate. */
export async function authenticateToken(
  { db, ports, settings }: Context,
  token: string,
): Promise<Actor> {
  const sessionId = await readSessionId(
    settings.sessionSecret,
    token,
    ports.clock.getNow(),
  );
  const session = sessionId && (await findActiveSession(db, sessionId));
  if (!session) throw new ApiError("unauthenticated");

  return session.actor;
}

export function signOut(context: Context, actor: Actor): Promise<void> {
  return runTransaction(context, async (tx) => {
    await tx.db
      .deleteFrom("sessions")
      .where("id", "=", actor.sessionId)
      .execute();
    tx.announceChange({ topic: "account", id: actor.id });
  });
}

export async function revokeSessions(
  tx: Transaction,
  accountId: string,
): Promise<void> {
  await tx.db
    .deleteFrom("sessions")
    .where("accountId", "=", accountId)
    .execute();
  tx.announceChange({ topic: "account", id: accountId });
}

export async function deleteExpiredSessions({
  db,
  ports,
}: Context): Promise<void> {
  await db
    .deleteFrom("sessions")
    .where("expiresAt", "<=", ports.clock.getNow())
    .execute();
}
