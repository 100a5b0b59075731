import type { Actor } from "@doorstep/domain/permissions";
import DataLoader from "dataloader";
import { sql } from "kysely";
import type { Database } from "../../platform/database/connection";
import {
  precompileQuery,
  type BindParameter,
} from "../../platform/database/precompile-query";

export interface ActiveSession {
  actor: Actor;
  expiresAtMs: number;
}

type SessionLoader = DataLoader<string, ActiveSession | undefined>;

const loadersByDatabase = new WeakMap<Database, SessionLoader>();

const selectActiveSessions = precompileQuery(
  (db, bindParameter: BindParameter<{ sessionIds: readonly string[] }>) =>
    db
      .selectFrom("sessions")
      .leftJoin("users", "users.id", "sessions.accountId")
      .leftJoin("clients", "clients.id", "sessions.accountId")
      .select([
        "sessions.id as sessionId",
        "sessions.accountId as id",
        "sessions.expiresAt",
        "users.role",
        "users.businessId",
      ])
      // The subquery hides the array's length, for which PostgreSQL would otherwise plan each execution.
      .where(
        sql<boolean>`sessions.id = any((select ${bindParameter("sessionIds")}::uuid[])::uuid[])`,
      )
      .where("users.disabledAt", "is", null)
      .where("clients.disabledAt", "is", null),
);

async function loadSessions(
  db: Database,
  sessionIds: readonly string[],
): Promise<(ActiveSession | undefined)[]> {
  const rows = await selectActiveSessions(db, { sessionIds });
  const sessionsById = new Map<string, ActiveSession>();

  for (const { id, sessionId, role, businessId, expiresAt } of rows)
    sessionsById.set(sessionId, {
      actor: role
        ? { kind: "user", id, sessionId, role, businessId }
        : { kind: "client", id, sessionId },
      expiresAtMs: expiresAt.getTime(),
    });

  return sessionIds.map((sessionId) => sessionsById.get(sessionId));
}

/** Lookups of one event loop iteration share a query. Nothing is cached, so a revocation takes effect at once. */
function createLoader(db: Database): SessionLoader {
  return new DataLoader((sessionIds) => loadSessions(db, sessionIds), {
    cache: false,
    batchScheduleFn: setImmediate,
  });
}

/** Resolves to undefined if the session was revoked or its account is disabled. */
export function findActiveSession(
  db: Database,
  sessionId: string,
): Promise<ActiveSession | undefined> {
  const loader = loadersByDatabase.get(db) ?? createLoader(db);
  loadersByDatabase.set(db, loader);

  return loader.load(sessionId);
}
