import { ApiError } from "@doorstep/contract/api-error";
import { handleError } from "@doorstep/server/platform/http/error-handler";
import Fastify from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { LOOPBACK_HOST } from "../addresses";
import { registerPageRoutes } from "./page-routes";
import { registerToolRoutes, type ConsoleBackend } from "./tool-routes";

export interface RunningConsole {
  url: string;
  stop(): Promise<void>;
}

const ALLOWED_HOSTNAMES = ["localhost", LOOPBACK_HOST];

/** Serves the homeowner console and its developer tools on loopback. A `port` of 0 selects a free one. */
export async function startConsole(
  backend: ConsoleBackend,
  port: number,
): Promise<RunningConsole> {
  const app = Fastify({
    logger: { level: "error" },
    forceCloseConnections: true,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(handleError);

  // The inbox holds sign-in codes, which a site whose name resolves to loopback must not read.
  app.addHook("onRequest", (request, reply, done) => {
    reply.header("cache-control", "no-store");
    if (ALLOWED_HOSTNAMES.includes(request.hostname)) done();
    else done(new ApiError("access_denied"));
  });

  await registerPageRoutes(app);
  registerToolRoutes(app, backend);

  return {
    url: await app.listen({ host: LOOPBACK_HOST, port }),
    stop: () => app.close(),
  };
}
