import type { VerifyCodeInput } from "@doorstep/contract/accounts";
import { ApiError } from "@doorstep/contract/api-error";
import { DAY_MS, MINUTE_MS, addMilliseconds } from "@doorstep/domain/time";
import { randomInt } from "node:crypto";
import type { Context } from "../../platform/context";
import type { AccountKind } from "../../platform/database/tables.generated";
import { createKeyedHash } from "../../platform/keyed-hash";
import { awaitPort } from "../../platform/port-timeout";
import {
  consumeRateLimit,
  resetRateLimit,
  type RateLimit,
} from "../../platform/rate-limit";

const CODE_LIFETIME_MINUTES = 10;

const CODE_REQUEST_LIMIT: RateLimit = {
  name: "code_requests",
  maxCount: 10,
  windowMs: 10 * MINUTE_MS,
};

const CODE_ATTEMPT_LIMITS: RateLimit[] = [
  { name: "code_attempts", maxCount: 5, windowMs: 10 * MINUTE_MS },
  { name: "code_attempts_daily", maxCount: 30, windowMs: DAY_MS },
];

/** Sends the mail directly and not through the task queue, so that no plain code is stored. */
export async function sendSignInCode(
  context: Context,
  accountKind: AccountKind,
  email: string,
): Promise<void> {
  await consumeRateLimit(context, CODE_REQUEST_LIMIT, email);

  const code = randomInt(1_000_000).toString().padStart(6, "0");
  await context.db
    .insertInto("signInCodes")
    .values({
      accountKind,
      email,
      codeHash: createKeyedHash(context, [email, code]),
      expiresAt: addMilliseconds(
        context.ports.clock.getNow(),
        CODE_LIFETIME_MINUTES * MINUTE_MS,
      ),
    })
    .execute();

  const mail = {
    to: email,
    subject: `${code} is your Doorstep code`,
    text:
      `Enter ${code} to sign in to Doorstep. It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.\n\n` +
      "If you didn't ask for it, you can ignore this e-mail.",
  };
  await awaitPort(
    context,
    context.ports.mailer.sendMail(mail),
    "sign_in_unavailable",
  );
}

/** Deletes the matching unexpired code, or throws `code_invalid`. */
export async function consumeSignInCode(
  context: Context,
  accountKind: AccountKind,
  { email, code }: VerifyCodeInput,
): Promise<void> {
  // The attempt is counted first, so that concurrent guesses cannot exceed the limit.
  for (const limit of CODE_ATTEMPT_LIMITS)
    await consumeRateLimit(context, limit, email);

  await context.db
    .deleteFrom("signInCodes")
    .where("accountKind", "=", accountKind)
    .where("email", "=", email)
    .where("codeHash", "=", createKeyedHash(context, [email, code]))
    .where("expiresAt", ">", context.ports.clock.getNow())
    .returning("email")
    .executeTakeFirstOrThrow(
      () => new ApiError("code_invalid", { field: "code" }),
    );

  for (const limit of CODE_ATTEMPT_LIMITS)
    await resetRateLimit(context, limit, email);
}

export async function deleteExpiredSignInCodes({
  db,
  ports,
}: Context): Promise<void> {
  await db
    .deleteFrom("signInCodes")
    .where("expiresAt", "<=", ports.clock.getNow())
    .execute();
}
