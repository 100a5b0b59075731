import type { Interpretation, QuoteInput } from "@doorstep/contract/requests";
import { getJobTypeLabel } from "@doorstep/domain/catalog";
import type { ClientActor } from "@doorstep/domain/permissions";
import { DEFAULT_EST_HOURS } from "@doorstep/domain/quotes";
import { DAY_MS, addMilliseconds } from "@doorstep/domain/time";
import type { Context } from "../../platform/context";
import { createKeyedHash } from "../../platform/keyed-hash";
import { applyPortTimeout } from "../../platform/port-timeout";
import { readPhoto } from "../media/photos";
import { REQUESTABLE_TRADES } from "./catalog";
import { interpreterReplySchema } from "./interpreter-reply";

/** Resolves to null when there is no interpreter, or it fails, times out or replies invalidly. */
async function callInterpreter(
  context: Context,
  { photoIds, description }: QuoteInput,
): Promise<Interpretation | null> {
  const { imageInterpreter } = context.ports;
  if (!imageInterpreter) return null;

  try {
    const photos = await Promise.all(
      photoIds.map((photoId) => readPhoto(context, photoId, "full")),
    );
    const reply = imageInterpreter.interpretJob({
      photos,
      description,
      catalog: REQUESTABLE_TRADES,
    });

    return interpreterReplySchema.parse(await applyPortTimeout(context, reply));
  } catch (error) {
    context.logger.warn({ err: error }, "Image interpreter failed");

    return null;
  }
}

/** Describes the job from the client's own choices alone. */
export function buildClientInterpretation({
  selectedTrade,
  jobTypes = ["general_work"],
}: QuoteInput): Interpretation {
  return {
    trade: selectedTrade,
    issue: getJobTypeLabel(jobTypes[0] ?? "general_work"),
    confidence: 0,
    estHours: DEFAULT_EST_HOURS,
    jobTypes,
  };
}

/** Reuses an earlier answer for the same photos and description, so that posting matches the quote that the client saw. */
export async function interpretRequest(
  context: Context,
  client: ClientActor,
  input: QuoteInput,
): Promise<Interpretation> {
  const inputHash = createKeyedHash(context, [
    input.description,
    ...input.photoIds,
  ]);
  const storedInterpretation = await context.db
    .selectFrom("interpretations")
    .select(["trade", "issue", "confidence", "estHours", "jobTypes"])
    .where("clientId", "=", client.id)
    .where("inputHash", "=", inputHash)
    .executeTakeFirst();
  if (storedInterpretation) return storedInterpretation;

  const interpretation = await callInterpreter(context, input);
  if (!interpretation) return buildClientInterpretation(input);

  const expiresAt = addMilliseconds(context.ports.clock.getNow(), DAY_MS);
  await context.db
    .insertInto("interpretations")
    .values({ ...interpretation, clientId: client.id, inputHash, expiresAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  return interpretation;
}

export async function deleteExpiredInterpretations({
  db,
  ports,
}: Context): Promise<void> {
  await db
    .deleteFrom("interpretations")
    .where("expiresAt", "<=", ports.clock.getNow())
    .execute();
}
