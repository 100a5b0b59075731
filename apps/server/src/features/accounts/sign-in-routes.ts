import {
  requestCodeSchema,
  sessionSchema,
  verifyCodeSchema,
} from "@doorstep/contract/accounts";
import { ApiError } from "@doorstep/contract/api-error";
import { MINUTE_MS } from "@doorstep/domain/time";
import type { Context } from "../../platform/context";
import type { AccountKind } from "../../platform/database/tables.generated";
import { getClientNetwork } from "../../platform/http/client-network";
import { defineRoute, type Route } from "../../platform/http/route";
import { consumeRateLimit } from "../../platform/rate-limit";
import { createSession } from "./sessions";
import { consumeSignInCode, sendSignInCode } from "./sign-in-codes";

interface SignInFlow {
  accountKind: AccountKind;
  basePath: string;
  /** Returns the account of a verified address, and creates it on the first sign-in. */
  upsertAccount: (
    context: Context,
    email: string,
  ) => Promise<{ id: string; disabledAt: Date | null }>;
}

/** Limits one sign-in step per IP address, across all e-mail addresses and both kinds of account. */
function consumeIpLimit(
  context: Context,
  step: "request" | "verify",
  ipAddress: string,
): Promise<void> {
  const limit = {
    name: `sign_in_${step}_per_ip`,
    maxCount: context.settings.signInLimitPerIp,
    windowMs: 10 * MINUTE_MS,
  };

  return consumeRateLimit(context, limit, getClientNetwork(ipAddress));
}

export function defineSignInRoutes({
  accountKind,
  basePath,
  upsertAccount,
}: SignInFlow): Route[] {
  const accountLabel = accountKind === "user" ? "professional" : "client";

  return [
    defineRoute({
      method: "POST",
      url: `${basePath}/request-code`,
      summary: `E-mail a ${accountLabel} a sign-in code`,
      access: "public",
      body: requestCodeSchema,
      async handle({ context, body, request }) {
        await consumeIpLimit(context, "request", request.ip);
        await sendSignInCode(context, accountKind, body.email);
      },
    }),
    defineRoute({
      method: "POST",
      url: `${basePath}/verify`,
      summary: `Exchange a ${accountLabel}'s code for a session token`,
      access: "public",
      body: verifyCodeSchema,
      response: sessionSchema,
      async handle({ context, body, request }) {
        await consumeIpLimit(context, "verify", request.ip);
        await consumeSignInCode(context, accountKind, body);

        const account = await upsertAccount(context, body.email);
        if (account.disabledAt) throw new ApiError("account_deleted");

        return createSession(context, account.id);
      },
    }),
  ];
}
