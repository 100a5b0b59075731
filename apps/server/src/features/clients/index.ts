import { clientSchema, updateClientSchema } from "@doorstep/contract/clients";
import type { Feature } from "../../platform/feature";
import { defineRoute } from "../../platform/http/route";
import { defineSignInRoutes } from "../accounts/sign-in-routes";
import { getClient, updateClient, upsertClient } from "./clients";

export const clientsFeature: Feature = {
  routes: [
    ...defineSignInRoutes({
      accountKind: "client",
      basePath: "/v1/client/auth",
      upsertAccount: upsertClient,
    }),
    defineRoute({
      method: "GET",
      url: "/v1/client/me",
      summary: "Get the signed-in client",
      access: "client",
      response: clientSchema,
      handle: ({ context, actor }) => getClient(context.db, actor.id),
    }),
    defineRoute({
      method: "PATCH",
      url: "/v1/client/me",
      summary: "Set the first name that businesses see",
      access: "client",
      body: updateClientSchema,
      response: clientSchema,
      handle: ({ context, actor, body }) =>
        updateClient(context.db, actor.id, body),
    }),
  ],
};
