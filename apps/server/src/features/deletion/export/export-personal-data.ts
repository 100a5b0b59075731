import { isProfessional, type Actor } from "@doorstep/domain/permissions";
import { HOUR_MS } from "@doorstep/domain/time";
import type { Context } from "../../../platform/context";
import type { Database } from "../../../platform/database/connection";
import { readSnapshot } from "../../../platform/database/transaction";
import { consumeRateLimit, type RateLimit } from "../../../platform/rate-limit";
import {
  loadActivitySections,
  loadClientSections,
  loadUserSections,
} from "./account-sections";
import { loadBusinessSections } from "./business-sections";
import { loadJobSections } from "./job-sections";

const EXPORT_LIMIT: RateLimit = {
  name: "personal_data_exports",
  maxCount: 10,
  windowMs: HOUR_MS,
};

/** Every section names its columns, so that a new column is never exported by accident. */
async function loadSections(
  db: Database,
  actor: Actor,
  now: Date,
): Promise<object> {
  const ownsBusiness = isProfessional(actor) && actor.role === "owner";
  const canHaveJobs = isProfessional(actor) || actor.kind === "client";

  return {
    exportedAt: now,
    ...(actor.kind === "client"
      ? await loadClientSections(db, actor.id)
      : await loadUserSections(db, actor.id)),
    ...(ownsBusiness && (await loadBusinessSections(db, actor.businessId))),
    ...(canHaveJobs && (await loadJobSections(db, actor, now))),
    ...(await loadActivitySections(db, actor.id)),
  };
}

/** Returns the actor's data as an indented JSON document, read from one snapshot. */
export async function exportPersonalData(
  context: Context,
  actor: Actor,
): Promise<Buffer> {
  await consumeRateLimit(context, EXPORT_LIMIT, actor.id);

  const now = context.ports.clock.getNow();
  const sections = await readSnapshot(context, (db) =>
    loadSections(db, actor, now),
  );

  return Buffer.from(JSON.stringify(sections, null, 2));
}
