import { updateUserSchema, userSchema } from "@doorstep/contract/accounts";
import { runTransaction } from "../../platform/database/transaction";
import type { Feature } from "../../platform/feature";
import { defineRoute } from "../../platform/http/route";
import { deleteExpiredRateLimits } from "../../platform/rate-limit";
import { deleteExpiredSessions, signOut } from "./sessions";
import { deleteExpiredSignInCodes } from "./sign-in-codes";
import { defineSignInRoutes } from "./sign-in-routes";
import { updateUser, upsertUser } from "./users";

export const accountsFeature: Feature = {
  routes: [
    ...defineSignInRoutes({
      accountKind: "user",
      basePath: "/v1/auth",
      upsertAccount: upsertUser,
    }),
    defineRoute({
      method: "POST",
      url: "/v1/auth/sign-out",
      summary: "Revoke the session token",
      access: "account",
      handle: ({ context, actor }) => signOut(context, actor),
    }),
    defineRoute({
      method: "PATCH",
      url: "/v1/me",
      summary: "Change the user's display name",
      access: "user",
      body: updateUserSchema,
      response: userSchema,
      handle: ({ context, actor, body }) =>
        runTransaction(context, (tx) => updateUser(tx, actor.id, body)),
    }),
  ],
  deadlineProcessors: [
    deleteExpiredSignInCodes,
    deleteExpiredSessions,
    deleteExpiredRateLimits,
  ],
};
